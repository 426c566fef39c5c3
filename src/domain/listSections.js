import { toStockholmTime } from '../lib/stockholmTime';
import { buildSearchText, createSearchFilter } from './listSearch';
import { getEventDistanceM, getPoliceCategory, selectLocalEvents } from './policeEvents';
import { isPriorityIncident, ROAD_CLOSED_TYPE } from './trafficIncidents';

/**
 * @typedef {object} ListEntry An item with what a keystroke needs, computed once.
 * @property {object} item
 * @property {string} category
 * @property {string} searchText
 * @property {number} timeMs
 *
 * @typedef {object} ListSection
 * @property {string} key
 * @property {'day' | 'county' | 'priority' | 'longTerm'} kind
 * @property {ListEntry[]} entries
 */

/** Returns one section per Stockholm calendar day, newest first. */
const groupByDay = (entries) => {
  const sections = [];
  let dayStartMs = Infinity;
  [...entries]
    .sort((first, second) => second.timeMs - first.timeMs)
    .forEach((entry) => {
      if (entry.timeMs < dayStartMs) {
        dayStartMs = toStockholmTime(entry.timeMs).startOf('day').valueOf();
        sections.push({ key: `day-${dayStartMs}`, kind: 'day', entries: [] });
      }
      sections.at(-1).entries.push(entry);
    });
  return sections;
};

const createSection = (kind, entries) => ({ key: kind, kind, entries });

const toPoliceEntries = (events, translateType, { includesCounty = false } = {}) =>
  events.map((event) => ({
    item: event,
    category: getPoliceCategory(event),
    timeMs: Date.parse(event.occurredAt),
    searchText: buildSearchText(
      [
        translateType(event.type),
        event.type,
        event.locationName,
        includesCounty && event.county,
        event.summary,
      ],
      { includesAllNumbers: true },
    ),
  }));

/** Returns the nearby events by day, then the rest of the county. */
export const buildLocalPoliceSections = (events, place, translateType) => {
  const { nearbyEvents, countyEvents } = selectLocalEvents(events, place);
  return [
    ...groupByDay(toPoliceEntries(nearbyEvents, translateType)),
    createSection('county', toPoliceEntries(countyEvents, translateType)),
  ];
};

/** Returns all events by day, searchable by county too. They have `distanceM` when `place` is given. */
export const buildNationalPoliceSections = (events, place, translateType) => {
  const addDistance = (event) => ({ ...event, distanceM: getEventDistanceM(event, place) });
  const listedEvents = place ? events.map(addDistance) : events;
  return groupByDay(toPoliceEntries(listedEvents, translateType, { includesCounty: true }));
};

/**
 * Returns the accidents and closures, then the other current incidents by day, then the long-term
 * ones, from a result of `selectLocalIncidents`.
 */
export const buildTrafficSections = ({ currentIncidents, longTermIncidents }, translateType) => {
  const toEntry = (incident) => ({
    item: incident,
    category: incident.category,
    timeMs: Date.parse(incident.startTime),
    searchText: buildSearchText([
      incident.roadNumber,
      translateType(incident.type),
      incident.type,
      // A closure is often a deviation of roadworks, and then absent from the type.
      incident.isRoadClosed && `${ROAD_CLOSED_TYPE} ${translateType(ROAD_CLOSED_TYPE)}`,
      incident.locationDescription,
      incident.message,
    ]),
  });
  return [
    createSection('priority', currentIncidents.filter(isPriorityIncident).map(toEntry)),
    ...groupByDay(
      currentIncidents.filter((incident) => !isPriorityIncident(incident)).map(toEntry),
    ),
    createSection('longTerm', longTermIncidents.map(toEntry)),
  ];
};

/**
 * Returns the non-empty `sections` that remain for `query` and `category` (null for all), and the
 * number of text matches in each category.
 */
export const filterSections = (sections, query, category) => {
  const matchesQuery = createSearchFilter(query);
  const countByCategory = {};
  const filterEntries = (entries) => {
    const matches = entries.filter((entry) => matchesQuery(entry.searchText));
    matches.forEach((entry) => {
      countByCategory[entry.category] = (countByCategory[entry.category] ?? 0) + 1;
    });
    return category ? matches.filter((entry) => entry.category === category) : matches;
  };
  const matchingSections = sections
    .map((section) => ({ ...section, entries: filterEntries(section.entries) }))
    .filter((section) => section.entries.length > 0);
  return { matchingSections, countByCategory };
};
