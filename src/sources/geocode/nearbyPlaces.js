import { getDistanceM, isValidPoint, METRES_PER_LATITUDE_DEGREE } from '../../domain/distance';
import SourceError from '../SourceError';
import { COLUMN, loadRowTables, toPlace } from './gazetteerData';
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

const findNearestRow = (point, radiusM) =>
  findRowsWithin(point, radiusM)[0] ?? findNearestRow(point, radiusM * 2);

/** Returns the places within `radiusM` of `point`, nearest first. */
export const findPlacesWithin = (point, radiusM) => findRowsWithin(point, radiusM).map(toPlace);

export const findNearestPlace = (point) => {
  if (!isValidPoint(point)) {
    throw new SourceError('invalid_query', 'point.lat or point.lon is not a valid coordinate');
  }
  return toPlace(findNearestRow(point, INITIAL_RADIUS_M));
};
