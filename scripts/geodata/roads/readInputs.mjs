import path from 'node:path';

import shapefile from 'shapefile';

import { getDistanceM, interpolatePoint } from '../../../src/domain/distance.js';
import { createContainmentTest } from './polygons.mjs';

const REGION = { west: 4, south: 54.4, east: 32, north: 71.5 };
const WATER_SAMPLE_SPACING_M = 100;
// Bridges, and roads around a shore, make a little water on a straight line acceptable.
const MAX_WATER_M = 1500;

const isInRegion = ([lon, lat]) =>
  lon >= REGION.west && lon <= REGION.east && lat >= REGION.south && lat <= REGION.north;

const hasPositionInRegion = (coordinates) =>
  Array.isArray(coordinates[0]) ? coordinates.some(hasPositionInRegion) : isInRegion(coordinates);

const readFeatures = async (inputDirectory, fileName) => {
  const filePath = path.join(inputDirectory, 'share/cartopy/shapefiles', fileName);
  const { features } = await shapefile.read(filePath);
  return features.filter(({ geometry }) => geometry && hasPositionInRegion(geometry.coordinates));
};

/** Returns Natural Earth's roads in the region as GeoJSON LineString features. */
export const readRoads = async (inputDirectory) => {
  const features = await readFeatures(inputDirectory, 'natural_earth/cultural/ne_10m_roads.shp');
  return features.filter(({ properties }) => properties.featurecla === 'Road');
};

/** Returns `findCountryCode(point)`, which is undefined outside every country's outline. */
export const readCountries = async (inputDirectory) => {
  const fileName = 'natural_earth/cultural/ne_10m_admin_0_countries.shp';
  const countries = (await readFeatures(inputDirectory, fileName)).map((feature) => ({
    code: feature.properties.ISO_A2_EH.slice(0, 2),
    containsPoint: createContainmentTest([feature]),
  }));
  return (point) => countries.find(({ containsPoint }) => containsPoint(point))?.code;
};

const createCrossingTest = (landFeatures) => {
  const isOnLand = createContainmentTest(landFeatures);
  return (from, to) => {
    const lengthM = getDistanceM(from, to);
    const sampleCount = Math.ceil(lengthM / WATER_SAMPLE_SPACING_M);
    const waterSamples = Array.from({ length: sampleCount }, (_, index) =>
      interpolatePoint(from, to, (index + 0.5) / sampleCount),
    ).filter((sample) => !isOnLand(sample));
    return waterSamples.length * WATER_SAMPLE_SPACING_M > MAX_WATER_M;
  };
};

/** Returns two tests of a straight line `(from, to)`. Only `crossesWater` counts lakes. */
export const readWater = async (inputDirectory) => {
  // GSHHS levels 1 to 3 are land, lakes and islands in lakes, so the even-odd rule selects land.
  const levels = await Promise.all(
    [1, 2, 3].map((level) => readFeatures(inputDirectory, `gshhs/h/GSHHS_h_L${level}.shp`)),
  );
  return {
    crossesSea: createCrossingTest(levels[0]),
    crossesWater: createCrossingTest(levels.flat()),
  };
};
