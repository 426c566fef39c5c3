/**
 * @typedef {'loading' | 'complete' | 'failed' | 'stale' | 'notConfigured' | 'partial'} SourceStatus
 */

// A routine refresh starts after one interval, and the risk stays valid while it runs.
const MAX_AGE_INTERVAL_COUNT = 2;

/** @returns {SourceStatus} How far the risk can rely on `query`, a SourceQuery. */
export const getSourceStatus = (query, refreshIntervalMs, nowMs) => {
  const { data, fetchedAt, errorCode, isFetching } = query;
  if (errorCode === 'not_configured') {
    return 'notConfigured';
  }
  if (!data) {
    return errorCode ? 'failed' : 'loading';
  }
  if (errorCode) {
    return 'stale';
  }
  if (nowMs - Date.parse(fetchedAt) > MAX_AGE_INTERVAL_COUNT * refreshIntervalMs) {
    return isFetching ? 'loading' : 'stale';
  }
  return data.isComplete === false ? 'partial' : 'complete';
};

/** Combines the statuses of a route's forecasts. A single failure is a `noForecast` gap instead. */
export const combineForecastStatuses = (statuses) => {
  if (statuses.every((status) => status === 'failed')) {
    return 'failed';
  }
  return ['loading', 'stale'].find((status) => statuses.includes(status)) ?? 'complete';
};
