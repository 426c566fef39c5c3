import polyline from '@mapbox/polyline';

import { getLineLengthM } from '../../domain/distance';
import { sumDurationsS } from './legs';

// Town traffic at both ends, which the speeds of the road classes leave out.
const MAX_TOWN_DELAY_S = 4 * 60;
const MIN_LEG_LENGTH_M = 1;

/** Segment bounds are proportional to the polyline, so that a fraction of one locates the other. */
const createSegments = (legs, distanceM) => {
  const lineLengthsM = legs.map(({ points }) => getLineLengthM(points));
  const totalLineLengthM = lineLengthsM.reduce((sumM, lengthM) => sumM + lengthM, 0);
  const segments = [];
  let coveredM = 0;
  legs.forEach(({ kind, name }, index) => {
    coveredM += lineLengthsM[index];
    const endM = Math.round((distanceM * coveredM) / (totalLineLengthM || 1));
    const previous = segments.at(-1);
    if (previous?.kind === kind && previous.name === name) {
      previous.endM = endM;
    } else {
      segments.push({ startM: previous?.endM ?? 0, endM, kind, ...(name && { name }) });
    }
  });
  return segments;
};

/** Joins consecutive legs into the Route that `findRoute` returns. */
export const createRoute = (allLegs) => {
  // An end that lies on a road or on a node yields empty legs.
  const nonEmptyLegs = allLegs.filter(({ lengthM }) => lengthM >= MIN_LEG_LENGTH_M);
  const legs = nonEmptyLegs.length > 0 ? nonEmptyLegs : allLegs;
  const points = [legs[0].points[0], ...legs.flatMap((leg) => leg.points.slice(1))];
  const distanceM = Math.round(legs.reduce((sumM, { lengthM }) => sumM + lengthM, 0));
  const drivingTimeS = sumDurationsS(legs);
  return {
    polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
    distanceM,
    durationS: Math.round(drivingTimeS + Math.min(drivingTimeS, MAX_TOWN_DELAY_S)),
    segments: createSegments(legs, distanceM),
  };
};
