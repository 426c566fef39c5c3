import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { delay } from '../lib/delay';

// Only the focused screen enables its queries, so the active ones are the visible ones.
const VISIBLE_QUERIES = { type: 'active' };
// A provider can take 45 s. After this time the cards' own labels show that they are updating.
const MAX_SPINNER_DURATION_MS = 3000;

/** Returns the oldest `fetchedAt` on the focused screen, or undefined when it has no data. */
export const useOldestFetchedAt = () => {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const queries = queryCache.findAll(VISIBLE_QUERIES);
    return queries.flatMap((query) => query.state.data?.fetchedAt ?? []).sort()[0];
  });
};

/** Returns `{ isRefreshing, refreshQueries }` for pull-to-refresh on the focused screen. */
export const useRefreshVisibleQueries = () => {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshQueries = async () => {
    setIsRefreshing(true);
    const refetch = queryClient.refetchQueries(VISIBLE_QUERIES, { cancelRefetch: false });
    await Promise.race([refetch, delay(MAX_SPINNER_DURATION_MS)]);
    setIsRefreshing(false);
  };

  return { isRefreshing, refreshQueries };
};
