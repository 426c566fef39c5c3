import { createFakeAdapter } from '../../dev/fakes/createFakeAdapter';
import { createHttpClient } from '../../src/lib/httpClient';

export const TEST_CONFIG = {
  trafikverketApiKey: 'test-key',
  marketsUrl: 'https://query1.finance.yahoo.com/v7/finance/spark',
  userAgent: 'Utkik/test',
  requestIntervalScale: 0,
};

/** Returns an HTTP client that `handleRequest` serves, and the requests that it has received. */
export const createTestHttpClient = (handleRequest) => {
  const requests = [];
  const adapter = createFakeAdapter((request) => {
    requests.push(request);
    return handleRequest(request);
  });
  return { httpClient: createHttpClient({ adapter }), requests };
};
