// Usage: npm run outlines -- <Natural Earth directory>
// Writes the land, lakes, borders and roads that FakeMapView draws, as encoded polylines.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import polyline from '@mapbox/polyline';
import { read as readShapefile } from 'shapefile';
import { merge, mesh } from 'topojson-client';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../../dev/assets/outlines.json');
const COUNTRIES_URL = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
const ANTARCTICA_ID = '010';
const PRECISION = 3;
const DETAIL_BOUNDS = { west: 4, south: 53.5, east: 32, north: 71.5 };
const DETAIL_SPACING_DEGREES = 0.005;
const WORLD_SPACING_DEGREES = 0.5;

const isInDetailBounds = ([lon, lat]) =>
  lon >= DETAIL_BOUNDS.west &&
  lon <= DETAIL_BOUNDS.east &&
  lat >= DETAIL_BOUNDS.south &&
  lat <= DETAIL_BOUNDS.north;

/** Removes the jumps of 360° at the antimeridian, which a flat map would draw across the world. */
const unwrapLongitudes = (line) => {
  let [[previousLon]] = line;
  const unwrappedLine = line.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
  const meanLon = unwrappedLine.reduce((sum, [lon]) => sum + lon, 0) / line.length;
  return unwrappedLine.map(([lon, lat]) => [lon - 360 * Math.round(meanLon / 360), lat]);
};

const simplifyLine = (line) => {
  const retainedPositions = [line[0]];
  for (const position of line.slice(1, -1)) {
    const [previousLon, previousLat] = retainedPositions.at(-1);
    const spacing = isInDetailBounds(position) ? DETAIL_SPACING_DEGREES : WORLD_SPACING_DEGREES;
    if (Math.hypot(position[0] - previousLon, position[1] - previousLat) >= spacing) {
      retainedPositions.push(position);
    }
  }
  return [...retainedPositions, line.at(-1)];
};

const encodeLines = (lines, minPositionCount) =>
  lines
    .map((line) => simplifyLine(unwrapLongitudes(line)))
    .filter((line) => line.length >= minPositionCount)
    .map((line) =>
      polyline.encode(
        line.map(([lon, lat]) => [lat, lon]),
        PRECISION,
      ),
    );

const NESTING_DEPTH_BY_TYPE = { LineString: 0, MultiLineString: 1, Polygon: 1, MultiPolygon: 2 };

const listLines = ({ type, coordinates }) => [coordinates].flat(NESTING_DEPTH_BY_TYPE[type]);

const readDetailLines = async (filePath, isIncluded = () => true) => {
  const { features } = await readShapefile(filePath);
  return features
    .filter(({ geometry, properties }) => geometry && isIncluded(properties))
    .flatMap(({ geometry }) => listLines(geometry))
    .filter((line) => line.some(isInDetailBounds));
};

const [naturalEarthDirectory] = process.argv.slice(2);
if (!naturalEarthDirectory) {
  throw new Error('Missing argument: the Natural Earth directory with cultural/ and physical/');
}

const topology = JSON.parse(readFileSync(COUNTRIES_URL, 'utf8'));
const { countries } = topology.objects;
const land = merge(
  topology,
  countries.geometries.filter(({ id }) => id !== ANTARCTICA_ID),
);
const borders = mesh(topology, countries, (first, second) => first !== second);
const lakes = await readDetailLines(path.join(naturalEarthDirectory, 'physical/ne_10m_lakes.shp'));
const roads = await readDetailLines(
  path.join(naturalEarthDirectory, 'cultural/ne_10m_roads.shp'),
  ({ featurecla }) => featurecla === 'Road',
);

const outlines = {
  precision: PRECISION,
  land: encodeLines(listLines(land), 4),
  lakes: encodeLines(lakes, 4),
  borders: encodeLines(listLines(borders), 2),
  roads: encodeLines(roads, 2),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(outlines)}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
