import axios from 'axios';

/** Returns the axios instance for `createSources`. `adapter` replaces the network transport. */
export const createHttpClient = ({ adapter } = {}) =>
  axios.create({
    adapter,
    // React Native sends and stores cookies by default, which would let a provider identify a device.
    withCredentials: false,
    // React Native keeps an HTTP cache on disk. It would return SMHI's previous forecast for an
    // hour, and keep URLs with coordinates after "Delete all my data".
    headers: { 'Cache-Control': 'no-store' },
  });
