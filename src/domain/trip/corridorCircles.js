import { getDistanceM, roundPoint } from '../distance';
import { ROUTE_PROXIMITY_M } from './routeIndex';

const MIN_SAMPLES_PER_CIRCLE = 20;
// Bounds the size of the traffic request: a longer route gets larger circles, not more of them.
const MAX_CIRCLE_COUNT = 40;
const RADIUS_STEP_M = 1000;

const createEnclosingCircle = (samples) => {
  const centre = roundPoint(samples[Math.floor(samples.length / 2)]);
  const maxDistanceM = Math.max(...samples.map((sample) => getDistanceM(centre, sample)));
  // An exact radius would reveal more about the trip's endpoints than the rounded centre does.
  const radiusM = Math.ceil((maxDistanceM + ROUTE_PROXIMITY_M) / RADIUS_STEP_M) * RADIUS_STEP_M;
  return { ...centre, radiusM };
};

/** Returns circles with rounded centres that cover everything within 5 km of the 1 km `samples`. */
export const getCorridorCircles = (samples) => {
  const chunkSize = Math.max(MIN_SAMPLES_PER_CIRCLE, Math.ceil(samples.length / MAX_CIRCLE_COUNT));
  return Array.from({ length: Math.ceil(samples.length / chunkSize) }, (_, index) =>
    createEnclosingCircle(samples.slice(index * chunkSize, (index + 1) * chunkSize)),
  );
};
