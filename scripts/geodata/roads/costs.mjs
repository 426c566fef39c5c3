import { getDrivingTimeS, MAX_SPEED_KMH } from '../../../src/sources/routing/graphFormat.js';

/** `lengthFactor` restores the curves that the generalized geometry lacks. */
export const ROAD_CLASSES = {
  motorway: { speedKmh: MAX_SPEED_KMH, lengthFactor: 1.01 },
  trunk: { speedKmh: 88, lengthFactor: 1.03 },
  primary: { speedKmh: 81, lengthFactor: 1.03 },
  secondary: { speedKmh: 72, lengthFactor: 1.03 },
  local: { speedKmh: 68, lengthFactor: 1.15 },
  access: { speedKmh: 55, lengthFactor: 1.15 },
};
// An estimated edge is a straight line, so it lacks more curves than a mapped road of its class.
const MIN_ESTIMATED_LENGTH_FACTOR = 1.09;

// Norway has lower speed limits, and more curves than the geometry shows.
const NORWEGIAN_MOTORWAY = { speedFactor: 0.9, lengthFactor: 1.01 };
const NORWEGIAN_ROAD = { speedFactor: 0.8, lengthFactor: 1.07 };
const NO_ADJUSTMENT = { speedFactor: 1, lengthFactor: 1 };

const URBAN_SPEED_FACTOR = 0.75;

const MAX_SHUTTLE_CROSSING_MINUTES = 60;
const SHUTTLE_WAIT_MINUTES = 15;
const CHECK_IN_MINUTES = 45;

const getCountryAdjustment = ({ countryCode, roadClass }) => {
  if (countryCode !== 'NO') {
    return NO_ADJUSTMENT;
  }
  return roadClass === 'motorway' ? NORWEGIAN_MOTORWAY : NORWEGIAN_ROAD;
};

/** Returns the driving `{ lengthM, durationS }` of an edge whose geometry is `lineLengthM` long. */
export const getEdgeCost = (attributes, lineLengthM) => {
  if (attributes.ferry) {
    const { crossingMinutes } = attributes.ferry;
    const waitMinutes =
      crossingMinutes <= MAX_SHUTTLE_CROSSING_MINUTES ? SHUTTLE_WAIT_MINUTES : CHECK_IN_MINUTES;
    return { lengthM: lineLengthM, durationS: (crossingMinutes + waitMinutes) * 60 };
  }
  const { speedKmh, lengthFactor } = ROAD_CLASSES[attributes.roadClass];
  const minLengthFactor = attributes.kind === 'estimated' ? MIN_ESTIMATED_LENGTH_FACTOR : 1;
  const adjustment = getCountryAdjustment(attributes);
  const curveFactor = Math.max(lengthFactor, minLengthFactor) * adjustment.lengthFactor;
  const lengthM = attributes.isDetailed ? lineLengthM : lineLengthM * curveFactor;
  const speedFactor = adjustment.speedFactor * (attributes.isUrban ? URBAN_SPEED_FACTOR : 1);
  return { lengthM, durationS: getDrivingTimeS(lengthM, speedKmh * speedFactor) };
};
