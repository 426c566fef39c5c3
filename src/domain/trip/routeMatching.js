import { isPointInWarningArea, WARNING_LEVELS } from '../weatherWarnings';
import { PROXIMITY_SAMPLE_INTERVAL_M, sampleLine } from './routeSampling';

/**
 * Matching depends on the route alone, not on the departure time, so one result serves every
 * departure that is compared.
 * @typedef {{ startM: number, endM: number }} RouteInterval Distances from the route's start.
 */

const compareRouteDistances = (first, second) => first.routeDistanceM - second.routeDistanceM;

const locateIncident = (incident, routeIndex) => {
  // A line can cross the corridor between two of its vertices, so it is sampled like the route.
  const linePoints = incident.lines.flatMap((line) =>
    sampleLine(line, PROXIMITY_SAMPLE_INTERVAL_M),
  );
  const positions = [incident, ...linePoints].map(routeIndex.locatePoint).filter(Boolean);
  if (positions.length === 0) {
    return [];
  }
  const routeDistancesM = positions.map(({ routeDistanceM }) => routeDistanceM);
  const nearestPosition = positions.reduce((nearest, position) =>
    position.offsetM < nearest.offsetM ? position : nearest,
  );
  const routeInterval = {
    startM: Math.min(...routeDistancesM),
    endM: Math.max(...routeDistancesM),
  };
  return [{ ...incident, ...nearestPosition, routeInterval }];
};

/**
 * Returns the incidents whose point or line is within 5 km of the route, in route order. Each gains
 * the `routeDistanceM` and `offsetM` of its nearest point, and the `routeInterval` that it covers.
 */
export const matchIncidents = (incidents, { routeIndex }) =>
  incidents.flatMap((incident) => locateIncident(incident, routeIndex)).sort(compareRouteDistances);

/**
 * Returns the events within 5 km of the route and, with `isInAreaOnly`, the other events of the
 * municipalities that it crosses, in route order. Each gains `routeDistanceM`.
 */
export const matchPoliceEvents = (events, { routeIndex, towns, weatherSamples }) => {
  // The gazetteer has no borders, so a municipality counts as crossed when one of its places is
  // beside the route or is the nearest place to a weather sample.
  const routeDistanceByMunicipality = new Map([
    ...weatherSamples.map(({ place, routeDistanceM }) => [place.municipality, routeDistanceM]),
    ...towns.map(({ municipality, routeDistanceM }) => [municipality, routeDistanceM]),
  ]);
  return events
    .filter((event) => event.locationPrecision === 'municipality')
    .flatMap((event) => {
      const position = routeIndex.locatePoint(event);
      const routeDistanceM =
        position?.routeDistanceM ?? routeDistanceByMunicipality.get(event.locationName);
      return routeDistanceM === undefined
        ? []
        : [{ ...event, routeDistanceM, isInAreaOnly: !position }];
    })
    .sort(compareRouteDistances);
};

const findIntervalsInArea = (warning, samples) => {
  const intervals = [];
  let wasInArea = false;
  samples.forEach((sample) => {
    const isInArea = isPointInWarningArea(sample, warning);
    if (isInArea && wasInArea) {
      intervals.at(-1).endM = sample.routeDistanceM;
    } else if (isInArea) {
      intervals.push({ startM: sample.routeDistanceM, endM: sample.routeDistanceM });
    }
    wasInArea = isInArea;
  });
  return intervals;
};

/** Returns the warnings whose area the route crosses, worst first, with `routeIntervals`. */
export const matchWarnings = (warnings, { proximitySamples }) =>
  warnings
    .map((warning) => ({
      ...warning,
      routeIntervals: findIntervalsInArea(warning, proximitySamples),
    }))
    .filter(({ routeIntervals }) => routeIntervals.length > 0)
    .sort(
      (first, second) => WARNING_LEVELS.indexOf(first.level) - WARNING_LEVELS.indexOf(second.level),
    );
