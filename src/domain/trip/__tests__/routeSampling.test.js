import { buildRoute, DEPART_AT_MS, getRoutePoint } from '../../../../test/fixtures/trip';
import { HOUR_MS } from '../../../lib/durations';
import { getDistanceM } from '../../distance';
import { getPassingTimeMs, sampleRoute, splitPolyline } from '../routeSampling';

const listSampleKilometres = (distanceM) =>
  sampleRoute(buildRoute({ distanceM }), 20_000).map(({ routeDistanceM }) => routeDistanceM / 1000);

describe('sampleRoute', () => {
  it('samples every interval and the end', () => {
    expect(listSampleKilometres(73_000)).toEqual([0, 20, 40, 60, 73]);
  });

  it('samples the start and the end of a route shorter than the interval', () => {
    expect(listSampleKilometres(600)).toEqual([0, 0.6]);
  });

  it('samples the end once when the distance is a multiple of the interval', () => {
    expect(listSampleKilometres(40_000)).toEqual([0, 20, 40]);
  });

  it('scales the geometry to the distance of the route', () => {
    const samples = sampleRoute(buildRoute({ distanceM: 120_000 }), 20_000);

    expect(getDistanceM(samples[3], getRoutePoint(50))).toBeLessThan(2);
  });

  it('follows a bend', () => {
    const points = [getRoutePoint(0), getRoutePoint(10), getRoutePoint(10, 30)];

    const samples = sampleRoute(buildRoute({ points }), 20_000);

    expect(getDistanceM(samples[1], getRoutePoint(10, 10))).toBeLessThan(2);
  });
});

describe('splitPolyline', () => {
  it('gives each segment its points, and the shared point to both', () => {
    const points = [0, 10, 25, 100].map((routeKm) => getRoutePoint(routeKm));
    const segments = [
      { startM: 0, endM: 30_000, kind: 'road' },
      { startM: 30_000, endM: 120_000, kind: 'ferry' },
    ];

    const [road, ferry] = splitPolyline(buildRoute({ points, distanceM: 120_000, segments }));

    expect([road.points.length, ferry.points.length]).toEqual([3, 2]);
  });
});

describe('getPassingTimeMs', () => {
  it('is proportional to the distance', () => {
    const route = { distanceM: 100_000, durationS: 7200 };

    expect(getPassingTimeMs(route, DEPART_AT_MS, 25_000)).toBe(DEPART_AT_MS + HOUR_MS / 2);
  });
});
