import PQueue from 'p-queue';

import { delay } from '../lib/delay';
import { HOUR_MS, MINUTE_MS } from '../lib/durations';
import SourceError from './SourceError';

const INITIAL_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/**
 * Returns `enqueue(sendRequest, { signal, hasPriority })`, which applies a provider's rate limits.
 *
 * A request waits for a free slot and for `minIntervalMs` after the previous response. The next to
 * run is the newest whose `hasPriority()` is true at that time, else the oldest. During the backoff
 * that follows a `rate_limited` error, and above `maxRequestsPerHour`, a request rejects with
 * `rate_limited` and `retryAtMs`. `intervalScale` multiplies every duration.
 */
export const createRequestQueue = ({
  providerName,
  concurrency = 1,
  minIntervalMs = 0,
  maxRequestsPerHour = Infinity,
  intervalScale = 1,
}) => {
  const queue = new PQueue({ concurrency });
  const windowMs = HOUR_MS * intervalScale;
  const intervalMs = minIntervalMs * intervalScale;
  const waitingRequests = [];
  let intervalEndMs = 0;
  let sendTimesMs = [];
  let backoffMs = INITIAL_BACKOFF_MS;
  let backoffEndMs = 0;

  const createRateLimitError = (retryAtMs) =>
    new SourceError(
      'rate_limited',
      `${providerName} requests are suspended until ${new Date(retryAtMs).toISOString()}`,
      { retryAtMs },
    );

  const findRefusal = (signal) => {
    if (signal?.aborted) {
      return new SourceError('cancelled', `${providerName} request was cancelled in the queue`);
    }
    if (Date.now() < backoffEndMs) {
      return createRateLimitError(backoffEndMs);
    }
    sendTimesMs = sendTimesMs.filter((timeMs) => Date.now() - timeMs < windowMs);
    return sendTimesMs.length >= maxRequestsPerHour
      ? createRateLimitError(sendTimesMs[0] + windowMs)
      : null;
  };

  const sendWithBackoff = async (sendRequest) => {
    sendTimesMs.push(Date.now());
    try {
      const result = await sendRequest();
      backoffMs = INITIAL_BACKOFF_MS;
      return result;
    } catch (error) {
      if (error.code !== 'rate_limited') {
        throw error;
      }
      // Concurrent requests that fail together count as one refusal.
      if (Date.now() >= backoffEndMs) {
        backoffEndMs = Date.now() + backoffMs * intervalScale;
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      }
      throw createRateLimitError(backoffEndMs);
    } finally {
      intervalEndMs = Date.now() + intervalMs;
    }
  };

  const runNextRequest = async () => {
    // The upper bound applies when the clock has been set back.
    const delayMs = Math.min(intervalEndMs - Date.now(), intervalMs);
    if (delayMs > 0) {
      await delay(delayMs);
    }
    const priorityIndex = waitingRequests.findLastIndex(({ hasPriority }) => hasPriority?.());
    const [{ sendRequest, signal, resolve, reject }] = waitingRequests.splice(
      Math.max(priorityIndex, 0),
      1,
    );
    const refusal = findRefusal(signal);
    if (refusal) {
      reject(refusal);
    } else {
      await sendWithBackoff(sendRequest).then(resolve, reject);
    }
  };

  // `signal` is not passed to p-queue, which calls `throwIfAborted`; React Native lacks it.
  return (sendRequest, { signal, hasPriority } = {}) =>
    new Promise((resolve, reject) => {
      waitingRequests.push({ sendRequest, signal, hasPriority, resolve, reject });
      queue.add(runNextRequest);
    });
};
