import { createGazetteer } from '../../src/sources/geocode/gazetteer';
import { createWeatherSource } from '../../src/sources/weather';
import { createTestHttpClient, TEST_CONFIG } from './createTestHttpClient';

/** Returns the real weather source over `handleRequest`, and the requests that it has sent. */
export const createTestWeatherSource = (handleRequest) => {
  const { httpClient, requests } = createTestHttpClient(handleRequest);
  const gazetteer = createGazetteer();
  return { weather: createWeatherSource({ httpClient, config: TEST_CONFIG, gazetteer }), requests };
};
