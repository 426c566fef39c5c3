import fc from 'fast-check';

import {
  buildConditions,
  buildForecasts,
  buildRoute,
  buildRouteAccident,
  buildRouteIncident,
  buildRoutePlan,
  DEPART_AT_MS,
  getRoutePoint,
  getTimeAfterDeparture,
} from '../../../../test/fixtures/trip';
import { getDistanceM, getDistanceToLineM, roundPoint } from '../../distance';
import { assessTrip } from '../assessTrip';
import { compareDepartureTimes } from '../compareDepartureTimes';
import { getCorridorCircles } from '../corridorCircles';
import { isAllClear, summarizeRisk } from '../riskSummary';
import { createRouteIndex } from '../routeIndex';
import { decodePolyline, sampleRoute } from '../routeSampling';

const OPTIONS = { seed: 20_270_111, numRuns: 100 };

const createNumberArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const routeArbitrary = fc
  .tuple(
    createNumberArbitrary(-400, 1200),
    fc.array(fc.tuple(createNumberArbitrary(-80, 80), createNumberArbitrary(-80, 80)), {
      minLength: 2,
      maxLength: 12,
    }),
  )
  .map(([northKm, offsets]) =>
    buildRoute({
      points: offsets.map(([routeKm, eastKm]) => getRoutePoint(northKm + routeKm, eastKm)),
    }),
  )
  .filter(({ distanceM }) => distanceM > 500);
const intervalArbitrary = fc.constantFrom(1000, 20_000);

/** Generates the 1 km samples of a route and a point up to about 10 km from one of them. */
const nearbyPointArbitrary = fc
  .tuple(routeArbitrary, fc.nat(), createNumberArbitrary(-7, 7), createNumberArbitrary(-15, 15))
  .map(([route, sampleIndex, latHundredths, lonHundredths]) => {
    const samples = sampleRoute(route, 1000);
    const { lat, lon } = samples[sampleIndex % samples.length];
    const point = { lat: lat + latHundredths / 100, lon: lon + lonHundredths / 100 };
    const offsetM = Math.min(...samples.map((sample) => getDistanceM(point, sample)));
    return { samples, point, offsetM };
  });

const incidentArbitrary = fc
  .record({
    id: fc.uuid(),
    severity: fc.integer({ min: 1, max: 5 }),
    isLongTerm: fc.boolean(),
    isRoadClosed: fc.boolean(),
    endTime: fc.option(createNumberArbitrary(0, 12).map(getTimeAfterDeparture)),
    point: fc.tuple(createNumberArbitrary(0, 100), createNumberArbitrary(-8, 8)),
  })
  .map(({ point, ...overrides }) =>
    buildRouteIncident({ ...getRoutePoint(...point), ...overrides }),
  );

const hourArbitrary = fc.record({
  tempC: fc.option(createNumberArbitrary(-5, 15), { freq: 30 }),
  windMs: createNumberArbitrary(0, 17),
  precipMmH: fc.oneof(fc.constant(0), createNumberArbitrary(0, 5)),
  precipType: fc.constantFrom('rain', 'snow'),
});

const recordsArbitrary = fc.record({
  incidents: fc.array(incidentArbitrary, { maxLength: 6 }),
  policeEvents: fc.array(
    createNumberArbitrary(-12, 0).map((hourCount) =>
      buildRouteAccident({ occurredAt: getTimeAfterDeparture(hourCount) }),
    ),
    { maxLength: 3 },
  ),
  hours: fc.array(hourArbitrary, { minLength: 16, maxLength: 16 }),
});

describe('route samples', () => {
  it('start and end at the endpoints', () => {
    fc.assert(
      fc.property(routeArbitrary, intervalArbitrary, (route, intervalM) => {
        const line = decodePolyline(route.polyline);
        const samples = sampleRoute(route, intervalM);

        expect([samples[0], samples.at(-1)]).toEqual([
          { ...line[0], routeDistanceM: 0 },
          { ...line.at(-1), routeDistanceM: route.distanceM },
        ]);
      }),
      OPTIONS,
    );
  });

  it('lie on the polyline', () => {
    fc.assert(
      fc.property(routeArbitrary, (route) => {
        const line = decodePolyline(route.polyline);
        const offsetsM = sampleRoute(route, 20_000).map((sample) =>
          getDistanceToLineM(sample, line),
        );

        expect(Math.max(...offsetsM)).toBeLessThan(1);
      }),
      OPTIONS,
    );
  });

  it('are at most one interval apart', () => {
    fc.assert(
      fc.property(routeArbitrary, intervalArbitrary, (route, intervalM) => {
        const samples = sampleRoute(route, intervalM);
        const gapsM = samples.slice(1).map((sample, index) => getDistanceM(samples[index], sample));

        // Interpolating in degrees stretches a long diagonal segment by up to 2%.
        expect(Math.max(...gapsM)).toBeLessThan(intervalM * 1.02);
      }),
      OPTIONS,
    );
  });
});

describe('the route index', () => {
  it('agrees with a scan of all samples', () => {
    fc.assert(
      fc.property(nearbyPointArbitrary, ({ samples, point, offsetM }) => {
        expect(createRouteIndex(samples).locatePoint(point)?.offsetM).toBe(
          offsetM <= 5000 ? offsetM : undefined,
        );
      }),
      OPTIONS,
    );
  });
});

describe('the corridor circles', () => {
  it('cover every point within 5 km of the route', () => {
    fc.assert(
      fc.property(nearbyPointArbitrary, ({ samples, point, offsetM }) => {
        fc.pre(offsetM <= 5000);

        expect(
          getCorridorCircles(samples).some(
            (circle) => getDistanceM(circle, point) <= circle.radiusM,
          ),
        ).toBe(true);
      }),
      OPTIONS,
    );
  });

  it('have rounded centres', () => {
    fc.assert(
      fc.property(routeArbitrary, (route) => {
        const circles = getCorridorCircles(sampleRoute(route, 1000));

        expect(circles).toMatchObject(circles.map(roundPoint));
      }),
      OPTIONS,
    );
  });
});

describe('the risk', () => {
  let plan;
  beforeAll(async () => {
    plan = await buildRoutePlan();
  });

  const buildConditionsOf = ({ hours, ...records }) =>
    buildConditions(plan, {
      forecasts: buildForecasts(plan, ({ hourIndex }) => hours[hourIndex], hours.length),
      ...records,
    });
  const assessRecords = (records) => assessTrip(plan, buildConditionsOf(records), DEPART_AT_MS);

  it('never falls when an incident is added', () => {
    fc.assert(
      fc.property(recordsArbitrary, incidentArbitrary, (records, incident) => {
        const { score } = assessRecords({
          ...records,
          incidents: [...records.incidents, incident],
        });

        expect(score).toBeGreaterThanOrEqual(assessRecords(records).score);
      }),
      OPTIONS,
    );
  });

  it('is a lower bound and never all clear without the data of one source', () => {
    const EMPTY_RECORDS = {
      traffic: { incidents: [] },
      police: { policeEvents: [] },
      weather: { forecasts: [] },
    };
    fc.assert(
      fc.property(
        recordsArbitrary,
        fc.constantFrom(...Object.keys(EMPTY_RECORDS)),
        (records, source) => {
          const assessment = assessRecords({
            ...records,
            ...EMPTY_RECORDS[source],
            sourceStatuses: { [source]: 'failed' },
          });

          expect(assessment.score).toBeLessThanOrEqual(assessRecords(records).score);
          expect(isAllClear(summarizeRisk(assessment))).toBe(false);
        },
      ),
      OPTIONS,
    );
  });

  it('of the best departure has no advisory that another departure lacks', () => {
    const listKeys = ({ advisories }) => advisories.map(({ key }) => key);
    fc.assert(
      fc.property(recordsArbitrary, (records) => {
        const { assessments, best } = compareDepartureTimes(
          plan,
          buildConditionsOf(records),
          DEPART_AT_MS,
        );
        fc.pre(best !== null);

        assessments.forEach((assessment) => {
          expect(listKeys(assessment)).toEqual(expect.arrayContaining(listKeys(best)));
        });
      }),
      OPTIONS,
    );
  });
});
