import { HOUR_MS } from '../../lib/durations';
import { isTrafficAccident } from '../policeEvents';

/**
 * @typedef {object} RiskReason
 * @property {string} key Identifies the reason across departures of one trip.
 * @property {'trafficIncident' | 'policeAccident' | 'freezingPrecipitation' | 'strongWind'
 *   | 'heavyPrecipitation'} code
 * @property {number} points
 * @property {object} [incident] Set for `trafficIncident`.
 * @property {object} [event] Set for `policeAccident`.
 * @property {object} [sample] The worst weather sample, set for the weather rules.
 */

export const RISK_LEVELS = ['low', 'medium', 'high'];

const MIN_MEDIUM_SCORE = 2;
const MIN_HIGH_SCORE = 5;
const MIN_SEVERE_SEVERITY = 4;
const POLICE_WINDOW_MS = 6 * HOUR_MS;
const STRONG_WIND_MS = 15;
const HEAVY_PRECIPITATION_MM_H = 4;

/** A missing temperature is null, and `null <= 0` is true. */
export const isFreezing = ({ tempC }) => tempC !== null && tempC <= 0;

const WEATHER_RULES = [
  {
    code: 'freezingPrecipitation',
    points: 2,
    isMatch: (hour) => isFreezing(hour) && hour.precipMmH > 0,
    intensityField: 'precipMmH',
  },
  {
    code: 'strongWind',
    points: 1,
    isMatch: (hour) => hour.windMs >= STRONG_WIND_MS,
    intensityField: 'windMs',
  },
  {
    code: 'heavyPrecipitation',
    points: 1,
    isMatch: (hour) => hour.precipMmH >= HEAVY_PRECIPITATION_MM_H,
    intensityField: 'precipMmH',
  },
];

const listWeatherReasons = (samples) =>
  WEATHER_RULES.flatMap(({ code, points, isMatch, intensityField }) => {
    const [worstSample] = samples
      .filter(({ hour }) => hour && isMatch(hour))
      .sort((first, second) => second.hour[intensityField] - first.hour[intensityField]);
    return worstSample ? [{ key: code, code, points, sample: worstSample }] : [];
  });

const listTrafficReasons = (incidents) =>
  incidents
    .filter((incident) => !incident.isLongTerm)
    .map((incident) => ({
      key: `trafficIncident:${incident.id}`,
      code: 'trafficIncident',
      points: incident.severity >= MIN_SEVERE_SEVERITY ? 2 : 1,
      incident,
    }));

export const isRecentAccident = (event, timeMs) =>
  isTrafficAccident(event) && timeMs - Date.parse(event.occurredAt) <= POLICE_WINDOW_MS;

const listPoliceReasons = (policeEvents, departAtMs) =>
  policeEvents
    .filter((event) => !event.isInAreaOnly && isRecentAccident(event, departAtMs))
    .map((event) => ({
      key: `policeAccident:${event.id}`,
      code: 'policeAccident',
      points: 1,
      event,
    }));

const getRiskLevel = (score) => {
  if (score >= MIN_HIGH_SCORE) {
    return 'high';
  }
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
};

/**
 * Scores what is on the route at its passing time. The reasons are sorted by points.
 * @returns {{ score: number, level: 'low' | 'medium' | 'high', reasons: RiskReason[] }}
 */
export const calculateRisk = ({ incidents, policeEvents, samples, departAtMs }) => {
  const reasons = [
    ...listWeatherReasons(samples),
    ...listTrafficReasons(incidents),
    ...listPoliceReasons(policeEvents, departAtMs),
  ].sort((first, second) => second.points - first.points);
  const score = reasons.reduce((total, { points }) => total + points, 0);
  return { score, level: getRiskLevel(score), reasons };
};
