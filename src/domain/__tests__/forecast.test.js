import { buildHourPoint, buildHourPoints } from '../../../test/fixtures/weather';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/durations';
import {
  findCurrentHour,
  findNearestHour,
  getPrecipitationTotalMm,
  getTemperatureRange,
  selectNextHours,
} from '../forecast';

const START_MS = Date.parse('2027-01-11T06:00:00Z');
const HOURS = buildHourPoints(START_MS, Array(30).fill({}));

describe('findNearestHour', () => {
  it('returns the nearest entry 4 days ahead, where steps are 6 h', () => {
    const hours = [0, 96, 102].map((offsetHours) =>
      buildHourPoint({ time: new Date(START_MS + offsetHours * HOUR_MS).toISOString() }),
    );

    expect(findNearestHour(hours, START_MS + 4 * DAY_MS + 3.5 * HOUR_MS)).toBe(hours[2]);
  });

  it('returns the first entry when the series starts an hour later', () => {
    expect(findNearestHour(HOURS, START_MS - HOUR_MS)).toBe(HOURS[0]);
  });

  it.each([
    ['after the last entry', HOURS, START_MS + 30 * HOUR_MS],
    ['long before the first entry', HOURS, START_MS - 4 * HOUR_MS],
    ['without entries', [], START_MS],
  ])('returns null %s', (_, hours, timeMs) => {
    expect(findNearestHour(hours, timeMs)).toBeNull();
  });
});

describe('findCurrentHour', () => {
  it.each([
    [29, 0],
    [31, 1],
    [5 * 60 + 10, 5],
  ])('%i min after the first entry returns entry %i', (offsetMinutes, expectedIndex) => {
    expect(findCurrentHour(HOURS, START_MS + offsetMinutes * MINUTE_MS)).toBe(HOURS[expectedIndex]);
  });

  it('accepts an entry that is exactly 3 h old', () => {
    expect(findCurrentHour([HOURS[0]], START_MS + 3 * HOUR_MS)).toBe(HOURS[0]);
  });

  it('returns null when no entry is within 3 h', () => {
    expect(findCurrentHour([HOURS[0]], START_MS + 3 * HOUR_MS + 1)).toBeNull();
  });
});

describe('selectNextHours', () => {
  it('skips no entry when the series starts 46 min after the clock', () => {
    expect(selectNextHours(HOURS, START_MS - 46 * MINUTE_MS, 24)).toEqual(HOURS.slice(0, 25));
  });

  it('starts at the current entry of a cached forecast', () => {
    expect(selectNextHours(HOURS, START_MS + 2 * HOUR_MS + MINUTE_MS, 24)[0]).toBe(HOURS[2]);
  });

  it('returns no entries of an expired forecast', () => {
    expect(selectNextHours(HOURS, START_MS + 2 * DAY_MS, 24)).toEqual([]);
  });
});

describe('getTemperatureRange', () => {
  it('ignores missing temperatures', () => {
    expect(getTemperatureRange([4, null, 9])).toEqual({ minTempC: 4, maxTempC: 9 });
  });

  it('returns null when every temperature is missing', () => {
    expect(getTemperatureRange([null])).toBeNull();
  });
});

describe('getPrecipitationTotalMm', () => {
  it.each([
    ['starts with the current entry, as the hourly strip does', [1, 2, 9], 3],
    ['returns null when an amount is missing', [1, null, 1], null],
    ['returns null when the forecast ends early', [1], null],
  ])('%s', (_, amountsMm, expectedMm) => {
    const hours = buildHourPoints(
      START_MS,
      amountsMm.map((precipMm) => ({ precipMm })),
    );

    expect(getPrecipitationTotalMm(hours, START_MS, 2)).toBe(expectedMm);
  });
});
