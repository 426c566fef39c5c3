import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import SourceError from '../sources/SourceError';

/** Returns the age of a CacheEntry. An entry from the future, after a clock change, is expired. */
export const getEntryAgeMs = (entry, nowMs = Date.now()) => {
  const ageMs = nowMs - Date.parse(entry.fetchedAt);
  return ageMs < 0 ? Infinity : ageMs;
};

/**
 * Wraps every query function, so that a query's data is a CacheEntry with the provider's response
 * time. The first run shows the stored entry, and sends a request only when that entry is stale.
 * A cache file that cannot be read or written costs one request, so neither fails the query.
 */
const createPersister = (cacheEntries) => async (fetchData, context, query) => {
  const { signal, meta } = context;
  if (!query.state.data) {
    const storedEntry = await cacheEntries.read(query.queryHash).catch(() => null);
    if (signal.aborted) {
      throw new SourceError('cancelled', `Query ${query.queryHash} was cancelled`);
    }
    if (storedEntry && getEntryAgeMs(storedEntry) < meta.refreshIntervalMs) {
      return storedEntry;
    }
    if (storedEntry) {
      query.setData(storedEntry, { manual: true });
    }
  }
  // A reconnection or a late position can start a query in the background. The return to the
  // foreground starts it again.
  if (!focusManager.isFocused()) {
    query.cancel({ revert: true });
    throw new SourceError('cancelled', `Query ${query.queryHash} started in the background`);
  }
  if (!onlineManager.isOnline()) {
    throw new SourceError('offline', `Query ${query.queryHash} needs a network connection`);
  }
  const data = await fetchData({
    signal,
    cachedData: query.state.data?.data,
    isVisible: () => query.isActive(),
  });
  const entry = { key: query.queryHash, data, fetchedAt: new Date().toISOString() };
  if (!signal.aborted) {
    cacheEntries.write(entry).catch(() => {});
  }
  return entry;
};

export const createQueryClient = (cacheEntries) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        persister: createPersister(cacheEntries),
        retry: false,
        // A query must run while offline too, because that is when it reads its cache file.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
    },
  });
