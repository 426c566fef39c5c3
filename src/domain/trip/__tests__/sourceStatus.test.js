import { DEPART_AT_MS } from '../../../../test/fixtures/trip';
import { MINUTE_MS } from '../../../lib/durations';
import { combineForecastStatuses, getSourceStatus } from '../sourceStatus';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const buildResponse = (ageMinutes, data = []) => ({
  data,
  fetchedAt: new Date(DEPART_AT_MS - ageMinutes * MINUTE_MS).toISOString(),
});

describe('getSourceStatus', () => {
  it.each([
    ['loading', 'before the first response', { isFetching: true }],
    [
      'loading',
      'while an old cache entry is refreshed',
      { ...buildResponse(11), isFetching: true },
    ],
    ['complete', 'during a routine refresh', { ...buildResponse(5), isFetching: true }],
    ['stale', 'for old data that is not refreshed', buildResponse(11)],
    ['stale', 'for data from before the clock was set back', buildResponse(-60)],
    ['stale', 'after a failed refresh', { ...buildResponse(5), errorCode: 'timeout' }],
    ['failed', 'after a failure without data', { errorCode: 'http' }],
    ['notConfigured', 'without an API key', { errorCode: 'not_configured' }],
    ['partial', 'for a truncated response', buildResponse(0, { isComplete: false })],
  ])('is %s %s', (status, _, query) => {
    expect(getSourceStatus(query, REFRESH_INTERVAL_MS, DEPART_AT_MS)).toBe(status);
  });
});

describe('combineForecastStatuses', () => {
  it.each([
    [['complete', 'stale', 'loading'], 'loading'],
    [['complete', 'stale'], 'stale'],
    [['complete', 'failed'], 'partial'],
    [['failed', 'failed'], 'failed'],
  ])('combines %j to %s', (statuses, combinedStatus) => {
    expect(combineForecastStatuses(statuses)).toBe(combinedStatus);
  });
});
