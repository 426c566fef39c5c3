import SourceError from '../SourceError';

/**
 * @typedef {{ title: string, body: string }} PushMessage
 * @typedef {object} PushSource
 * @property {() => boolean} isAvailable Whether this build has a push vendor.
 * @property {(listener: (message: PushMessage) => void) => Promise<() => void>} subscribe
 *   Resolves to a function that ends the subscription.
 */

/** @returns {PushSource} The production source. It has no vendor and requests no permission. */
export const createPushSource = () => ({
  isAvailable: () => false,
  subscribe: async () => {
    throw new SourceError('not_configured', 'This build has no push vendor');
  },
});
