import { METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

/** @typedef {{ lat: number, lon: number, latDelta: number, lonDelta: number }} Region */

export const SWEDEN_REGION = { lat: 62.6, lon: 17, latDelta: 16.5, lonDelta: 17 };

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
export const getRegionForPoints = (points, minRadiusM = 1000, paddingFactor = 1.35) => {
  const latRange = getRange(points.map(({ lat }) => lat));
  const lonRange = getRange(points.map(({ lon }) => lon));
  const minRegion = getRegionAround({ lat: latRange.center, lon: lonRange.center }, minRadiusM);
  return {
    ...minRegion,
    latDelta: Math.max(minRegion.latDelta, latRange.span * paddingFactor),
    lonDelta: Math.max(minRegion.lonDelta, lonRange.span * paddingFactor),
  };
};

export const isPointInRegion = ({ lat, lon }, region) =>
  Math.abs(lat - region.lat) <= region.latDelta / 2 &&
  Math.abs(lon - region.lon) <= region.lonDelta / 2;

// From the centre of the viewport to the area between the controls and a sheet, of its height.
const UNCOVERED_AREA_OFFSET_FACTOR = 0.18;

/**
 * Returns `region` panned so that `point` is between the controls and a sheet. The halved
 * `latDelta` lets `lonDelta` alone set the zoom, which keeps the clusters.
 */
export const getRegionRevealingPoint = ({ lat, lon }, { latDelta, lonDelta }) => ({
  lat: lat - latDelta * UNCOVERED_AREA_OFFSET_FACTOR,
  lon,
  latDelta: latDelta / 2,
  lonDelta,
});
