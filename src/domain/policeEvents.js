import { getDistanceM, LOCAL_RADIUS_M } from './distance';

/**
 * @typedef {object} PoliceEvent
 * @property {number} id
 * @property {string} datetime The publication time.
 * @property {string} occurredAt The time that the title states, else `datetime`.
 * @property {string} name The provider's title.
 * @property {string} summary
 * @property {string} type The provider's Swedish label.
 * @property {string} locationName A municipality or a county.
 * @property {'municipality' | 'county'} locationPrecision The area that `lat` and `lon` stand for.
 * @property {string | null} county
 * @property {number} lat
 * @property {number} lon
 * @property {string} url
 */

export const POLICE_CATEGORIES = ['traffic', 'violence', 'theft', 'fire', 'other'];

// The types are an open set, so the patterns match word stems. The first match applies:
// "Mordbrand" (arson) is a fire and "Motorfordon, stöld" a theft.
const CATEGORY_PATTERNS = [
  ['fire', /brand|explosion|detonation/i],
  ['theft', /stöld|stulet|inbrott|häleri|snatteri|^rån/i],
  ['traffic', /^trafik|rattfylleri|olovlig körning|fordon/i],
  [
    'violence',
    /misshandel|mord|våld|hot\b|skottlossning|överfall|människorov|sexual|sedlighet|bråk|vapenlagen|knivlagen/i,
  ],
];

export const getPoliceCategory = ({ type }) =>
  CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(type))?.[0] ?? 'other';

export const isTrafficAccident = ({ type }) => type.startsWith('Trafikolycka');

const isSummaryPost = ({ type }) => type.startsWith('Sammanfattning');

/** Returns `events` without the summary posts, which describe no single incident. */
export const selectLatestEvents = (events) => events.filter((event) => !isSummaryPost(event));

/** Returns null for a county-level event, whose position says nothing about its distance. */
export const getEventDistanceM = (event, point) =>
  event.locationPrecision === 'municipality' ? getDistanceM(point, event) : null;

// An event lies at the seat of its municipality, so a shorter distance only means "in this town".
const MIN_MEANINGFUL_DISTANCE_M = 1000;

/** Returns true when a result of getEventDistanceM says something about the event. */
export const isDistanceMeaningful = (distanceM) => distanceM >= MIN_MEANINGFUL_DISTANCE_M;

/**
 * Splits out the events that concern `place`, in their given order.
 *
 * `nearbyEvents` are within 25 km or, with `isOwnMunicipality`, farther away in the municipality of
 * `place`. `countyEvents` are the rest of its county. `distanceM` is null for a county-level event.
 */
export const selectLocalEvents = (events, place) => {
  const nearbyEvents = [];
  const countyEvents = [];
  events.forEach((event) => {
    const distanceM = getEventDistanceM(event, place);
    const hasMunicipality = distanceM !== null;
    if (hasMunicipality && distanceM <= LOCAL_RADIUS_M) {
      nearbyEvents.push({ ...event, distanceM });
    } else if (hasMunicipality && event.locationName === place.municipality) {
      nearbyEvents.push({ ...event, distanceM, isOwnMunicipality: true });
    } else if (place.county && event.county === place.county) {
      countyEvents.push({ ...event, distanceM });
    }
  });
  return { nearbyEvents, countyEvents };
};
