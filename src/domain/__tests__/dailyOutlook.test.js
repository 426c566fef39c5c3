import { buildHourPoint, buildHourPoints } from '../../../test/fixtures/weather';
import { getDailyOutlook } from '../dailyOutlook';

const NOW_MS = Date.parse('2027-01-11T07:00:00Z');

const buildHour = (utcHour, overrides) =>
  buildHourPoint({ time: `${utcHour}:00:00.000Z`, ...overrides });

it('counts 6 mm in a 6 h interval as 6 mm in the total of its day', () => {
  const hours = [
    buildHour('2027-01-15T06', { intervalHours: 6 }),
    buildHour('2027-01-15T12', { intervalHours: 6, precipMm: 6, precipMmH: 1 }),
  ];

  expect(getDailyOutlook(hours, NOW_MS)[0].precipMm).toBe(6);
});

it('counts an interval that ends at 01:00 towards the previous day', () => {
  const hours = [
    buildHour('2027-01-15T12', { intervalHours: 6 }),
    buildHour('2027-01-15T18', { intervalHours: 6 }),
    buildHour('2027-01-16T00', { intervalHours: 6, precipMm: 6 }),
    buildHour('2027-01-16T06', { intervalHours: 6 }),
  ];

  expect(getDailyOutlook(hours, NOW_MS).map(({ precipMm }) => precipMm)).toEqual([6, 0]);
});

it('divides days at midnight in Stockholm, also in summer time', () => {
  const hours = buildHourPoints(
    '2027-07-02T20:00:00Z',
    [14, 13, 12, 11].map((tempC) => ({ tempC })),
  );

  expect(getDailyOutlook(hours, Date.parse('2027-07-01T10:00:00Z'))).toMatchObject([
    { noonTime: '2027-07-02T10:00:00.000Z', minTempC: 13, maxTempC: 14 },
    { noonTime: '2027-07-03T10:00:00.000Z', minTempC: 11, maxTempC: 12 },
  ]);
});

it('includes all 25 hours of the day on which summer time ends', () => {
  const hours = buildHourPoints('2027-10-30T23:00:00Z', Array(30).fill({ precipMm: 1 }));

  expect(getDailyOutlook(hours, Date.parse('2027-10-29T10:00:00Z'))[0].precipMm).toBe(25);
});

it('excludes the past hours of a cached forecast from today', () => {
  const hours = [buildHour('2027-01-11T02', { tempC: -9 }), buildHour('2027-01-11T07')];

  expect(getDailyOutlook(hours, NOW_MS)).toMatchObject([{ isToday: true, minTempC: 5 }]);
});

it('keeps today when the series starts at midnight', () => {
  const hours = buildHourPoints('2027-01-11T23:00:00Z', [{}, {}]);

  expect(getDailyOutlook(hours, Date.parse('2027-01-11T22:40:00Z'))[0].isToday).toBe(true);
});

it('omits a day that has only one entry', () => {
  expect(getDailyOutlook([buildHour('2027-01-20T00')], NOW_MS)).toEqual([]);
});

it('returns at most 10 days', () => {
  const hours = buildHourPoints(NOW_MS, Array(12 * 24).fill({}));

  expect(getDailyOutlook(hours, NOW_MS)).toHaveLength(10);
});

it.each([
  ['noon on a nearly dry day', 0.2, 1],
  ['the wettest interval on a wet day', 2, 26],
])('uses the symbol of %s', (_, precipMm, expectedSymbol) => {
  const hours = [
    buildHour('2027-01-12T05', { symbol: 25, precipMm: 0.1 }),
    buildHour('2027-01-12T11', { symbol: 1 }),
    buildHour('2027-01-12T18', { symbol: 26, precipMm }),
  ];

  expect(getDailyOutlook(hours, NOW_MS)[0].symbol).toBe(expectedSymbol);
});
