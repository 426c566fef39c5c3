import { HOUR_MS } from '../../lib/durations';
import { isFreezing } from './calculateRisk';

/**
 * @typedef {object} Advisory A hazard that adds no points but keeps the badge from being green.
 * @property {string} key Identifies the advisory across departures of one trip.
 * @property {'warning' | 'roadClosure' | 'freezingRain' | 'frostAfterRain'} code
 * @property {object} [warning] Set for `warning`.
 * @property {object} [incident] Set for `roadClosure`.
 * @property {object} [sample] The first affected weather sample, set for the two ice codes.
 */

const MAX_CLOSURE_OFFSET_M = 1000;
const RAIN_WINDOW_MS = 3 * HOUR_MS;
const WET_PRECIPITATION_TYPES = ['rain', 'freezingRain', 'sleet'];

const isWet = ({ precipMmH, precipType }) =>
  precipMmH > 0 && WET_PRECIPITATION_TYPES.includes(precipType);

const hasFrostAfterRain = ({ hour, forecastHours }) => {
  if (!hour || !isFreezing(hour)) {
    return false;
  }
  const frostMs = Date.parse(hour.time);
  return forecastHours
    .slice(0, forecastHours.indexOf(hour) + 1)
    .some((earlier) => isWet(earlier) && frostMs - Date.parse(earlier.time) <= RAIN_WINDOW_MS);
};

const listIceAdvisories = (samples) => {
  const freezingRainSample = samples.find(({ hour }) => hour?.precipType === 'freezingRain');
  const sample = freezingRainSample ?? samples.find(hasFrostAfterRain);
  const code = freezingRainSample ? 'freezingRain' : 'frostAfterRain';
  return sample ? [{ key: 'ice', code, sample }] : [];
};

const isLongTermClosure = ({ isLongTerm, isRoadClosed, roadNumber, offsetM }) =>
  isLongTerm && isRoadClosed && roadNumber && offsetM <= MAX_CLOSURE_OFFSET_M;

/** @returns {Advisory[]} The advisories for what is on the route at its passing time. */
export const listAdvisories = ({ warnings, incidents, samples }) => [
  ...warnings.map((warning) => ({ key: `warning:${warning.id}`, code: 'warning', warning })),
  ...listIceAdvisories(samples),
  ...incidents
    .filter(isLongTermClosure)
    .map((incident) => ({ key: `roadClosure:${incident.id}`, code: 'roadClosure', incident })),
];
