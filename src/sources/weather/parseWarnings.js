import { WARNING_LEVELS } from '../../domain/weatherWarnings';
import { readText } from '../../lib/text';
import { parseRecords } from '../parseRecords';
import { parseGeometries, readArray } from './parseGeometries';
import { parseTimeMs } from './parseTime';

const MESSAGE_LEVEL = 'message';
// High sea level is not listed: it floods coastal roads and buildings.
const EXCLUDED_EVENT_CODES = ['WATER_SHORTAGE', 'WIND_SEA', 'ICE_ACCRETION', 'LOW_SEA_LEVEL'];
const EMPTY_TEXT = { sv: '', en: '' };

const readTime = (value) => {
  const timeMs = parseTimeMs(value);
  return Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString();
};

/** Returns `{ sv, en }`, where a missing language repeats the other, or null without any text. */
const readLocalizedText = (value) => {
  const sv = readText(value?.sv);
  const en = readText(value?.en);
  return sv || en ? { sv: sv ?? en, en: en ?? sv } : null;
};

const joinAreaNames = (affectedAreas) => {
  const names = readArray(affectedAreas).map(readLocalizedText).filter(Boolean);
  return { sv: names.map(({ sv }) => sv).join(', '), en: names.map(({ en }) => en).join(', ') };
};

const parseDescriptions = (descriptions) =>
  readArray(descriptions)
    .map((description) => ({
      title: readLocalizedText(description?.title) ?? EMPTY_TEXT,
      text: readLocalizedText(description?.text),
    }))
    .filter(({ text }) => text);

const parseWarningArea = (warning, area) => {
  const level = readText(area?.warningLevel?.code)?.toLowerCase();
  if (![MESSAGE_LEVEL, ...WARNING_LEVELS].includes(level) || !Number.isInteger(area.id)) {
    return null;
  }
  const title = readLocalizedText(area.eventDescription) ?? readLocalizedText(warning.event);
  const startTime = readTime(area.approximateStart) ?? readTime(area.published);
  const geometries = parseGeometries(area.area);
  if (!title || !startTime || geometries.length === 0) {
    return null;
  }
  return {
    id: String(area.id),
    level,
    eventCode: readText(warning.event?.code),
    title,
    areaName: readLocalizedText(area.areaName) ?? joinAreaNames(area.affectedAreas),
    descriptions: [
      ...parseDescriptions(area.descriptions),
      ...parseDescriptions(warning.descriptions),
    ],
    startTime,
    endTime: readTime(area.approximateEnd),
    publishedAt: readTime(area.published) ?? startTime,
    geometries,
  };
};

/** Returns one record per area of `warning`, or null when it has no valid area. */
const parseWarning = (warning) => {
  const records = readArray(warning?.warningAreas)
    .map((area) => parseWarningArea(warning, area))
    .filter(Boolean);
  return records.length > 0 ? records : null;
};

/** Maps the warnings response to one WeatherWarning per yellow, orange or red area on land. */
export const parseWarnings = (body) =>
  parseRecords(body, parseWarning, 'SMHI')
    .flat()
    .filter(
      ({ level, eventCode }) =>
        level !== MESSAGE_LEVEL && !EXCLUDED_EVENT_CODES.includes(eventCode),
    );
