import {
  buildConditions,
  buildForecasts,
  buildRoute,
  buildRouteIncident,
  buildRoutePlan,
  buildTown,
  DEPART_AT_MS,
  getRoutePoint,
  getTimeAfterDeparture,
} from '../../../../test/fixtures/trip';
import { buildSquarePolygon, buildWeatherWarning } from '../../../../test/fixtures/weather';
import { HOUR_MS } from '../../../lib/durations';
import { assessTrip } from '../assessTrip';
import { isAllClear, summarizeRisk } from '../riskSummary';

// The route is 100 km long and takes 2 h, so kilometre 50 is passed 1 h after the departure.
const assessRoute = async ({
  getWeather,
  planOverrides,
  departAtMs = DEPART_AT_MS,
  ...records
} = {}) => {
  const plan = await buildRoutePlan(planOverrides);
  const conditions = buildConditions(plan, {
    forecasts: buildForecasts(plan, getWeather),
    ...records,
  });
  const assessment = assessTrip(plan, conditions, departAtMs);
  return { ...assessment, isAllClear: isAllClear(summarizeRisk(assessment)) };
};

const listAdvisoryCodes = async (input) =>
  (await assessRoute(input)).advisories.map(({ code }) => code);

describe('a calm trip for which every source answered', () => {
  it('is all clear', async () => {
    expect(await assessRoute()).toMatchObject({ level: 'low', isAllClear: true, coverageGaps: [] });
  });
});

describe('passing times', () => {
  it.each([
    ['ends before it is passed', { endTime: getTimeAfterDeparture(0.9) }, 0],
    ['ends after it is passed', { endTime: getTimeAfterDeparture(1.1) }, 1],
    ['starts before it is passed', { startTime: getTimeAfterDeparture(0.9) }, 1],
    ['starts after it is passed', { startTime: getTimeAfterDeparture(1.1) }, 0],
  ])('decide the score of an incident that %s', async (_, period, score) => {
    expect((await assessRoute({ incidents: [buildRouteIncident(period)] })).score).toBe(score);
  });

  it('score an incident that starts while its line is being driven', async () => {
    const lines = [[getRoutePoint(50), getRoutePoint(90)]];
    const incidents = [buildRouteIncident({ lines, startTime: getTimeAfterDeparture(1.5) })];

    expect((await assessRoute({ incidents })).score).toBe(1);
  });

  it('select the nearest forecast hour of each sample', async () => {
    const { samples } = await assessRoute({
      getWeather: ({ hourIndex }) => ({ tempC: hourIndex }),
    });

    expect(samples.map(({ hour }) => hour.tempC)).toEqual([0, 0, 1, 1, 2, 2]);
  });

  it('ignore a storm that reaches the start after the departure', async () => {
    const getWeather = ({ routeKm, hourIndex }) => ({
      windMs: routeKm === 0 && hourIndex > 0 ? 20 : 3,
    });

    expect((await assessRoute({ getWeather })).score).toBe(0);
  });
});

describe('coverage gaps', () => {
  it.each([
    ['traffic', 'failed'],
    ['traffic', 'notConfigured'],
    ['traffic', 'partial'],
    ['police', 'failed'],
    ['police', 'stale'],
    ['weather', 'failed'],
    ['warnings', 'failed'],
  ])('name the %s source when it is %s', async (source, status) => {
    expect(await assessRoute({ sourceStatuses: { [source]: status } })).toMatchObject({
      isAllClear: false,
      coverageGaps: [{ code: 'source', source, status }],
    });
  });

  it('count the samples that are passed after the forecast ends', async () => {
    const { coverageGaps } = await assessRoute({ departAtMs: DEPART_AT_MS + 22 * HOUR_MS });

    expect(coverageGaps).toEqual([{ code: 'noForecast', sampleCount: 2 }]);
  });

  it.each(['tempC', 'windMs', 'precipMmH'])('count a sample without %s', async (field) => {
    const getWeather = ({ routeKm }) => (routeKm === 40 ? { [field]: null } : {});

    expect((await assessRoute({ getWeather })).coverageGaps).toEqual([
      { code: 'noForecast', sampleCount: 1 },
    ]);
  });

  it('include a destination abroad', async () => {
    const to = buildTown('Utby', getRoutePoint(100), { countryCode: 'NO' });

    expect((await assessRoute({ planOverrides: { to } })).coverageGaps).toEqual([
      { code: 'outsideSweden' },
    ]);
  });

  it('include a stretch abroad between two Swedish towns', async () => {
    const nearestPlace = buildTown('Utby', getRoutePoint(50), { countryCode: 'NO' });

    expect((await assessRoute({ planOverrides: { nearestPlace } })).coverageGaps).toEqual([
      { code: 'outsideSweden' },
    ]);
  });

  it.each([
    [25_000, []],
    [26_000, [{ code: 'estimatedRoute', share: 0.26 }]],
  ])('for %i estimated metres of 100 km are %j', async (estimatedM, expectedGaps) => {
    const segments = [
      { startM: 0, endM: estimatedM, kind: 'estimated' },
      { startM: estimatedM, endM: 100_000, kind: 'road' },
    ];
    const route = buildRoute({ distanceM: 100_000, segments });

    expect((await assessRoute({ planOverrides: { route } })).coverageGaps).toEqual(expectedGaps);
  });
});

describe('the road closure advisory', () => {
  const buildClosure = (overrides) =>
    buildRouteIncident({ isLongTerm: true, isRoadClosed: true, ...overrides });

  it('adds no points and ends the all clear', async () => {
    expect(await assessRoute({ incidents: [buildClosure(getRoutePoint(50, 0.99))] })).toMatchObject(
      { score: 0, isAllClear: false, advisories: [{ code: 'roadClosure' }] },
    );
  });

  it.each([
    ['over 1 km from the route', getRoutePoint(50, 1.01)],
    ['on a street without a number', { roadNumber: null }],
    ['that leaves the road open', { isRoadClosed: false }],
    ['that is recent and therefore scores', { isLongTerm: false }],
    ['that ends before it is passed', { endTime: getTimeAfterDeparture(0.5) }],
  ])('is absent for an incident %s', async (_, overrides) => {
    expect(await listAdvisoryCodes({ incidents: [buildClosure(overrides)] })).toEqual([]);
  });
});

describe('the ice advisory', () => {
  // The destination is passed at hour 6, and no other sample has frost or precipitation.
  const buildFrostAfter = (precipitationHourIndex, precipType) => ({
    departAtMs: DEPART_AT_MS + 4 * HOUR_MS,
    getWeather: ({ routeKm, hourIndex }) =>
      routeKm === 100 &&
      { [precipitationHourIndex]: { precipMmH: 1, precipType }, 6: { tempC: 0 } }[hourIndex],
  });

  it('appears for freezing rain', async () => {
    const getWeather = () => ({ tempC: 1, precipMmH: 0.2, precipType: 'freezingRain' });

    expect(await listAdvisoryCodes({ getWeather })).toEqual(['freezingRain']);
  });

  it('appears for frost 3 h after rain', async () => {
    expect(await listAdvisoryCodes(buildFrostAfter(3, 'rain'))).toEqual(['frostAfterRain']);
  });

  it.each([
    ['4 h after rain', 2, 'rain'],
    ['before rain', 7, 'rain'],
    ['after snow', 5, 'snow'],
  ])('is absent for frost %s', async (_, hourIndex, precipType) => {
    expect(await listAdvisoryCodes(buildFrostAfter(hourIndex, precipType))).toEqual([]);
  });
});

describe('the warning advisory', () => {
  const buildRouteWarning = (overrides) =>
    buildWeatherWarning({
      geometries: [buildSquarePolygon(getRoutePoint(50), 0.05)],
      ...overrides,
    });

  it('adds no points and ends the all clear', async () => {
    expect(await assessRoute({ warnings: [buildRouteWarning()] })).toMatchObject({
      score: 0,
      isAllClear: false,
      advisories: [{ code: 'warning' }],
    });
  });

  it('appears for a warning that starts while its area is being crossed', async () => {
    const warnings = [buildRouteWarning({ startTime: getTimeAfterDeparture(1) })];

    expect(await listAdvisoryCodes({ warnings })).toEqual(['warning']);
  });

  it.each([
    ['ends before its area is reached', { endTime: getTimeAfterDeparture(0.5) }],
    ['starts after its area is left', { startTime: getTimeAfterDeparture(1.5) }],
  ])('is absent for a warning that %s', async (_, period) => {
    expect(await listAdvisoryCodes({ warnings: [buildRouteWarning(period)] })).toEqual([]);
  });
});
