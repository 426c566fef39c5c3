import { readText } from '../../lib/text';
import { locateEvent } from './locateEvent';
import { parseOccurrenceTimeMs, parsePublicationTimeMs } from './parseEventTimes';

export const POLICE_ORIGIN = 'https://polisen.se';

const EVENT_LIST_PATH = '/aktuellt/handelser/';
const DEFAULT_TYPE = 'Övrigt';
const CHARACTER_BY_ENTITY = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

const readPlainText = (value) =>
  (readText(value) ?? '')
    .replace(/&#?\w+;/g, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity)
    .trim();

// Without a leading slash, the text would extend the host name.
const toEventUrl = (path) => POLICE_ORIGIN + (path?.startsWith('/') ? path : EVENT_LIST_PATH);

/** Maps a record of the feed to a PoliceEvent, or to null when it is malformed. */
export const parseEvent = (rawEvent, gazetteer) => {
  const publishedAtMs = parsePublicationTimeMs(readText(rawEvent?.datetime) ?? '');
  if (Number.isNaN(publishedAtMs) || !Number.isInteger(rawEvent.id)) {
    return null;
  }
  const name = readPlainText(rawEvent.name);
  const location = locateEvent(name, rawEvent.location, gazetteer);
  return (
    location && {
      id: rawEvent.id,
      datetime: new Date(publishedAtMs).toISOString(),
      occurredAt: new Date(parseOccurrenceTimeMs(name, publishedAtMs)).toISOString(),
      name,
      summary: readPlainText(rawEvent.summary),
      type: readText(rawEvent.type) ?? DEFAULT_TYPE,
      url: toEventUrl(readText(rawEvent.url)),
      ...location,
    }
  );
};
