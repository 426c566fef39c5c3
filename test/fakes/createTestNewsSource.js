import { createGazetteer } from '../../src/sources/geocode/gazetteer';
import { createNewsSource } from '../../src/sources/news';
import { createTestHttpClient, TEST_CONFIG } from './createTestHttpClient';

/** Returns the real news source, served by `handleRequest`, and the requests that it has sent. */
export const createTestNewsSource = (handleRequest, configOverrides) => {
  const gazetteer = createGazetteer();
  const { httpClient, requests } = createTestHttpClient((request) =>
    handleRequest(request, { gazetteer }),
  );
  const config = { ...TEST_CONFIG, ...configOverrides };
  return { news: createNewsSource({ httpClient, config, gazetteer }), requests };
};

/** Returns the best search result for `query`, with only the fields that the source requires. */
export const findTestPlace = (query) => {
  const { name, lat, lon } = createGazetteer().searchPlaces(query)[0];
  return { name, lat, lon };
};
