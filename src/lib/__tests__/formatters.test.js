import { createLocalization } from '../i18n';
import { toStockholmTime } from '../stockholmTime';

const english = createLocalization('en').formatters;
const swedish = createLocalization('sv').formatters;
const NOW_MS = Date.parse('2027-01-11T08:42:00Z');

describe('numbers', () => {
  it.each([
    [-2.2, '−2°'],
    [-0.4, '0°'],
    [19.5, '20°'],
    [null, '–'],
  ])('formats the temperature %p as %s', (tempC, expected) => {
    expect(english.formatTemperature(tempC)).toBe(expected);
  });

  it('uses a decimal comma and a space between thousands in Swedish', () => {
    expect(swedish.formatNumber(2914.6, { fractionDigits: 2, isPadded: true })).toBe(
      '2\u00a0914,60',
    );
  });

  it.each([
    [2140, '2.1 km'],
    [397_400, '397 km'],
  ])('formats %i m as %s', (distanceM, expected) => {
    expect(english.formatDistance(distanceM)).toBe(expected);
  });

  it('omits a missing wind direction', () => {
    expect(english.formatWind({ windMs: 6.2, windDirDeg: null })).toBe('6 m/s');
  });
});

describe('times', () => {
  it.each([
    ['2027-01-11T08:42:30Z', 'just now'],
    ['2027-01-11T08:30:00Z', '12 min ago'],
    ['2027-01-10T08:43:00Z', '23 h ago'],
    ['2027-01-10T08:42:00Z', '10 Jan 09:42'],
    ['2026-12-31T08:42:00Z', '31 Dec 09:42'],
    ['2026-03-02T08:42:00Z', '2 Mar 2026 09:42'],
    ['2027-01-11T10:00:00Z', '11 Jan 11:00'],
  ])('formats %s relative to the clock as "%s"', (time, expected) => {
    expect(english.formatRelativeTime(time, NOW_MS)).toBe(expected);
  });

  it('starts a day at midnight in Stockholm', () => {
    expect(english.formatDateTime('2027-01-10T23:30:00Z', NOW_MS)).toBe('Today 00:30');
  });

  it('names months in Swedish', () => {
    expect(swedish.formatDate('2027-05-03T10:00:00Z', NOW_MS)).toBe('3 maj');
  });

  it.each([
    [20, '1 min'],
    [3590, '1 h'],
    [6900, '1 h 55 min'],
  ])('formats %i s as %s', (durationS, expected) => {
    expect(english.formatDuration(durationS)).toBe(expected);
  });
});

describe('daylight saving time', () => {
  it.each([
    ['2027-03-28T00:59:00Z', '01:59'],
    ['2027-03-28T01:00:00Z', '03:00'],
    ['2027-10-31T00:59:00Z', '02:59'],
    ['2027-10-31T01:00:00Z', '02:00'],
  ])('shows %s as %s', (time, expected) => {
    expect(english.formatClockTime(time)).toBe(expected);
  });

  it.each([
    ['2027-03-28T10:00:00Z', '2027-03-29T10:00:00Z'],
    ['2027-10-31T10:00:00Z', '2027-11-01T10:00:00Z'],
  ])('calls the changeover day %s yesterday on the day after', (time, now) => {
    expect(english.formatDay(time, Date.parse(now))).toBe('Yesterday');
  });

  // The 10-year build of moment-timezone silently drops daylight saving time after its last year.
  it('has time zone data for two years ahead', () => {
    const summerTime = Date.UTC(new Date().getFullYear() + 2, 6, 1);

    expect(toStockholmTime(summerTime).utcOffset()).toBe(120);
  });
});
