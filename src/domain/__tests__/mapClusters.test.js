import fc from 'fast-check';

import { getCameraForRegion, getCameraRegion } from '../../../dev/fakes/FakeMapView/camera';
import { createClusterIndex, MAX_MARKER_COUNT } from '../mapClusters';
import { getRegionAround } from '../mapRegion';

const VIEWPORT = { width: 320, height: 520 };
const SWEDEN = { lat: 62, lon: 17, latDelta: 16, lonDelta: 20 };
const UPPSALA = { lat: 59.86, lon: 17.64 };
const KNIVSTA = { lat: 59.73, lon: 17.79 };
const MALMO = { lat: 55.61, lon: 13 };

const buildItems = (points) =>
  points.map((point, index) => ({ id: `item-${index}`, layer: 'traffic', record: {}, ...point }));
const findClusters = (points, region) =>
  createClusterIndex(buildItems(points)).findClusters(region, VIEWPORT.width);
const sumCounts = (clusters) => clusters.reduce((sum, { count }) => sum + count, 0);

describe('findClusters', () => {
  it('merges neighbouring towns at country zoom', () => {
    expect(findClusters([UPPSALA, UPPSALA, KNIVSTA], SWEDEN)).toMatchObject([{ count: 3 }]);
  });

  it('positions a cluster at the mean of its items', () => {
    const [cluster] = findClusters([UPPSALA, UPPSALA, UPPSALA, KNIVSTA], SWEDEN);

    expect(cluster.lat).toBeCloseTo((3 * UPPSALA.lat + KNIVSTA.lat) / 4, 5);
  });

  it('separates neighbouring towns at town zoom', () => {
    expect(findClusters([UPPSALA, KNIVSTA], getRegionAround(UPPSALA, 25_000))).toHaveLength(2);
  });

  it('omits items outside the viewport', () => {
    const clusters = findClusters([UPPSALA, MALMO], getRegionAround(MALMO, 25_000));

    expect(clusters).toMatchObject([{ id: 'item-1' }]);
  });

  it.each([
    ['traffic', 'traffic'],
    ['news', null],
  ])('for a traffic item and a %s item, sets the layer to %s', (otherLayer, expectedLayer) => {
    const [cluster] = findClusters([UPPSALA, { ...KNIVSTA, layer: otherLayer }], SWEDEN);

    expect(cluster.layer).toBe(expectedLayer);
  });

  it('gives a cluster the same id whatever the order of the items', () => {
    const items = buildItems([UPPSALA, KNIVSTA, UPPSALA]).reverse();

    expect(createClusterIndex(items).findClusters(SWEDEN, VIEWPORT.width)[0].id).toBe('item-0');
  });

  it('returns no clusters for no items', () => {
    expect(findClusters([], SWEDEN)).toEqual([]);
  });

  describe('with 900 separate items in a large viewport', () => {
    const points = Array.from({ length: 900 }, (_, index) => ({
      lat: 56 + Math.floor(index / 30) * 0.4,
      lon: 10 + (index % 30) * 0.5,
    }));
    const clusters = createClusterIndex(buildItems(points)).findClusters(SWEDEN, 4000);

    it('returns at most MAX_MARKER_COUNT clusters', () => {
      expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    });

    it('counts every item', () => {
      expect(sumCounts(clusters)).toBe(900);
    });
  });
});

describe('listClusterItems', () => {
  it('returns the items of every position in the cluster', () => {
    const items = buildItems([UPPSALA, UPPSALA, KNIVSTA]);
    const index = createClusterIndex(items);
    const [cluster] = index.findClusters(SWEDEN, VIEWPORT.width);

    expect(new Set(index.listClusterItems(cluster))).toEqual(new Set(items));
  });
});

describe('getExpansionRegion', () => {
  it.each([
    ['share a position', UPPSALA],
    ['are within 2 km of an area position', { ...UPPSALA, lat: UPPSALA.lat + 0.01, layer: 'news' }],
    ['are 10 m apart', { ...UPPSALA, lat: UPPSALA.lat + 0.0001 }],
  ])('returns null for items that %s', (_description, otherPoint) => {
    const index = createClusterIndex(buildItems([UPPSALA, otherPoint]));
    const [cluster] = index.findClusters(SWEDEN, VIEWPORT.width);

    expect(index.getExpansionRegion(cluster)).toBeNull();
  });

  it('returns a region in which the cluster splits and every item stays visible', () => {
    const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const offsets = fc.array(fc.tuple(createNumber(-1, 1), createNumber(-1, 1)), { minLength: 2 });

    fc.assert(
      fc.property(createNumber(55, 69), createNumber(-3, -0.5), offsets, (lat, exponent, pairs) => {
        const points = pairs.map(([latOffset, lonOffset]) => ({
          lat: lat + latOffset * 10 ** exponent,
          lon: 17 + lonOffset * 10 ** exponent,
        }));
        const index = createClusterIndex(buildItems(points));
        const [cluster] = index.findClusters(SWEDEN, VIEWPORT.width);
        const region = index.getExpansionRegion(cluster);
        fc.pre(region !== null);

        const visibleRegion = getCameraRegion(getCameraForRegion(region, VIEWPORT), VIEWPORT);
        const clusters = index.findClusters(visibleRegion, VIEWPORT.width);

        expect(clusters.length).toBeGreaterThan(1);
        expect(sumCounts(clusters)).toBeGreaterThanOrEqual(cluster.count);
      }),
    );
  });
});
