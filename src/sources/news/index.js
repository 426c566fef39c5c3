import { SECOND_MS } from '../../lib/durations';
import { createRequestQueue } from '../requestQueue';
import { createRequestSender } from '../sendRequest';
import { buildSearch } from './buildSearch';
import { locateArticles } from './locateArticles';
import { parseArticles, PROVIDER_NAME } from './parseArticles';
import { resolveTown } from './resolveTown';

const GDELT_URL = 'https://api.gdeltproject.org/api/v2/doc/doc';
const MIN_INTERVAL_MS = 6 * SECOND_MS;
const TIMEOUT_MS = 45 * SECOND_MS;
const MAX_BODY_LENGTH = 1_000_000;

export const createNewsSource = ({ httpClient, config, gazetteer }) => {
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: config.userAgent,
    providerName: PROVIDER_NAME,
    maxBodyLength: MAX_BODY_LENGTH,
    timeoutMs: TIMEOUT_MS,
  });
  const enqueue = createRequestQueue({
    providerName: PROVIDER_NAME,
    minIntervalMs: MIN_INTERVAL_MS,
    intervalScale: config.requestIntervalScale,
  });
  const rejectedQueries = new Set();

  const runSearch = async ({ towns, ...searchParams }, { scope, signal, isVisible }) => {
    const params = { ...searchParams, mode: 'artlist', format: 'json', sort: 'datedesc' };
    // Parsing runs inside the queue, because a rate limit message in the body starts the backoff.
    const articles = await enqueue(
      async () => parseArticles((await sendRequest({ url: GDELT_URL, params, signal })).data),
      { signal, hasPriority: isVisible },
    );
    const scopedArticles = articles.filter(
      ({ sourceCountry }) => scope !== 'international' || sourceCountry !== 'Sweden',
    );
    return locateArticles(scopedArticles, { scope, towns, gazetteer });
  };

  /**
   * Resolves to NewsArticles, newest first. `local` with several `places` searches a route. Of the
   * waiting calls, the newest whose `isVisible` returns true is sent first.
   */
  const fetchArticles = async ({ scope, places = [], signal, isVisible = () => true }) => {
    if (scope === 'local' && places.length === 0) {
      return [];
    }
    const options = { scope, signal, isVisible };
    const towns = scope === 'local' ? places.map((place) => resolveTown(place, gazetteer)) : [];
    const search = buildSearch(scope, towns);
    const asciiSearch = buildSearch(scope, towns, { isAsciiOnly: true });

    if (search.query !== asciiSearch.query && !rejectedQueries.has(search.query)) {
      try {
        return await runSearch(search, options);
      } catch (error) {
        if (error.code !== 'invalid_query') {
          throw error;
        }
        // The letters outside ASCII are the likely cause, and the query would fail again.
        rejectedQueries.add(search.query);
      }
    }
    return runSearch(asciiSearch, options);
  };

  return { fetchArticles };
};
