import {
  buildRouteAccident,
  buildRouteIncident,
  DEPART_AT_MS,
  getTimeAfterDeparture,
} from '../../../../test/fixtures/trip';
import { buildHourPoint } from '../../../../test/fixtures/weather';
import { calculateRisk } from '../calculateRisk';

const calculateRiskOf = (input) =>
  calculateRisk({
    incidents: [],
    policeEvents: [],
    samples: [],
    departAtMs: DEPART_AT_MS,
    ...input,
  });

const buildSample = (hourOverrides) => ({ hour: buildHourPoint(hourOverrides) });

const buildIncidents = (count, overrides) =>
  Array.from({ length: count }, (_, index) => buildRouteIncident({ id: `${index}`, ...overrides }));

describe('the traffic rule', () => {
  it.each([
    [1, 1],
    [3, 1],
    [4, 2],
    [5, 2],
  ])('scores an incident of severity %i as %i', (severity, score) => {
    expect(calculateRiskOf({ incidents: [buildRouteIncident({ severity })] }).score).toBe(score);
  });

  it('gives each incident its own reason', () => {
    const incidents = buildIncidents(2);

    expect(calculateRiskOf({ incidents }).reasons.map(({ incident }) => incident)).toEqual(
      incidents,
    );
  });

  it('rates a route beside 20 long-term roadworks as low', () => {
    const incidents = buildIncidents(20, { severity: 5, isLongTerm: true });

    expect(calculateRiskOf({ incidents })).toEqual({ score: 0, level: 'low', reasons: [] });
  });
});

describe('the police rule', () => {
  it.each([
    ['Trafikolycka', 1],
    ['Trafikolycka, vilt', 1],
    ['Trafikkontroll', 0],
    ['Brand', 0],
  ])('scores the type "%s" as %i', (type, score) => {
    expect(calculateRiskOf({ policeEvents: [buildRouteAccident({ type })] }).score).toBe(score);
  });

  it.each([
    [6, 1],
    [6.01, 0],
  ])('scores an accident %s h before the departure as %i', (hourCount, score) => {
    const policeEvents = [buildRouteAccident({ occurredAt: getTimeAfterDeparture(-hourCount) })];

    expect(calculateRiskOf({ policeEvents }).score).toBe(score);
  });

  it('scores each accident', () => {
    const policeEvents = [1, 2, 3].map((id) => buildRouteAccident({ id }));

    expect(calculateRiskOf({ policeEvents }).score).toBe(3);
  });

  it('does not score an accident that is only in the area', () => {
    expect(
      calculateRiskOf({ policeEvents: [buildRouteAccident({ isInAreaOnly: true })] }).score,
    ).toBe(0);
  });
});

describe('the weather rules', () => {
  it.each([
    [{ tempC: 0, precipMmH: 0.1 }, 2],
    [{ tempC: 0.1, precipMmH: 0.1 }, 0],
    [{ tempC: -20, precipMmH: 0 }, 0],
    [{ tempC: null, precipMmH: 1 }, 0],
    [{ windMs: 15 }, 1],
    [{ windMs: 14.9, gustMs: 25 }, 0],
    [{ precipMmH: 4 }, 1],
    [{ precipMmH: 3.9 }, 0],
    [{ tempC: -1, precipMmH: 4, windMs: 15 }, 4],
  ])('score %j as %i', (hourOverrides, score) => {
    expect(calculateRiskOf({ samples: [buildSample(hourOverrides)] }).score).toBe(score);
  });

  it('do not combine frost at one sample with precipitation at another', () => {
    const samples = [buildSample({ tempC: -5 }), buildSample({ precipMmH: 1 })];

    expect(calculateRiskOf({ samples }).score).toBe(0);
  });

  it('count once per trip and name the worst sample', () => {
    const samples = [16, 22, 18].map((windMs) => buildSample({ windMs }));

    expect(calculateRiskOf({ samples }).reasons).toMatchObject([
      { code: 'strongWind', points: 1, sample: samples[1] },
    ]);
  });
});

describe('the risk level', () => {
  it.each([
    [0, 'low'],
    [1, 'low'],
    [2, 'medium'],
    [4, 'medium'],
    [5, 'high'],
  ])('for a score of %i is %s', (score, level) => {
    expect(calculateRiskOf({ incidents: buildIncidents(score, { severity: 1 }) }).level).toBe(
      level,
    );
  });
});
