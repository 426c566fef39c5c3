import { DAY_MS } from '../../lib/durations';

/**
 * @typedef {{ key: string, routeDistanceM: number, incident?: object, event?: object }} RouteItem
 *   A traffic incident or a police event, for a list that mixes the two.
 */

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

/**
 * Groups matched records, each group in route order. The police feed spans about 8 days and most
 * incidents are long-term, so both would bury what is current.
 */
export const groupRouteItems = ({ incidents, policeEvents }, nowMs) => {
  const isRecent = (event) => nowMs - Date.parse(event.occurredAt) <= DAY_MS;
  return {
    currentItems: [
      ...incidents.filter(({ isLongTerm }) => !isLongTerm).map(toIncidentItem),
      ...policeEvents.filter(isRecent).map(toEventItem),
    ].sort((first, second) => first.routeDistanceM - second.routeDistanceM),
    earlierItems: policeEvents.filter((event) => !isRecent(event)).map(toEventItem),
    longTermIncidents: incidents
      .filter(({ isLongTerm }) => isLongTerm)
      .sort((first, second) => second.isRoadClosed - first.isRoadClosed),
  };
};
