import { SECOND_MS } from '../../lib/durations';
import { createRequestQueue } from '../requestQueue';
import { createRequestSender } from '../sendRequest';
import { parseQuotes, PROVIDER_NAME } from './parseQuotes';

const MAX_BODY_LENGTH = 1_000_000;

export const createMarketsSource = ({ httpClient, config }) => {
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: config.userAgent,
    providerName: PROVIDER_NAME,
    maxBodyLength: MAX_BODY_LENGTH,
  });
  const enqueue = createRequestQueue({
    providerName: PROVIDER_NAME,
    minIntervalMs: SECOND_MS,
    intervalScale: config.requestIntervalScale,
  });

  const fetchQuotes = async (symbols, { signal } = {}) => {
    if (symbols.length === 0) {
      return [];
    }
    // `chartPreviousClose` is the close before `range`, so only 1d gives the daily change.
    const params = { symbols: symbols.join(','), range: '1d', interval: '5m' };
    const response = await enqueue(() => sendRequest({ url: config.marketsUrl, params, signal }), {
      signal,
    });
    return parseQuotes(response.data, symbols);
  };

  return { fetchQuotes };
};
