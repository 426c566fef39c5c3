import { readText } from '../../lib/text';
import { parseRecords } from '../parseRecords';
import { createRequestQueue } from '../requestQueue';
import { createRequestSender } from '../sendRequest';
import SourceError from '../SourceError';
import { buildRequestBody } from './buildRequestBody';
import { parseSituation } from './parseSituation';

const PROVIDER_NAME = 'Trafikverket';
const DATA_URL = 'https://api.trafikinfo.trafikverket.se/v2/data.json';
const TIMEOUT_MS = 30_000;
const MAX_BODY_LENGTH = 30_000_000;
const STATUS_PARTIAL_CONTENT = 206;

const parseResponse = ({ status, data }, nowMs) => {
  const result = data?.RESPONSE?.RESULT?.[0];
  if (result?.ERROR) {
    throw new SourceError(
      result.ERROR.SOURCE === 'Security' ? 'unauthorized' : 'invalid_response',
      `${PROVIDER_NAME} responded with status ${status} and ERROR: ${readText(result.ERROR.MESSAGE)}`,
      { status },
    );
  }
  const incidents = parseRecords(
    result?.Situation,
    (situation) => parseSituation(situation, nowMs),
    PROVIDER_NAME,
  ).flat();
  return { incidents, isComplete: status !== STATUS_PARTIAL_CONTENT };
};

export const createTrafficSource = ({ httpClient, config }) => {
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: config.userAgent,
    providerName: PROVIDER_NAME,
    timeoutMs: TIMEOUT_MS,
    maxBodyLength: MAX_BODY_LENGTH,
  });
  // The provider publishes no rate limit. The queue supplies the backoff after a status 429.
  const enqueue = createRequestQueue({
    providerName: PROVIDER_NAME,
    concurrency: 3,
    intervalScale: config.requestIntervalScale,
  });

  /**
   * Resolves to the current and planned incidents that touch one of `circles`, or to those of the
   * whole country. The provider's match is approximate, so callers measure the distance again.
   */
  const fetchIncidents = async ({ circles = [], signal } = {}) => {
    const apiKey = readText(config.trafikverketApiKey);
    if (!apiKey) {
      throw new SourceError('not_configured', 'config.trafikverketApiKey is not set');
    }
    const request = {
      method: 'post',
      url: DATA_URL,
      headers: { 'Content-Type': 'text/xml' },
      data: buildRequestBody(apiKey, circles),
      signal,
    };
    const response = await enqueue(() => sendRequest(request), { signal });
    return parseResponse(response, Date.now());
  };

  return { fetchIncidents };
};
