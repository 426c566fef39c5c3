import { DAY_MS } from '../../lib/durations';
import { isRecentAccident } from './calculateRisk';

/**
 * @typedef {{ key: string, routeDistanceM: number, incident?: object, event?: object }} RouteItem
 *   A traffic incident or a police event, for a list that mixes the two.
 */

const MAX_CURRENT_EVENTS_PER_MUNICIPALITY = 2;

const toIncidentItem = (incident) => ({
  key: `traffic:${incident.id}`,
  routeDistanceM: incident.routeDistanceM,
  incident,
});

const toEventItem = (event) => ({
  key: `police:${event.id}`,
  routeDistanceM: event.routeDistanceM,
  event,
});

/** Relies on the events of one municipality being newest first. */
const selectCurrentEvents = (events, nowMs) => {
  const countByMunicipality = new Map();
  return events.filter((event) => {
    const count = (countByMunicipality.get(event.locationName) ?? 0) + 1;
    countByMunicipality.set(event.locationName, count);
    const isAmongLatest =
      count <= MAX_CURRENT_EVENTS_PER_MUNICIPALITY &&
      nowMs - Date.parse(event.occurredAt) <= DAY_MS;
    return isAmongLatest || isRecentAccident(event, nowMs);
  });
};

/**
 * Groups matched records in route order, long-term closures first. A week of one city's police
 * events, or its long-term roadworks, would bury what is current on the rest of the route.
 */
export const groupRouteItems = ({ incidents, policeEvents }, nowMs) => {
  const currentEvents = selectCurrentEvents(policeEvents, nowMs);
  return {
    currentItems: [
      ...incidents.filter(({ isLongTerm }) => !isLongTerm).map(toIncidentItem),
      ...currentEvents.map(toEventItem),
    ].sort((first, second) => first.routeDistanceM - second.routeDistanceM),
    earlierItems: policeEvents.filter((event) => !currentEvents.includes(event)).map(toEventItem),
    longTermIncidents: incidents
      .filter(({ isLongTerm }) => isLongTerm)
      .sort((first, second) => second.isRoadClosed - first.isRoadClosed),
  };
};
