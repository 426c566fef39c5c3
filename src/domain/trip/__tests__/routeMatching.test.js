import {
  buildRouteAccident,
  buildRouteIncident,
  buildRoutePlan,
  buildTown,
  getRoutePoint,
} from '../../../../test/fixtures/trip';
import { buildSquarePolygon, buildWeatherWarning } from '../../../../test/fixtures/weather';
import { matchIncidents, matchPoliceEvents, matchWarnings } from '../routeMatching';

describe('matchIncidents', () => {
  it.each([
    [4.99, 1],
    [5.01, 0],
  ])('with an incident %s km from the route finds %i', async (eastKm, matchCount) => {
    const incidents = [buildRouteIncident(getRoutePoint(50, eastKm))];

    expect(matchIncidents(incidents, await buildRoutePlan())).toHaveLength(matchCount);
  });

  it('sorts the incidents in route order', async () => {
    const incidents = [80, 10, 45].map((routeKm) => buildRouteIncident(getRoutePoint(routeKm, 2)));

    const matches = matchIncidents(incidents, await buildRoutePlan());

    expect(matches.map(({ routeDistanceM }) => routeDistanceM)).toEqual([10_000, 45_000, 80_000]);
  });

  it('finds a line that crosses the route between two distant vertices', async () => {
    const line = [getRoutePoint(30, -20), getRoutePoint(30, 20)];
    const incidents = [buildRouteIncident({ ...line[0], lines: [line] })];

    expect(matchIncidents(incidents, await buildRoutePlan())).toMatchObject([
      { routeDistanceM: 30_000 },
    ]);
  });

  it('ignores a parallel line 6 km away', async () => {
    const line = [getRoutePoint(30, 6), getRoutePoint(60, 6)];
    const incidents = [buildRouteIncident({ ...line[0], lines: [line] })];

    expect(matchIncidents(incidents, await buildRoutePlan())).toEqual([]);
  });

  it('gives the interval of the route that a line covers', async () => {
    const incidents = [buildRouteIncident({ lines: [[getRoutePoint(60), getRoutePoint(30)]] })];

    const [{ routeInterval }] = matchIncidents(incidents, await buildRoutePlan());

    expect(routeInterval).toEqual({ startM: 30_000, endM: 60_000 });
  });
});

describe('matchPoliceEvents', () => {
  const distantEvent = buildRouteAccident({ ...getRoutePoint(50, 20), locationName: 'Storby' });

  it('finds an event whose municipal seat is within 5 km', async () => {
    const events = [buildRouteAccident(getRoutePoint(50, 4.9))];

    expect(matchPoliceEvents(events, await buildRoutePlan())).toMatchObject([
      { routeDistanceM: 50_000, isInAreaOnly: false },
    ]);
  });

  it('ignores a county-level event on the route', async () => {
    const events = [buildRouteAccident({ locationPrecision: 'county' })];

    expect(matchPoliceEvents(events, await buildRoutePlan())).toEqual([]);
  });

  it('ignores an event in a municipality that the route does not cross', async () => {
    expect(matchPoliceEvents([distantEvent], await buildRoutePlan())).toEqual([]);
  });

  it('lists an event as in the area when the route passes a village of its municipality', async () => {
    const places = [buildTown('Lillby', getRoutePoint(42, 1), { municipality: 'Storby' })];

    expect(matchPoliceEvents([distantEvent], await buildRoutePlan({ places }))).toMatchObject([
      { routeDistanceM: 42_000, isInAreaOnly: true },
    ]);
  });

  it('lists an event as in the area when its seat is the nearest place to the route', async () => {
    const plan = await buildRoutePlan({ nearestPlace: buildTown('Storby', distantEvent) });

    expect(matchPoliceEvents([distantEvent], plan)).toMatchObject([{ isInAreaOnly: true }]);
  });
});

describe('matchWarnings', () => {
  const buildWarningAround = (...centres) =>
    buildWeatherWarning({ geometries: centres.map((centre) => buildSquarePolygon(centre, 0.02)) });

  it('gives each interval of the route inside the area', async () => {
    const warnings = [buildWarningAround(getRoutePoint(10), getRoutePoint(70))];

    const [{ routeIntervals }] = matchWarnings(warnings, await buildRoutePlan());

    expect(routeIntervals).toEqual([
      { startM: 8000, endM: 12_000 },
      { startM: 68_000, endM: 72_000 },
    ]);
  });

  it('sorts the worst warning first', async () => {
    const yellowWarning = buildWarningAround(getRoutePoint(10));
    const warnings = [yellowWarning, { ...yellowWarning, level: 'red' }];

    const matchedWarnings = matchWarnings(warnings, await buildRoutePlan());

    expect(matchedWarnings.map(({ level }) => level)).toEqual(['red', 'yellow']);
  });

  it('ignores an area beside the route', async () => {
    const warnings = [buildWarningAround(getRoutePoint(10, 3))];

    expect(matchWarnings(warnings, await buildRoutePlan())).toEqual([]);
  });
});
