import { findNearestHour } from '../forecast';
import { isIncidentActive } from '../trafficIncidents';
import { isWarningActive } from '../weatherWarnings';
import { listAdvisories } from './advisories';
import { calculateRisk } from './calculateRisk';
import { listCoverageGaps } from './coverageGaps';
import { getPassingTimeMs } from './routeSampling';

/**
 * @typedef {object} TripConditions What the sources report along one route.
 * @property {object[]} incidents From `matchIncidents`.
 * @property {object[]} policeEvents From `matchPoliceEvents`.
 * @property {object[]} warnings From `matchWarnings`.
 * @property {({ hours: object[] } | undefined)[]} forecasts One per weather sample of the plan.
 * @property {Object<string, import('./sourceStatus').SourceStatus>} sourceStatuses
 */

/**
 * Returns the time at which to test a record that covers an interval of the route: its start time
 * when it starts while the interval is driven, else the nearer end of that drive.
 */
const getExposureTimeMs = (route, departAtMs, { startM, endM }, { startTime }) =>
  Math.min(
    Math.max(Date.parse(startTime), getPassingTimeMs(route, departAtMs, startM)),
    getPassingTimeMs(route, departAtMs, endM),
  );

export const selectPassedIncidents = ({ route }, incidents, departAtMs) =>
  incidents.filter((incident) =>
    isIncidentActive(
      incident,
      getExposureTimeMs(route, departAtMs, incident.routeInterval, incident),
    ),
  );

const selectPassedWarnings = ({ route }, warnings, departAtMs) =>
  warnings.filter((warning) =>
    warning.routeIntervals.some((interval) =>
      isWarningActive(warning, getExposureTimeMs(route, departAtMs, interval, warning)),
    ),
  );

/** Returns the plan's weather samples with `passingTimeMs` and the nearest `hour`, or null. */
const getPassingWeather = ({ route, weatherSamples }, forecasts, departAtMs) =>
  weatherSamples.map((sample, index) => {
    const passingTimeMs = getPassingTimeMs(route, departAtMs, sample.routeDistanceM);
    const forecastHours = forecasts[index]?.hours ?? [];
    const hour = findNearestHour(forecastHours, passingTimeMs);
    return { ...sample, passingTimeMs, forecastHours, hour };
  });

/**
 * Returns the risk of one departure: the result of `calculateRisk`, the weather `samples`, the
 * `advisories` and the `coverageGaps`.
 * @param {object} plan From `createRoutePlan`.
 * @param {TripConditions} conditions
 */
export const assessTrip = (plan, conditions, departAtMs) => {
  const { policeEvents, sourceStatuses } = conditions;
  const samples = getPassingWeather(plan, conditions.forecasts, departAtMs);
  const incidents = selectPassedIncidents(plan, conditions.incidents, departAtMs);
  const warnings = selectPassedWarnings(plan, conditions.warnings, departAtMs);

  const risk = calculateRisk({ incidents, policeEvents, samples, departAtMs });
  const advisories = listAdvisories({ warnings, incidents, samples });
  const coverageGaps = listCoverageGaps({ route: plan.route, samples, sourceStatuses });

  return { ...risk, departAtMs, samples, advisories, coverageGaps };
};
