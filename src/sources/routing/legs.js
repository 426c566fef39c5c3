import { getDistanceM, getLineLengthM, interpolatePoint } from '../../domain/distance';
import { getDrivingTimeS } from './graphFormat';

// Streets and minor roads, which the graph lacks.
const OFF_GRAPH_LENGTH_FACTOR = 1.25;
const OFF_GRAPH_SPEED_KMH = 45;

export const sumDurationsS = (legs) => legs.reduce((sumS, { durationS }) => sumS + durationS, 0);

export const reverseLeg = (leg) => ({ ...leg, points: leg.points.toReversed() });

/** Returns a straight leg between two points, with the costs of driving on minor roads. */
export const createOffGraphLeg = (from, to) => {
  const lengthM = getDistanceM(from, to) * OFF_GRAPH_LENGTH_FACTOR;
  const durationS = getDrivingTimeS(lengthM, OFF_GRAPH_SPEED_KMH);
  return { points: [from, to], lengthM, durationS, kind: 'estimated' };
};

/** A position is a fractional index: 1.5 is halfway between `points[1]` and `points[2]`. */
export const getPointAt = (points, position) =>
  interpolatePoint(points[Math.floor(position)], points[Math.ceil(position)], position % 1);

/** Returns the part of `leg` between two positions, in either direction, at proportional cost. */
export const sliceLeg = (leg, startPosition, endPosition) => {
  if (startPosition > endPosition) {
    return reverseLeg(sliceLeg(leg, endPosition, startPosition));
  }
  const points = [
    getPointAt(leg.points, startPosition),
    ...leg.points.slice(Math.floor(startPosition) + 1, Math.ceil(endPosition)),
    getPointAt(leg.points, endPosition),
  ];
  const share = getLineLengthM(points) / getLineLengthM(leg.points);
  return { ...leg, points, lengthM: leg.lengthM * share, durationS: leg.durationS * share };
};
