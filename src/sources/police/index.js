import { SECOND_MS } from '../../lib/durations';
import { parseRecords } from '../parseRecords';
import { createRequestQueue } from '../requestQueue';
import { createRequestSender } from '../sendRequest';
import SourceError from '../SourceError';
import { parseEvent, POLICE_ORIGIN } from './parseEvent';

const PROVIDER_NAME = 'Police';
const EVENTS_URL = `${POLICE_ORIGIN}/api/events`;
const MAX_BODY_LENGTH = 5_000_000;
const STATUS_NOT_FOUND = 404;

// ISO 8601 timestamps in UTC sort as text.
const compareNewestFirst = (first, second) => {
  if (first.occurredAt === second.occurredAt) {
    return second.id - first.id;
  }
  return first.occurredAt < second.occurredAt ? 1 : -1;
};

const parseEvents = (rawEvents, gazetteer) => {
  const events = parseRecords(
    rawEvents,
    (rawEvent) => parseEvent(rawEvent, gazetteer),
    PROVIDER_NAME,
  );
  // The unfiltered feed covers about 8 days, so `[]` is an outage and not a result.
  if (events.length === 0) {
    throw new SourceError('invalid_response', `${PROVIDER_NAME} response has no events`);
  }
  return events.sort(compareNewestFirst);
};

export const createPoliceSource = ({ httpClient, config, gazetteer }) => {
  const sendRequest = createRequestSender({
    httpClient,
    userAgent: config.userAgent,
    providerName: PROVIDER_NAME,
    maxBodyLength: MAX_BODY_LENGTH,
  });
  const enqueue = createRequestQueue({
    providerName: PROVIDER_NAME,
    minIntervalMs: 10 * SECOND_MS,
    maxRequestsPerHour: 60,
    intervalScale: config.requestIntervalScale,
  });
  // The provider's terms forbid requesting a resource again after a status 404.
  let notFoundError = null;

  const requestEvents = async (signal) => {
    if (notFoundError) {
      throw notFoundError;
    }
    try {
      return await sendRequest({ url: EVENTS_URL, signal });
    } catch (error) {
      notFoundError = error.status === STATUS_NOT_FOUND ? error : null;
      throw error;
    }
  };

  /** Resolves to the latest events of the whole country, newest `occurredAt` first. */
  const fetchEvents = async ({ signal } = {}) => {
    const response = await enqueue(() => requestEvents(signal), { signal });
    return parseEvents(response.data, gazetteer);
  };

  return { fetchEvents };
};
