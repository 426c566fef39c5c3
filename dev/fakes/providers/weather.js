import { createFakeForecast } from './weatherForecast';
import { createFakeWarnings } from './weatherWarnings';

const FORECAST_URL_PATTERN = /\/lon\/([^/]+)\/lat\/([^/]+)\/data\.json\?parameters=(.+)$/;
const NOT_FOUND_RESPONSE = { status: 404, body: '<html><body><h1>Not Found</h1></body></html>' };

// A rectangle that approximates SMHI's irregular forecast area.
const isInForecastArea = ({ lat, lon }) => lat >= 52.5 && lat <= 72.5 && lon >= 2 && lon <= 38;

export const handleWeatherRequest = ({ url }) => {
  if (url.endsWith('/warning.json')) {
    return { body: createFakeWarnings(Date.now()) };
  }
  const [, lon, lat, parameterList] = url.match(FORECAST_URL_PATTERN) ?? [];
  const point = { lat: Number(lat), lon: Number(lon) };
  return isInForecastArea(point)
    ? { body: createFakeForecast(point, parameterList.split(','), Date.now()) }
    : NOT_FOUND_RESPONSE;
};
