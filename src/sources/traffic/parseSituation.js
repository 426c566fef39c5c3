import { ROAD_CLOSED_TYPE } from '../../domain/trafficIncidents';
import { DAY_MS } from '../../lib/durations';
import { isWebUrl, readText } from '../../lib/text';
import { parseFirstPoint, parseLines } from './parseGeometry';

const TRAFFIC_INFORMATION_URL = 'https://www.trafikverket.se/trafikinformation/vag/';
const LONG_TERM_AGE_MS = 7 * DAY_MS;
const MIN_SEVERITY = 1;
const MAX_SEVERITY = 5;

const DEFAULT_TYPE = 'Trafikmeddelande';
// These say little, so `MessageCode` ("Djur på vägen", "Vägen avstängd") takes their place.
const GENERIC_TYPES = [DEFAULT_TYPE, 'Hinder', 'Restriktion'];
const CATEGORY_BY_MESSAGE_TYPE = new Map([
  ['Hinder', 'obstacle'],
  ['Vägarbete', 'roadworks'],
  ['Färjor', 'ferry'],
]);

const parseTimeMs = (value) => (typeof value === 'string' && Date.parse(value)) || null;

const isAccident = (deviation) => deviation.MessageType === 'Olycka';

const isClosure = (deviation) =>
  deviation.MessageCodeValue === 'roadClosed' || deviation.MessageCode === ROAD_CLOSED_TYPE;

const getPointWkt = (deviation) => deviation.Geometry?.Point?.WGS84;
const getLineWkt = (deviation) => deviation.Geometry?.Line?.WGS84;

/** Returns the first truthy result of `readValue`, or null. */
const findValue = (deviations, readValue) =>
  deviations.reduce((value, deviation) => value || readValue(deviation), null) || null;

const findText = (deviations, field) =>
  findValue(deviations, (deviation) => readText(deviation[field]));

const findPoint = (deviations) =>
  findValue(deviations, (deviation) => parseFirstPoint(getPointWkt(deviation))) ??
  findValue(deviations, (deviation) => parseFirstPoint(getLineWkt(deviation)));

// Sibling deviations usually repeat the same line.
const getLines = (deviations) =>
  [...new Set(deviations.map(getLineWkt))].filter(readText).flatMap(parseLines);

const getType = (deviation) => {
  const messageType = readText(deviation.MessageType) ?? DEFAULT_TYPE;
  return (GENERIC_TYPES.includes(messageType) && readText(deviation.MessageCode)) || messageType;
};

const getCategory = (primaryDeviation, isRoadClosed) => {
  if (isAccident(primaryDeviation)) {
    return 'accident';
  }
  return isRoadClosed
    ? 'closure'
    : (CATEGORY_BY_MESSAGE_TYPE.get(primaryDeviation.MessageType) ?? 'other');
};

const getSeverity = ({ SeverityCode: code }) =>
  Number.isInteger(code) ? Math.min(Math.max(code, MIN_SEVERITY), MAX_SEVERITY) : MIN_SEVERITY;

/** Merges the deviations that are neither suspended nor ended. Returns null if there is none. */
const mergeDeviations = (deviations, nowMs) => {
  const merged = { deviations: [], startMs: Infinity, endMs: 0, severity: MIN_SEVERITY };
  deviations.forEach((deviation) => {
    const endMs = parseTimeMs(deviation.EndTime) ?? Infinity;
    if (deviation.Suspended !== true && endMs >= nowMs) {
      const startMs = parseTimeMs(deviation.StartTime) ?? parseTimeMs(deviation.CreationTime);
      merged.deviations.push(deviation);
      merged.startMs = Math.min(merged.startMs, startMs ?? nowMs);
      merged.endMs = Math.max(merged.endMs, endMs);
      merged.severity = Math.max(merged.severity, getSeverity(deviation));
    }
  });
  return merged.deviations.length > 0 ? merged : null;
};

const buildIncident = (id, { deviations, startMs, endMs, severity }, allDeviations, nowMs) => {
  const primaryDeviation =
    deviations.find(isAccident) ??
    deviations.find((deviation) => deviation.ManagedCause === true) ??
    deviations[0];
  const primaryFirst = [primaryDeviation, ...deviations];
  const point = findPoint(primaryFirst) ?? findPoint(allDeviations);
  if (!point) {
    return null;
  }
  const type = getType(primaryDeviation);
  const isRoadClosed = deviations.some(isClosure);
  const locationDescription = findText(primaryFirst, 'LocationDescriptor');
  const webLink = findText(primaryFirst, 'WebLink');
  return {
    id,
    type,
    category: getCategory(primaryDeviation, isRoadClosed),
    message:
      findText(primaryFirst, 'Message') ??
      findText(primaryFirst, 'Header') ??
      locationDescription ??
      findText(primaryFirst, 'MessageCode') ??
      type,
    severity,
    startTime: new Date(startMs).toISOString(),
    endTime: endMs === Infinity ? null : new Date(endMs).toISOString(),
    lat: point.lat,
    lon: point.lon,
    lines: getLines(deviations),
    roadNumber: findText(primaryFirst, 'RoadNumber'),
    locationDescription,
    isRoadClosed,
    isLongTerm: !isAccident(primaryDeviation) && nowMs - startMs > LONG_TERM_AGE_MS,
    url: isWebUrl(webLink) ? webLink : TRAFFIC_INFORMATION_URL,
  };
};

/**
 * Maps a Situation to `[incident]`, to `[]` when it is valid but no incident (deleted, suspended,
 * ended or without geometry), or to null when it is malformed.
 */
export const parseSituation = (situation, nowMs) => {
  if (situation?.Deleted === true) {
    return [];
  }
  const deviations = Array.isArray(situation?.Deviation)
    ? situation.Deviation.filter((deviation) => deviation && typeof deviation === 'object')
    : [];
  const id = readText(situation?.Id) ?? findText(deviations, 'Id');
  if (!id || deviations.length === 0) {
    return null;
  }
  const merged = mergeDeviations(deviations, nowMs);
  const hasGeometry = deviations.some(
    (deviation) => getPointWkt(deviation) || getLineWkt(deviation),
  );
  if (!merged || !hasGeometry) {
    return [];
  }
  const incident = buildIncident(id, merged, deviations, nowMs);
  return incident && [incident];
};
