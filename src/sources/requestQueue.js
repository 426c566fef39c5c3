import PQueue from 'p-queue';

import { delay } from '../lib/delay';
import { HOUR_MS, MINUTE_MS } from '../lib/durations';
import SourceError from './SourceError';

const INITIAL_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/**
 * Returns `enqueue(sendRequest, { signal, priority })`, which applies one provider's rate limits.
 *
 * A request waits for a free slot and for `minIntervalMs` after the previous response; a higher
 * `priority` runs first. During the backoff that follows a `rate_limited` error, and above
 * `maxRequestsPerHour`, it rejects with `rate_limited` and `retryAtMs` instead of waiting.
 * `intervalScale` multiplies every duration.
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
    }
  };

  // `signal` is not passed to p-queue, which calls `throwIfAborted`; React Native lacks it.
  return (sendRequest, { signal, priority = 0 } = {}) =>
    new Promise((resolve, reject) => {
      const runTask = async () => {
        const refusal = findRefusal(signal);
        if (refusal) {
          reject(refusal);
          return;
        }
        await sendWithBackoff(sendRequest).then(resolve, reject);
        if (minIntervalMs * intervalScale > 0) {
          await delay(minIntervalMs * intervalScale);
        }
      };
      queue.add(runTask, { priority });
    });
};
