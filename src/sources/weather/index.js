import { isInSweden } from '../../domain/countries';
import { roundPoint } from '../../domain/distance';
import { createRequestQueue } from '../requestQueue';
import { createRequestSender } from '../sendRequest';
import SourceError from '../SourceError';
import { FORECAST_PARAMETERS, parseForecast } from './parseForecast';
import { parseWarnings } from './parseWarnings';

const PROVIDER_NAME = 'SMHI';
const FORECAST_BASE_URL =
  'https://opendata-download-metfcst.smhi.se/api/category/snow1g/version/1/geotype/point';
const WARNINGS_URL = 'https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json';
const MAX_CONCURRENT_FORECASTS = 4;
const MAX_BODY_LENGTH = 10_000_000;
const OUT_OF_AREA_STATUSES = [400, 404];

export const createWeatherSource = ({ httpClient, config, gazetteer }) => {
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: config.userAgent,
    providerName: PROVIDER_NAME,
    maxBodyLength: MAX_BODY_LENGTH,
  });
  const queueOptions = { providerName: PROVIDER_NAME, intervalScale: config.requestIntervalScale };
  const enqueueForecast = createRequestQueue({
    ...queueOptions,
    concurrency: MAX_CONCURRENT_FORECASTS,
  });
  // A separate queue, so that warnings do not wait behind the forecasts of a long trip.
  const enqueueWarnings = createRequestQueue(queueOptions);

  // A retired API version also responds with 404, and all of Sweden is inside the forecast area.
  const isOutOfCoverage = (error, point) =>
    OUT_OF_AREA_STATUSES.includes(error.status) && !isInSweden(gazetteer.findNearestPlace(point));

  const fetchForecast = async (point, { signal } = {}) => {
    const { lat, lon } = roundPoint(point);
    const request = {
      url: `${FORECAST_BASE_URL}/lon/${lon}/lat/${lat}/data.json`,
      // axios keeps these commas literal. With %2C, SMHI returns only the first parameter.
      params: { parameters: FORECAST_PARAMETERS.join(',') },
      signal,
    };
    try {
      const response = await enqueueForecast(() => sendRequest(request), { signal });
      return parseForecast(response.data);
    } catch (error) {
      if (isOutOfCoverage(error, point)) {
        throw new SourceError('out_of_coverage', `SMHI has no forecast for ${lat},${lon}`);
      }
      throw error;
    }
  };

  const fetchWarnings = async ({ signal } = {}) => {
    const request = { url: WARNINGS_URL, signal };
    const response = await enqueueWarnings(() => sendRequest(request), { signal });
    return parseWarnings(response.data);
  };

  return { fetchForecast, fetchWarnings };
};
