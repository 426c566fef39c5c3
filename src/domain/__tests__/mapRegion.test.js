import { getDistanceM } from '../distance';
import {
  getRegionAround,
  getRegionForPoints,
  getRegionRevealingPoint,
  isPointInRegion,
} from '../mapRegion';

const KIRUNA = { lat: 67.86, lon: 20.23 };
const MALMO = { lat: 55.61, lon: 13 };

describe('getRegionAround', () => {
  const region = getRegionAround(KIRUNA, 25_000);

  it('extends radiusM to the north', () => {
    const northEdge = { ...KIRUNA, lat: region.lat + region.latDelta / 2 };

    expect(getDistanceM(KIRUNA, northEdge)).toBeCloseTo(25_000, -1);
  });

  it('extends radiusM to the east', () => {
    const eastEdge = { ...KIRUNA, lon: region.lon + region.lonDelta / 2 };

    expect(getDistanceM(KIRUNA, eastEdge)).toBeCloseTo(25_000, -1);
  });
});

describe('getRegionForPoints', () => {
  it('leaves padding beyond the outermost point', () => {
    const region = getRegionForPoints([KIRUNA, MALMO]);

    expect(isPointInRegion({ lat: KIRUNA.lat + 1, lon: KIRUNA.lon + 1 }, region)).toBe(true);
  });

  it('returns a region of 1 km radius for one point', () => {
    expect(getRegionForPoints([MALMO])).toEqual(getRegionAround(MALMO, 1000));
  });
});

describe('isPointInRegion', () => {
  it.each([
    ['north', { ...MALMO, lat: 56 }],
    ['west', { ...MALMO, lon: 12 }],
  ])('rejects a point %s of the region', (_direction, point) => {
    expect(isPointInRegion(point, getRegionAround(MALMO, 10_000))).toBe(false);
  });
});

describe('getRegionRevealingPoint', () => {
  const region = getRegionAround(MALMO, 10_000);

  it('centres south of the point', () => {
    const { lat, lon } = getRegionRevealingPoint(KIRUNA, region);

    expect(lat).toBeLessThan(KIRUNA.lat);
    expect(lon).toBe(KIRUNA.lon);
  });

  it('keeps the zoom', () => {
    expect(getRegionRevealingPoint(KIRUNA, region).lonDelta).toBe(region.lonDelta);
  });
});
