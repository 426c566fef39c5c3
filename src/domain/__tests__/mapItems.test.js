import fc from 'fast-check';

import { buildNewsArticle } from '../../../test/fixtures/news';
import { buildPoliceEvent } from '../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../test/fixtures/traffic';
import { HOUR_MS } from '../../lib/durations';
import {
  countItemsByType,
  createMapItems,
  DEFAULT_HIDDEN_TYPES,
  getLastWindowChangeMs,
  selectItemsInWindow,
  selectVisibleItems,
  sortItemsNearestFirst,
  sortItemsNewestFirst,
} from '../mapItems';

const NOW_MS = Date.parse('2027-03-04T12:00:00Z');
const ALL_LAYERS = { police: true, news: true, traffic: true };

const getHoursAgo = (hours) => new Date(NOW_MS - hours * HOUR_MS).toISOString();
const buildLocatedArticle = (overrides) => buildNewsArticle({ lat: 57.7, lon: 12, ...overrides });
const createPoliceItems = (...overridesList) =>
  createMapItems({
    policeEvents: overridesList.map((overrides, id) => buildPoliceEvent({ id, ...overrides })),
  });
const createTrafficItems = (overrides) =>
  createMapItems({ incidents: [buildTrafficIncident(overrides)] });

describe('createMapItems', () => {
  it('keeps records of different layers that have the same id', () => {
    const items = createMapItems({
      policeEvents: [buildPoliceEvent({ id: 1 })],
      incidents: [buildTrafficIncident({ id: '1' })],
    });

    expect(items.map(({ id }) => id)).toEqual(['police:1', 'traffic:1']);
  });

  it('omits an article without a position', () => {
    expect(createMapItems({ articles: [buildNewsArticle({ lat: null, lon: null })] })).toEqual([]);
  });

  it('creates one item for an article that is both local and national', () => {
    const articles = ['national', 'local'].map((scope) => buildLocatedArticle({ scope }));

    expect(createMapItems({ articles })).toHaveLength(1);
  });
});

describe('selectItemsInWindow', () => {
  it.each([
    [5.9, 1],
    [6.1, 0],
    [-0.02, 1],
  ])('for a police event that occurred %d h ago, returns %d items in 6 h', (ageH, itemCount) => {
    const items = createPoliceItems({ occurredAt: getHoursAgo(ageH), datetime: getHoursAgo(0) });

    expect(selectItemsInWindow(items, 6, NOW_MS)).toHaveLength(itemCount);
  });

  it('omits an article seen before the window', () => {
    const items = createMapItems({ articles: [buildLocatedArticle({ seenAt: getHoursAgo(2) })] });

    expect(selectItemsInWindow(items, 1, NOW_MS)).toEqual([]);
  });

  it.each([
    ['keeps an old incident without an end', getHoursAgo(100), null, 1],
    ['keeps an incident that ended within the window', getHoursAgo(100), getHoursAgo(5), 1],
    ['omits an incident that ended before the window', getHoursAgo(100), getHoursAgo(7), 0],
    ['omits an incident that has not started', getHoursAgo(-1), null, 0],
  ])('%s', (_description, startTime, endTime, itemCount) => {
    const items = createTrafficItems({ startTime, endTime });

    expect(selectItemsInWindow(items, 6, NOW_MS)).toHaveLength(itemCount);
  });
});

describe('selectVisibleItems', () => {
  it('omits the items of a layer that is off', () => {
    const items = [...createPoliceItems({}), ...createTrafficItems()];
    const layers = { ...ALL_LAYERS, police: false };

    expect(selectVisibleItems(items, { layers, hiddenTypes: [] })).toEqual([items[1]]);
  });

  it('omits the items of a hidden type', () => {
    const items = createPoliceItems({ type: 'Stöld' }, { type: 'Brand' });

    expect(
      selectVisibleItems(items, { layers: ALL_LAYERS, hiddenTypes: ['police.theft'] }),
    ).toEqual([items[1]]);
  });

  it('omits long-term incidents by default', () => {
    const items = createTrafficItems({ isLongTerm: true });

    expect(
      selectVisibleItems(items, { layers: ALL_LAYERS, hiddenTypes: DEFAULT_HIDDEN_TYPES }),
    ).toEqual([]);
  });
});

describe('countItemsByType', () => {
  it('counts the provider types of one category together', () => {
    const items = createPoliceItems({ type: 'Stöld' }, { type: 'Inbrott' }, { type: 'Brand' });

    expect(countItemsByType(items)).toEqual({ 'police.theft': 2, 'police.fire': 1 });
  });
});

describe('sortItemsNewestFirst', () => {
  it('sorts by descending start time', () => {
    const items = createPoliceItems({ occurredAt: getHoursAgo(2) }, { occurredAt: getHoursAgo(1) });

    expect(sortItemsNewestFirst(items)).toEqual([items[1], items[0]]);
  });
});

describe('sortItemsNearestFirst', () => {
  it('sorts by distance, then by descending start time', () => {
    const items = createPoliceItems(
      { lat: 60, occurredAt: getHoursAgo(1) },
      { lat: 58, occurredAt: getHoursAgo(3) },
      { lat: 58, occurredAt: getHoursAgo(2) },
    );

    const sortedItems = sortItemsNearestFirst(items, { lat: 57, lon: 12 });

    expect(sortedItems.map(({ record }) => record.id)).toEqual([2, 1, 0]);
  });

  it.each([
    ['an article', { articles: [buildLocatedArticle({ lat: 57, lon: 12 })] }],
    [
      'a county-wide event',
      { policeEvents: [buildPoliceEvent({ lat: 57, lon: 12, locationPrecision: 'county' })] },
    ],
  ])('sorts %s at the point between a local and a distant incident', (_description, records) => {
    const incidents = [57.1, 58].map((lat) => buildTrafficIncident({ id: `${lat}`, lat, lon: 12 }));
    const items = createMapItems({ ...records, incidents });

    const sortedItems = sortItemsNearestFirst(items, { lat: 57, lon: 12 });

    expect(sortedItems.map(({ lat }) => lat)).toEqual([57.1, 57, 58]);
  });
});

describe('getLastWindowChangeMs', () => {
  it('is constant while no item enters or leaves the window', () => {
    const items = createPoliceItems({ occurredAt: getHoursAgo(2) });

    expect(getLastWindowChangeMs(items, 6, NOW_MS + HOUR_MS)).toBe(
      getLastWindowChangeMs(items, 6, NOW_MS),
    );
  });

  it('selects the same items as nowMs', () => {
    const itemArbitrary = fc
      .tuple(fc.constantFrom('police', 'traffic'), fc.integer({ min: -3, max: 12 }), fc.nat(6))
      .map(([layer, ageH, durationH]) => ({
        layer,
        startMs: NOW_MS - ageH * HOUR_MS,
        endMs: NOW_MS - (layer === 'traffic' ? ageH - durationH : ageH) * HOUR_MS,
      }));

    fc.assert(
      fc.property(fc.array(itemArbitrary), (items) => {
        expect(selectItemsInWindow(items, 6, getLastWindowChangeMs(items, 6, NOW_MS))).toEqual(
          selectItemsInWindow(items, 6, NOW_MS),
        );
      }),
    );
  });
});
