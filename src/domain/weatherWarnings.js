import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { HOUR_MS } from '../lib/durations';
import { getDistanceToLineM, METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

/**
 * @typedef {{ sv: string, en: string }} LocalizedText
 * @typedef {object} WeatherWarning One area of an SMHI warning.
 * @property {string} id
 * @property {'yellow' | 'orange' | 'red'} level
 * @property {string | null} eventCode
 * @property {LocalizedText} title
 * @property {LocalizedText} areaName
 * @property {{ title: LocalizedText, text: LocalizedText }[]} descriptions
 * @property {string} startTime
 * @property {string | null} endTime Null means until further notice.
 * @property {string} publishedAt
 * @property {object[]} geometries GeoJSON Polygons and LineStrings, each with a `bbox`.
 */

/** In descending order of severity. */
export const WARNING_LEVELS = ['red', 'orange', 'yellow'];

const LOOKAHEAD_MS = 48 * HOUR_MS;
// A line is a river or a stretch of coast; its warning concerns the land on both sides.
const LINE_RADIUS_M = 5000;

const toPoint = ([lon, lat]) => ({ lat, lon });

const isPointNearLine = (point, { coordinates, bbox }) => {
  const latMargin = LINE_RADIUS_M / METRES_PER_LATITUDE_DEGREE;
  const lonMargin = latMargin / Math.cos(point.lat * RADIANS_PER_DEGREE);
  const isBoxInRange = (firstLon, firstLat, secondLon, secondLat) =>
    point.lat >= Math.min(firstLat, secondLat) - latMargin &&
    point.lat <= Math.max(firstLat, secondLat) + latMargin &&
    point.lon >= Math.min(firstLon, secondLon) - lonMargin &&
    point.lon <= Math.max(firstLon, secondLon) + lonMargin;
  const isSegmentInRange = (end, index) => {
    const start = coordinates[index - 1] ?? end;
    return (
      isBoxInRange(start[0], start[1], end[0], end[1]) &&
      getDistanceToLineM(point, [toPoint(start), toPoint(end)]) <= LINE_RADIUS_M
    );
  };

  return isBoxInRange(...bbox) && coordinates.some(isSegmentInRange);
};

/** A point outside a geometry's `bbox` is rejected without reading its coordinates. */
export const isPointInWarningArea = (point, warning) =>
  warning.geometries.some((geometry) =>
    geometry.type === 'LineString'
      ? isPointNearLine(point, geometry)
      : booleanPointInPolygon([point.lon, point.lat], geometry),
  );

const hasEnded = ({ endTime }, timeMs) => endTime !== null && Date.parse(endTime) <= timeMs;

export const isWarningActive = (warning, timeMs) =>
  Date.parse(warning.startTime) <= timeMs && !hasEnded(warning, timeMs);

const compareWarnings = (first, second) =>
  WARNING_LEVELS.indexOf(first.level) - WARNING_LEVELS.indexOf(second.level) ||
  Date.parse(first.startTime) - Date.parse(second.startTime);

/** Returns the warnings that are active or start within 48 h, by level and then by start. */
export const selectUpcomingWarnings = (warnings, nowMs) =>
  warnings
    .filter(
      (warning) =>
        Date.parse(warning.startTime) <= nowMs + LOOKAHEAD_MS && !hasEnded(warning, nowMs),
    )
    .sort(compareWarnings);

export const selectWarningsAtPoint = (warnings, point, nowMs) =>
  selectUpcomingWarnings(warnings, nowMs).filter((warning) => isPointInWarningArea(point, warning));
