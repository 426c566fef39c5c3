/**
 * @typedef {'timeout' | 'offline' | 'cancelled' | 'http' | 'rate_limited' | 'unauthorized'
 *   | 'invalid_response' | 'invalid_query' | 'out_of_coverage' | 'not_configured'} SourceErrorCode
 */

/** The only error with which a source rejects. The interface selects its text by `code`. */
export default class SourceError extends Error {
  /**
   * @param {SourceErrorCode} code
   * @param {string} message
   * @param {{ status?: number, retryAtMs?: number }} [details] The HTTP status and, for
   *   `rate_limited`, the epoch time from which the source sends requests again.
   */
  constructor(code, message, { status, retryAtMs } = {}) {
    super(message);
    this.name = 'SourceError';
    this.code = code;
    this.status = status;
    this.retryAtMs = retryAtMs;
  }
}
