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
  // `fetchedAt` is in the future after the device clock is set back.
  if (Math.abs(nowMs - Date.parse(fetchedAt)) > MAX_AGE_INTERVAL_COUNT * refreshIntervalMs) {
    return isFetching ? 'loading' : 'stale';
  }
  return data.isComplete === false ? 'partial' : 'complete';
};

/** @returns {SourceStatus} The status of a route's forecasts as one source. */
export const combineForecastStatuses = (statuses) => {
  if (statuses.every((status) => status === 'failed')) {
    return 'failed';
  }
  const fallbackStatus = statuses.includes('failed') ? 'partial' : 'complete';
  return ['loading', 'stale'].find((status) => statuses.includes(status)) ?? fallbackStatus;
};
