import axios from 'axios';

import SourceError from './SourceError';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_QUOTED_BODY_LENGTH = 200;
const ERROR_CODE_BY_STATUS = { 401: 'unauthorized', 403: 'unauthorized', 429: 'rate_limited' };
const ERROR_CODE_BY_AXIOS_CODE = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

const toSourceError = (error, providerName) => {
  if (error instanceof SourceError) {
    return error;
  }
  const status = error.response?.status;
  if (status) {
    const code = ERROR_CODE_BY_STATUS[status] ?? 'http';
    // Only the body says which part of a query the provider refused.
    const body = JSON.stringify(error.response.data ?? '').slice(0, MAX_QUOTED_BODY_LENGTH);
    const message = `${providerName} responded with status ${status}: ${body}`;
    return new SourceError(code, message, { status });
  }
  const code = ERROR_CODE_BY_AXIOS_CODE[error.code] ?? 'offline';
  return new SourceError(code, `${providerName} request failed: ${error.message}`);
};

/**
 * Returns a function that sends one axios request to a provider and rejects with a SourceError.
 * `response.data` is the parsed JSON, or the text of a body that is not valid JSON.
 * A body of more than `maxBodyLength` characters is refused before it is parsed.
 */
export const createRequestSender = ({
  httpClient,
  userAgent,
  providerName,
  maxBodyLength,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) => {
  // axios applies `maxContentLength` in Node only, not in the XMLHttpRequest adapter of a phone.
  const checkBodyLength = (body) => {
    if (body?.length > maxBodyLength) {
      throw new SourceError(
        'invalid_response',
        `${providerName} response has ${body.length} characters; the limit is ${maxBodyLength}`,
      );
    }
    return body;
  };

  return async (request) => {
    try {
      return await httpClient.request({
        ...request,
        timeout: timeoutMs,
        headers: { 'User-Agent': userAgent, ...request.headers },
        transformResponse: [checkBodyLength, ...axios.defaults.transformResponse],
      });
    } catch (error) {
      throw toSourceError(error, providerName);
    }
  };
};
