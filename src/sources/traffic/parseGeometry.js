import { getDistanceM, isValidPoint } from '../../domain/distance';

// The provider's vertices are a few metres apart. The app caches lines and measures to them.
const MIN_VERTEX_SPACING_M = 50;

const COORDINATE_LIST_PATTERN = /\([^()]+\)/g;
const POSITION_PATTERN = /[(,]\s*(-?[\d.]+)\s+(-?[\d.]+)/;

const roundToMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

const toPoint = (lonText, latText) => ({ lat: Number(latText), lon: Number(lonText) });

/** Returns the first position of a WKT geometry, without its Z value, or null. */
export const parseFirstPoint = (wkt) => {
  const match = typeof wkt === 'string' && POSITION_PATTERN.exec(wkt);
  const point = match && toPoint(match[1], match[2]);
  return point && isValidPoint(point) ? point : null;
};

const parseCoordinateList = (text) =>
  text
    .slice(1, -1)
    .split(',')
    .map((position) => toPoint(...position.trim().split(/\s+/)))
    .filter(isValidPoint);

const simplifyLine = (points) => {
  const vertices = [];
  points.forEach((point, index) => {
    const isEndpoint = index === 0 || index === points.length - 1;
    if (isEndpoint || getDistanceM(vertices.at(-1), point) >= MIN_VERTEX_SPACING_M) {
      vertices.push({ lat: roundToMetre(point.lat), lon: roundToMetre(point.lon) });
    }
  });
  return vertices;
};

/** Returns one Point array per part of a WKT line, multi-line or polygon. */
export const parseLines = (wkt) =>
  (wkt.match(COORDINATE_LIST_PATTERN) ?? [])
    .map((text) => simplifyLine(parseCoordinateList(text)))
    .filter((line) => line.length > 1);
