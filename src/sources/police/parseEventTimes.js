import { HOUR_MS } from '../../lib/durations';
import { createStockholmTime } from '../../lib/stockholmTime';

export const SWEDISH_MONTHS = [
  'januari',
  'februari',
  'mars',
  'april',
  'maj',
  'juni',
  'juli',
  'augusti',
  'september',
  'oktober',
  'november',
  'december',
];

const DATETIME_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d?)(:\d\d:\d\d) ([+-]\d\d:\d\d)$/;
const TITLE_TIME_PATTERN = /^(\d\d?) ([a-z]+) (\d\d?)[.:](\d\d),/;

// A title time up to this far after the publication is an advance post. A later one is the
// previous evening, labelled with the date of publication.
const MAX_ADVANCE_MS = 6 * HOUR_MS;

/**
 * Returns the epoch milliseconds of "2027-03-04 8:05:09 +01:00", or NaN. The text is rewritten to
 * ISO 8601 first, because `Date.parse` on Hermes accepts no other format.
 */
export const parsePublicationTimeMs = (datetime) => {
  const match = DATETIME_PATTERN.exec(datetime);
  if (!match) {
    return NaN;
  }
  const [, date, hour, minuteAndSecond, offset] = match;
  return Date.parse(`${date}T${hour.padStart(2, '0')}${minuteAndSecond}${offset}`);
};

const findNearestYear = (month, publishedAtMs) => {
  const publication = new Date(publishedAtMs);
  return publication.getUTCFullYear() + Math.round((publication.getUTCMonth() - month) / 12);
};

/**
 * Returns the epoch milliseconds of the time that starts `title` ("4 mars 07.17, …"), which is
 * Stockholm time without a year. The result is never after `publishedAtMs`, which is also the
 * result for a title without a valid time.
 */
export const parseOccurrenceTimeMs = (title, publishedAtMs) => {
  const [, day, monthName, hour, minute] = TITLE_TIME_PATTERN.exec(title.toLowerCase()) ?? [];
  const month = SWEDISH_MONTHS.indexOf(monthName);
  if (month === -1) {
    return publishedAtMs;
  }
  const year = findNearestYear(month, publishedAtMs);
  const time = createStockholmTime([year, month, Number(day), Number(hour), Number(minute)]);
  if (time.valueOf() - publishedAtMs > MAX_ADVANCE_MS) {
    time.subtract(1, 'day');
  }
  return time.isValid() ? Math.min(time.valueOf(), publishedAtMs) : publishedAtMs;
};
