import { getDistanceM, getDistanceToLineM, LOCAL_RADIUS_M } from './distance';

/**
 * @typedef {object} TrafficIncident
 * @property {string} id
 * @property {string} type The provider's Swedish label.
 * @property {string} category One of TRAFFIC_CATEGORIES.
 * @property {string} message
 * @property {number} severity The impact on traffic, from 1 to 5.
 * @property {string} startTime
 * @property {string | null} endTime Null means until further notice.
 * @property {number} lat
 * @property {number} lon
 * @property {import('./distance').Point[][]} lines The affected stretches of road.
 * @property {string | null} roadNumber As the provider writes it: "E4", "Väg 84".
 * @property {string | null} locationDescription
 * @property {boolean} isRoadClosed
 * @property {boolean} isLongTerm Not an accident, and started more than 7 days ago.
 * @property {string} url
 */

export const TRAFFIC_CATEGORIES = [
  'accident',
  'closure',
  'obstacle',
  'roadworks',
  'ferry',
  'other',
];

export const ROAD_CLOSED_TYPE = 'Vägen avstängd';

const PRIORITY_BY_CATEGORY = { accident: 2, closure: 1 };

const getPriority = (incident) => PRIORITY_BY_CATEGORY[incident.category] ?? 0;

export const isPriorityIncident = (incident) => getPriority(incident) > 0;

export const isIncidentActive = ({ startTime, endTime }, timeMs) =>
  Date.parse(startTime) <= timeMs && (endTime === null || timeMs <= Date.parse(endTime));

/**
 * Returns the latest time, up to `nowMs`, at which an incident started or ended. The same incidents
 * are active then as at `nowMs`, but the value changes far less often than the clock.
 */
export const getLastActivityChangeMs = (incidents, nowMs) =>
  incidents
    .flatMap(({ startTime, endTime }) => [Date.parse(startTime), Date.parse(endTime) + 1])
    .reduce((latestMs, timeMs) => (timeMs <= nowMs ? Math.max(latestMs, timeMs) : latestMs), 0);

/** Sorts long-term incidents last, then accidents and closures first, then by severity and age. */
export const sortIncidents = (incidents) =>
  [...incidents].sort(
    (first, second) =>
      first.isLongTerm - second.isLongTerm ||
      getPriority(second) - getPriority(first) ||
      second.severity - first.severity ||
      Date.parse(second.startTime) - Date.parse(first.startTime),
  );

/** Returns the distance from `point` to the nearest part of the incident's point and lines. */
export const getIncidentDistanceM = (incident, point) =>
  incident.lines.reduce(
    (minDistanceM, line) => Math.min(minDistanceM, getDistanceToLineM(point, line)),
    getDistanceM(point, incident),
  );

/** Returns the incidents within 25 km of `place` that are active at `nowMs`, with `distanceM`. */
export const selectLocalIncidents = (incidents, place, nowMs) => {
  const localIncidents = sortIncidents(
    incidents
      .filter((incident) => isIncidentActive(incident, nowMs))
      .map((incident) => ({ ...incident, distanceM: getIncidentDistanceM(incident, place) }))
      .filter((incident) => incident.distanceM <= LOCAL_RADIUS_M),
  );
  return {
    currentIncidents: localIncidents.filter((incident) => !incident.isLongTerm),
    longTermIncidents: localIncidents.filter((incident) => incident.isLongTerm),
  };
};
