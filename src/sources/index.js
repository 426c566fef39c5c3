import { createGeocodeSource } from './geocode';
import { createGazetteer } from './geocode/gazetteer';
import { createMarketsSource } from './markets';
import { createNewsSource } from './news';
import { createPoliceSource } from './police';
import { createPushSource } from './push';
import { createRoutingSource } from './routing';
import { createTrafficSource } from './traffic';
import { createWeatherSource } from './weather';

/**
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.httpClient
 * @param {{ trafikverketApiKey?: string, marketsUrl: string, userAgent: string,
 *   requestIntervalScale?: number }} dependencies.config `requestIntervalScale` multiplies the
 *   providers' request intervals and backoff; the default is 1.
 */
export const createSources = ({ httpClient, config }) => {
  const dependencies = { httpClient, config, gazetteer: createGazetteer() };
  return {
    police: createPoliceSource(dependencies),
    traffic: createTrafficSource(dependencies),
    weather: createWeatherSource(dependencies),
    news: createNewsSource(dependencies),
    markets: createMarketsSource(dependencies),
    geocode: createGeocodeSource(dependencies),
    routing: createRoutingSource(dependencies),
    push: createPushSource(),
  };
};
