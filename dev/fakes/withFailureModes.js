import { delay } from '../../src/lib/delay';
import { SECOND_MS } from '../../src/lib/durations';
import SourceError from '../../src/sources/SourceError';

export const SIMULATED_TIMEOUT_MS = 15 * SECOND_MS;

const FAILURE_BY_MODE = {
  error: { code: 'http', status: 500 },
  timeout: { code: 'timeout' },
  offline: { code: 'offline' },
};

/**
 * Adds simulated failures to a source that sends no HTTP request, such as geocode or routing.
 * Each call reads the mode anew, and reaches `source` only in mode 'ok'.
 *
 * @param {Record<string, (...args: any[]) => Promise<any>>} source
 * @param {() => 'ok' | 'error' | 'timeout' | 'offline'} getMode
 */
export const withFailureModes = (source, getMode) => {
  const callMethod = async (methodName, args) => {
    const mode = getMode();
    if (mode === 'ok') {
      return source[methodName](...args);
    }
    if (mode === 'timeout') {
      await delay(SIMULATED_TIMEOUT_MS);
    }
    const { code, status } = FAILURE_BY_MODE[mode];
    throw new SourceError(code, `Simulated failure of ${methodName}: ${mode}`, { status });
  };

  return Object.fromEntries(
    Object.keys(source).map((methodName) => [
      methodName,
      (...args) => callMethod(methodName, args),
    ]),
  );
};
