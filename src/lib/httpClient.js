import axios from 'axios';

/** Returns the axios instance for `createSources`. `adapter` replaces the network transport. */
export const createHttpClient = ({ adapter } = {}) =>
  // React Native sends and stores cookies by default, which would let a provider identify a device.
  axios.create({ adapter, withCredentials: false });
