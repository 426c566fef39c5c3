import { isValidPoint } from '../../domain/distance';

const MIN_LINE_LENGTH = 2;
const MIN_RING_LENGTH = 3;

export const readArray = (value) => (Array.isArray(value) ? value : []);

const isPosition = (value) =>
  Array.isArray(value) && isValidPoint({ lon: value[0], lat: value[1] });

const isPositionList = (value, minLength) =>
  Array.isArray(value) && value.length >= minLength && value.every(isPosition);

const getBoundingBox = (positions) =>
  positions.reduce(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

// Turf throws on a ring whose last position differs from its first.
const closeRing = (ring) => {
  const isClosed = ring[0][0] === ring.at(-1)[0] && ring[0][1] === ring.at(-1)[1];
  return isClosed ? ring : [...ring, ring[0]];
};

const parsePolygon = (rings) =>
  readArray(rings).length > 0 && rings.every((ring) => isPositionList(ring, MIN_RING_LENGTH))
    ? [{ type: 'Polygon', coordinates: rings.map(closeRing), bbox: getBoundingBox(rings[0]) }]
    : [];

const parseLine = (positions) =>
  isPositionList(positions, MIN_LINE_LENGTH)
    ? [{ type: 'LineString', coordinates: positions, bbox: getBoundingBox(positions) }]
    : [];

/** Flattens any GeoJSON object to its valid Polygons and LineStrings, each with a `bbox`. */
export const parseGeometries = (geoJson) => {
  switch (geoJson?.type) {
    case 'FeatureCollection':
      return readArray(geoJson.features).flatMap(parseGeometries);
    case 'Feature':
      return parseGeometries(geoJson.geometry);
    case 'GeometryCollection':
      return readArray(geoJson.geometries).flatMap(parseGeometries);
    case 'MultiPolygon':
      return readArray(geoJson.coordinates).flatMap(parsePolygon);
    case 'Polygon':
      return parsePolygon(geoJson.coordinates);
    case 'MultiLineString':
      return readArray(geoJson.coordinates).flatMap(parseLine);
    case 'LineString':
      return parseLine(geoJson.coordinates);
    default:
      return [];
  }
};
