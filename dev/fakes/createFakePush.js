import SourceError from '../../src/sources/SourceError';

/** Returns an in-memory PushSource with the controls `deliverMessage` and `setFailure`. */
export const createFakePush = () => {
  const listeners = new Set();
  let failureCode = null;

  return {
    isAvailable: () => true,
    subscribe: async (listener) => {
      if (failureCode) {
        throw new SourceError(failureCode, `Simulated push failure: ${failureCode}`);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    deliverMessage: (message) => listeners.forEach((listener) => listener(message)),
    /** @param {'http' | 'timeout' | 'offline' | null} code The error of later subscriptions. */
    setFailure: (code) => {
      failureCode = code;
    },
  };
};
