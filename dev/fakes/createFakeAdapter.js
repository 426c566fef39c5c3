import axios, { AxiosError, CanceledError } from 'axios';

/**
 * @typedef {{ method: string, url: string, headers: object, body: string | undefined }} FakeRequest
 *   `url` includes the query string.
 * @typedef {{ status?: number, body?: any, failure?: 'timeout' | 'offline' }} FakeResponse
 *   A `body` that is not a string is sent as JSON.
 */

const AXIOS_CODE_BY_FAILURE = { timeout: AxiosError.ECONNABORTED, offline: AxiosError.ERR_NETWORK };

const toAxiosResponse = ({ status = 200, body = '', failure }, config) => {
  if (failure) {
    throw new AxiosError(`Simulated failure: ${failure}`, AXIOS_CODE_BY_FAILURE[failure], config);
  }
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = { status, data, headers: {}, config };
  if (!config.validateStatus(status)) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
};

/**
 * Returns an axios adapter that replaces the network with `handleRequest`. axios leaves the
 * status check, the timeout and cancellation to its adapter, so this one applies them.
 *
 * @param {(request: FakeRequest) => FakeResponse | Promise<FakeResponse>} handleRequest
 */
export const createFakeAdapter = (handleRequest) => async (config) => {
  let timer;
  const interruption = new Promise((resolve, reject) => {
    timer = setTimeout(() => resolve({ failure: 'timeout' }), config.timeout);
    config.signal?.addEventListener('abort', () => reject(new CanceledError()));
  });
  try {
    const response = handleRequest({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      body: config.data,
    });
    return toAxiosResponse(await Promise.race([response, interruption]), config);
  } finally {
    clearTimeout(timer);
  }
};
