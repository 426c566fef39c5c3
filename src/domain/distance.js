/** @typedef {{ lat: number, lon: number }} Point */

export const LOCAL_RADIUS_M = 25_000;
const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance between two points in metres. */
export const getDistanceM = (from, to) => {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + latCosines * lonSine ** 2));
};

/** Returns the length in metres of `line`, a Point array. */
export const getLineLengthM = (line) =>
  line.slice(1).reduce((lengthM, end, index) => lengthM + getDistanceM(line[index], end), 0);

export const interpolatePoint = (start, end, fraction) => ({
  lat: start.lat + (end.lat - start.lat) * fraction,
  lon: start.lon + (end.lon - start.lon) * fraction,
});

/** Returns the position, from 0 to 1, of the point of a segment that is nearest to `point`. */
export const getNearestFraction = (point, start, end) => {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const dotProduct =
    (point.lon - start.lon) * lonScale * segmentX + (point.lat - start.lat) * segmentY;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  return squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
};

/** Returns the distance in metres from `point` to the nearest segment of `line`, a Point array. */
export const getDistanceToLineM = (point, line) =>
  line.reduce((minDistanceM, end, index) => {
    const start = line[index - 1] ?? end;
    const nearestPoint = interpolatePoint(start, end, getNearestFraction(point, start, end));
    return Math.min(minDistanceM, getDistanceM(point, nearestPoint));
  }, Infinity);

/** Rounds to 2 decimals, about 1 km: the precision with which coordinates leave the device. */
export const roundPoint = ({ lat, lon }) => ({
  lat: Math.round(lat * 100) / 100,
  lon: Math.round(lon * 100) / 100,
});

export const isValidPoint = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
