import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { getDistanceM, isValidPoint, METRES_PER_LATITUDE_DEGREE } from '../../domain/distance';
import SourceError from '../SourceError';
import { COLUMN, loadCountryBorders, loadRowTables, toPlace } from './gazetteerData';
import { sliceSortedRange } from './sliceSortedRange';

const INITIAL_RADIUS_M = 5_000;

const findRowsWithin = (point, radiusM) => {
  const radiusDegrees = radiusM / METRES_PER_LATITUDE_DEGREE;
  return loadRowTables()
    .flatMap((rows) => sliceSortedRange(rows, point.lat - radiusDegrees, point.lat + radiusDegrees))
    .map((row) => ({
      row,
      distanceM: getDistanceM(point, { lat: row[COLUMN.lat], lon: row[COLUMN.lon] }),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ row }) => row);
};

/** Returns undefined on the open sea and away from the Nordic region. */
const findCountryCode = ({ lat, lon }) =>
  loadCountryBorders().find((border) => booleanPointInPolygon([lon, lat], border))?.properties
    .countryCode;

const findNearestRow = (point, countryCode, radiusM) =>
  findRowsWithin(point, radiusM).find(
    (row) => !countryCode || row[COLUMN.countryCode] === countryCode,
  ) ?? findNearestRow(point, countryCode, radiusM * 2);

/** Returns the places within `radiusM` of `point`, nearest first. */
export const findPlacesWithin = (point, radiusM) => findRowsWithin(point, radiusM).map(toPlace);

/** Returns the nearest place in the country of `point`, even if a foreign one is nearer. */
export const findNearestPlace = (point) => {
  if (!isValidPoint(point)) {
    throw new SourceError('invalid_query', 'point.lat or point.lon is not a valid coordinate');
  }
  return toPlace(findNearestRow(point, findCountryCode(point), INITIAL_RADIUS_M));
};
