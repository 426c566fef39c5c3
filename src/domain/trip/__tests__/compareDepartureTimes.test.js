import {
  buildConditions,
  buildForecasts,
  buildRouteAccident,
  buildRouteIncident,
  buildRoutePlan,
  DEPART_AT_MS,
  getRoutePoint,
  getTimeAfterDeparture,
} from '../../../../test/fixtures/trip';
import { buildSquarePolygon, buildWeatherWarning } from '../../../../test/fixtures/weather';
import { HOUR_MS, MINUTE_MS } from '../../../lib/durations';
import { compareDepartureTimes } from '../compareDepartureTimes';

const compareWith = async ({
  getWeather,
  hourCount,
  firstDepartAtMs = DEPART_AT_MS,
  ...records
}) => {
  const plan = await buildRoutePlan();
  const forecasts = buildForecasts(plan, getWeather, hourCount);
  return compareDepartureTimes(
    plan,
    buildConditions(plan, { forecasts, ...records }),
    firstDepartAtMs,
  );
};

const getDelayH = ({ departAtMs }) => (departAtMs - DEPART_AT_MS) / HOUR_MS;

const buildRouteWarning = (overrides) =>
  buildWeatherWarning({ geometries: [buildSquarePolygon(getRoutePoint(50), 0.05)], ...overrides });

const getSnowUntilHour3 = ({ hourIndex }) =>
  hourIndex < 3 && { tempC: -2, precipMmH: 1, precipType: 'snow' };

describe('compareDepartureTimes', () => {
  it('assesses the first departure and the next 11 whole hours', async () => {
    const { assessments } = await compareWith({ firstDepartAtMs: DEPART_AT_MS + 45 * MINUTE_MS });

    expect(assessments.map(getDelayH)).toEqual([0.75, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  it('names the earliest departure with the lowest score', async () => {
    const { best } = await compareWith({ getWeather: getSnowUntilHour3 });

    expect(getDelayH(best)).toBe(3);
  });

  it('assumes that an incident without an end time persists', async () => {
    const { assessments } = await compareWith({ incidents: [buildRouteIncident({ severity: 5 })] });

    expect(assessments.map(({ score }) => score)).toEqual(Array(12).fill(2));
  });

  it('stops scoring a police accident 6 h after it', async () => {
    const { best } = await compareWith({ policeEvents: [buildRouteAccident()] });

    expect(getDelayH(best)).toBe(6);
  });

  it('skips a departure with an advisory that another lacks', async () => {
    const warnings = [
      buildRouteWarning({
        startTime: getTimeAfterDeparture(3.5),
        endTime: getTimeAfterDeparture(6.5),
      }),
    ];

    const { best } = await compareWith({ getWeather: getSnowUntilHour3, warnings });

    expect(getDelayH(best)).toBe(6);
  });

  it('ignores an advisory that every departure has', async () => {
    const { best } = await compareWith({
      getWeather: getSnowUntilHour3,
      warnings: [buildRouteWarning()],
    });

    expect(getDelayH(best)).toBe(3);
  });

  it('names no departure when each has an advisory that another lacks', async () => {
    const warnings = [
      buildRouteWarning({ id: 'early', endTime: getTimeAfterDeparture(5) }),
      buildRouteWarning({ id: 'late', startTime: getTimeAfterDeparture(5) }),
    ];

    expect((await compareWith({ warnings })).best).toBeNull();
  });

  it('names no departure without any forecast', async () => {
    expect((await compareWith({ hourCount: 0 })).best).toBeNull();
  });

  it('names no departure from a forecast in 6 h steps', async () => {
    const comparison = await compareWith({ getWeather: () => ({ intervalHours: 6 }) });

    expect(comparison).toMatchObject({ best: null, noBestCode: 'noForecast' });
  });

  it.each(['failed', 'stale', 'partial'])(
    'names no departure when a source is %s',
    async (status) => {
      const comparison = await compareWith({ sourceStatuses: { warnings: status } });

      expect(comparison).toMatchObject({ best: null, noBestCode: 'sourceFailure' });
    },
  );

  it('names a departure in a build without traffic', async () => {
    const { best } = await compareWith({ sourceStatuses: { traffic: 'notConfigured' } });

    expect(getDelayH(best)).toBe(0);
  });

  it('does not prefer a departure whose score is low because the forecast has ended', async () => {
    const { best } = await compareWith({ getWeather: () => ({ windMs: 20 }), hourCount: 6 });

    expect(getDelayH(best)).toBe(0);
  });
});
