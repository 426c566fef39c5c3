import { HOUR_MS, MINUTE_MS } from '../../lib/durations';
import { createRequestQueue } from '../requestQueue';
import SourceError from '../SourceError';

const createQueue = (options) => createRequestQueue({ providerName: 'Provider', ...options });
const sendAcceptedRequest = async () => 'response';
const sendThrottledRequest = async () => {
  throw new SourceError('rate_limited', 'Status 429');
};

const measureBackoffMs = async (enqueue) => {
  const error = await enqueue(sendThrottledRequest).catch((rejection) => rejection);
  const backoffMs = error.retryAtMs - Date.now();
  await jest.advanceTimersByTimeAsync(backoffMs);
  return backoffMs;
};

beforeEach(() => {
  jest.useFakeTimers();
});

describe('createRequestQueue', () => {
  it('waits minIntervalMs between a response and the next request', async () => {
    const enqueue = createQueue({ minIntervalMs: 6000 });
    const startMs = Date.now();

    await enqueue(sendAcceptedRequest);
    const sendTimeMs = enqueue(async () => Date.now());
    await jest.runAllTimersAsync();

    expect((await sendTimeMs) - startMs).toBe(6000);
  });

  it('leaves no timer after the last response', async () => {
    await createQueue({ minIntervalMs: 6000 })(sendAcceptedRequest);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('waits only minIntervalMs after the clock is set back', async () => {
    const enqueue = createQueue({ minIntervalMs: 6000 });
    const sendRequest = jest.fn();
    await enqueue(sendAcceptedRequest);
    jest.setSystemTime(Date.now() - HOUR_MS);

    enqueue(sendRequest);
    await jest.advanceTimersByTimeAsync(6000);

    expect(sendRequest).toHaveBeenCalled();
  });

  it('sends a request that gains priority while it waits before the others', async () => {
    const enqueue = createQueue({ minIntervalMs: 6000 });
    const sentIds = [];
    let priorityId = 4;
    [1, 2, 3, 4].forEach((id) =>
      enqueue(async () => sentIds.push(id), { hasPriority: () => id === priorityId }),
    );
    await jest.advanceTimersByTimeAsync(5000);

    priorityId = 3;
    await jest.runAllTimersAsync();

    expect(sentIds).toEqual([1, 3, 2, 4]);
  });

  it('does not send a request that was cancelled in the queue', async () => {
    const enqueue = createQueue({ minIntervalMs: 6000 });
    const controller = new AbortController();
    const sendRequest = jest.fn();

    await enqueue(sendAcceptedRequest);
    enqueue(sendRequest, { signal: controller.signal }).catch(() => {});
    controller.abort();
    await jest.runAllTimersAsync();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('refuses requests above maxRequestsPerHour until the hour has passed', async () => {
    const enqueue = createQueue({ maxRequestsPerHour: 1 });

    await enqueue(sendAcceptedRequest);

    await expect(enqueue(sendAcceptedRequest)).rejects.toMatchObject({
      code: 'rate_limited',
      retryAtMs: Date.now() + HOUR_MS,
    });
  });

  it('refuses requests during the backoff', async () => {
    const enqueue = createQueue();

    await enqueue(sendThrottledRequest).catch(() => {});

    await expect(enqueue(sendAcceptedRequest)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('doubles the backoff from 1 to at most 15 minutes', async () => {
    const enqueue = createQueue();
    const backoffMinutes = [];

    while (backoffMinutes.length < 6) {
      backoffMinutes.push((await measureBackoffMs(enqueue)) / MINUTE_MS);
    }

    expect(backoffMinutes).toEqual([1, 2, 4, 8, 15, 15]);
  });

  it('resets the backoff after a successful request', async () => {
    const enqueue = createQueue();

    await measureBackoffMs(enqueue);
    await enqueue(sendAcceptedRequest);

    expect(await measureBackoffMs(enqueue)).toBe(MINUTE_MS);
  });
});
