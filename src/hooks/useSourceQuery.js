import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { SECOND_MS } from '../lib/durations';
import { getEntryAgeMs } from '../store';

/**
 * @typedef {object} SourceQueryDefinition
 * @property {any[]} queryKey Also the key of the CacheEntry.
 * @property {(context: { signal: AbortSignal, cachedData: any, isVisible: () => boolean })
 *   => Promise<any>} fetchData `isVisible` returns whether the focused screen uses the query.
 * @property {number} refreshIntervalMs
 * @property {boolean} [isEnabled]
 *
 * @typedef {object} SourceQuery
 * @property {any} data Undefined until there is a response or a cached one. A failure keeps it.
 * @property {string | undefined} fetchedAt
 * @property {string | null} errorCode The SourceError code of the latest request, if it failed.
 * @property {number | undefined} retryAtMs When a rate-limited request is repeated.
 * @property {boolean} isFetching
 * @property {() => void} retry
 */

// The same request would fail in the same way, so it is not repeated automatically.
const PERMANENT_ERROR_CODES = ['invalid_query', 'not_configured', 'out_of_coverage'];

/** Returns the delay until the next poll, counted from the response and not from the mount. */
const getPollDelayMs = ({ data, error, errorUpdatedAt, fetchStatus }, refreshIntervalMs) => {
  if (fetchStatus === 'fetching' || !(data || error)) {
    return false;
  }
  const delayMs = error
    ? (error.retryAtMs ?? errorUpdatedAt + refreshIntervalMs) - Date.now()
    : refreshIntervalMs - getEntryAgeMs(data);
  return Math.max(delayMs, SECOND_MS);
};

/** Returns the TanStack Query options of the app's one cache policy. */
export const buildQueryOptions = (definition, isScreenFocused) => {
  const { queryKey, fetchData, refreshIntervalMs, isEnabled = true } = definition;
  return {
    queryKey,
    queryFn: fetchData,
    meta: { refreshIntervalMs },
    enabled: ({ state }) =>
      isEnabled && isScreenFocused && !PERMANENT_ERROR_CODES.includes(state.error?.code),
    // TanStack Query counts from `dataUpdatedAt`, which for a restored entry is the time of reading.
    staleTime: ({ state }) =>
      state.data
        ? Math.max(0, refreshIntervalMs - getEntryAgeMs(state.data, state.dataUpdatedAt))
        : 0,
    refetchInterval: ({ state }) => getPollDelayMs(state, refreshIntervalMs),
    // A hidden screen does not re-render; it reads the current result when it gains focus.
    notifyOnChangeProps: isScreenFocused ? undefined : [],
  };
};

/** @returns {SourceQuery} */
export const toSourceQuery = ({ data: entry, error, isFetching, refetch }) => ({
  data: entry?.data,
  fetchedAt: entry?.fetchedAt,
  errorCode: error ? (error.code ?? 'invalid_response') : null,
  retryAtMs: error?.retryAtMs,
  isFetching,
  retry: () => refetch({ cancelRefetch: false }),
});

/**
 * Loads a source while the screen is focused, and cancels the request when the component unmounts.
 * The result keeps its identity until one of its fields changes.
 *
 * @param {SourceQueryDefinition} definition
 * @returns {SourceQuery}
 */
export const useSourceQuery = (definition) => {
  const options = buildQueryOptions(definition, useIsFocused());
  const { data, error, isFetching, refetch } = useQuery(options);
  return useMemo(
    () => toSourceQuery({ data, error, isFetching, refetch }),
    [data, error, isFetching, refetch],
  );
};
