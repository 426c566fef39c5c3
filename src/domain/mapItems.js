import { getDistanceM, LOCAL_RADIUS_M } from './distance';
import { getPoliceCategory, POLICE_CATEGORIES } from './policeEvents';
import { TRAFFIC_CATEGORIES } from './trafficIncidents';
import { HOUR_MS } from '../lib/durations';

/**
 * @typedef {object} MapItem A police event, a traffic incident or an article on the map.
 * @property {string} id Unique across the layers.
 * @property {'police' | 'news' | 'traffic'} layer
 * @property {string} type A value of MAP_TYPES_BY_LAYER, or 'news.article'.
 * @property {number} lat
 * @property {number} lon
 * @property {number} startMs
 * @property {number} endMs Equal to `startMs`, except for a traffic incident.
 * @property {object} record The PoliceEvent, TrafficIncident or NewsArticle.
 */

export const MAP_LAYERS = ['police', 'news', 'traffic'];

const LONG_TERM_TYPE = 'traffic.longTerm';

/** The types that the filter offers. Articles have no types. */
export const MAP_TYPES_BY_LAYER = {
  police: POLICE_CATEGORIES.map((category) => `police.${category}`),
  traffic: [...TRAFFIC_CATEGORIES.map((category) => `traffic.${category}`), LONG_TERM_TYPE],
};

export const DEFAULT_HIDDEN_TYPES = [LONG_TERM_TYPE];

const createItem = (record, { layer, key, type, startMs, endMs = startMs }) => ({
  id: `${layer}:${key}`,
  layer,
  type,
  lat: record.lat,
  lon: record.lon,
  startMs,
  endMs,
  record,
});

const createPoliceItem = (event) =>
  createItem(event, {
    layer: 'police',
    key: event.id,
    type: `police.${getPoliceCategory(event)}`,
    startMs: Date.parse(event.occurredAt),
  });

const createTrafficItem = (incident) =>
  createItem(incident, {
    layer: 'traffic',
    key: incident.id,
    type: incident.isLongTerm ? LONG_TERM_TYPE : `traffic.${incident.category}`,
    startMs: Date.parse(incident.startTime),
    endMs: incident.endTime === null ? Infinity : Date.parse(incident.endTime),
  });

const createNewsItem = (article) =>
  createItem(article, {
    layer: 'news',
    key: article.url,
    type: 'news.article',
    startMs: Date.parse(article.seenAt),
  });

/** Articles without a position are left out. Of two records with one id, the later one is kept. */
export const createMapItems = ({ policeEvents = [], incidents = [], articles = [] }) => {
  const items = [
    ...policeEvents.map(createPoliceItem),
    ...incidents.map(createTrafficItem),
    ...articles.filter(({ lat }) => lat !== null).map(createNewsItem),
  ];
  return [...new Map(items.map((item) => [item.id, item])).values()];
};

/**
 * Returns the items that overlap the last `windowH` hours. Only a traffic incident can be planned
 * for the future; another item that is later than `nowMs` is new, and the device clock is behind.
 */
export const selectItemsInWindow = (items, windowH, nowMs) =>
  items.filter(
    ({ layer, startMs, endMs }) =>
      endMs >= nowMs - windowH * HOUR_MS && (layer !== 'traffic' || startMs <= nowMs),
  );

/**
 * Returns the latest time, up to `nowMs`, at which an item entered or left the window. It selects
 * the same items as `nowMs` but changes less often, so a clock tick seldom causes reclustering.
 */
export const getLastWindowChangeMs = (items, windowH, nowMs) =>
  items.reduce((latestMs, { startMs, endMs }) => {
    const exitMs = endMs + windowH * HOUR_MS + 1;
    return Math.max(latestMs, startMs <= nowMs ? startMs : 0, exitMs <= nowMs ? exitMs : 0);
  }, 0);

/** `layers` is `{ police, news, traffic }`, each a boolean. */
export const selectVisibleItems = (items, { layers, hiddenTypes }) =>
  items.filter(({ layer, type }) => layers[layer] && !hiddenTypes.includes(type));

/** Returns the number of items of each type. A type without items has no key. */
export const countItemsByType = (items) =>
  items.reduce((countByType, { type }) => {
    countByType[type] = (countByType[type] ?? 0) + 1;
    return countByType;
  }, {});

/** Returns the kind of area that the position of `item` stands for, or null when it is exact. */
export const getItemPrecision = ({ layer, record }) =>
  ({ police: record.locationPrecision, news: 'municipality', traffic: null })[layer];

const isArticle = ({ layer }) => layer === 'news';

export const sortItemsNewestFirst = (items) =>
  [...items].sort((first, second) => second.startMs - first.startMs);

/** Sorts newest first, with the articles last: a town has many more of them than of events. */
export const sortClusterItems = (items) =>
  sortItemsNewestFirst(items).sort((first, second) => isArticle(first) - isArticle(second));

// An article or a county-wide event did not happen at its position, so the local events precede it.
const getSortDistanceM = (item) =>
  isArticle(item) || getItemPrecision(item) === 'county'
    ? Math.max(item.distanceM, LOCAL_RADIUS_M)
    : item.distanceM;

/** Returns copies of `items` with `distanceM` from `point`. Items at one position are newest first. */
export const sortItemsNearestFirst = (items, point) =>
  sortItemsNewestFirst(items)
    .map((item) => ({ ...item, distanceM: getDistanceM(point, item) }))
    .sort((first, second) => getSortDistanceM(first) - getSortDistanceM(second));
