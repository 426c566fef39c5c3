import { METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

/** @typedef {{ lat: number, lon: number, latDelta: number, lonDelta: number }} Region */

const DEFAULT_MIN_RADIUS_M = 1000;
const PADDING_FACTOR = 1.35;

/** Returns the region that contains the circle of `radiusM` around `point`. */
export const getRegionAround = ({ lat, lon }, radiusM) => {
  const latDelta = (2 * radiusM) / METRES_PER_LATITUDE_DEGREE;
  return { lat, lon, latDelta, lonDelta: latDelta / Math.cos(lat * RADIANS_PER_DEGREE) };
};

const getRange = (values) => {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: max - min };
};

/** Returns a region that contains `points`, a non-empty array, with padding on every side. */
export const getRegionForPoints = (points, minRadiusM = DEFAULT_MIN_RADIUS_M) => {
  const latRange = getRange(points.map(({ lat }) => lat));
  const lonRange = getRange(points.map(({ lon }) => lon));
  const minRegion = getRegionAround({ lat: latRange.center, lon: lonRange.center }, minRadiusM);
  return {
    ...minRegion,
    latDelta: Math.max(minRegion.latDelta, latRange.span * PADDING_FACTOR),
    lonDelta: Math.max(minRegion.lonDelta, lonRange.span * PADDING_FACTOR),
  };
};

export const isPointInRegion = ({ lat, lon }, region) =>
  Math.abs(lat - region.lat) <= region.latDelta / 2 &&
  Math.abs(lon - region.lon) <= region.lonDelta / 2;
