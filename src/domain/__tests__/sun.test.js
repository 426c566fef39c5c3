import { MINUTE_MS } from '../../lib/durations';
import { toStockholmTime } from '../../lib/stockholmTime';
import { getSunTimes, isDaylight } from '../sun';
import { getWeatherIconName } from '../weatherConditions';

const KIRUNA = { lat: 67.86, lon: 20.23 };
const STOCKHOLM = { lat: 59.33, lon: 18.07 };
const DECEMBER_NOON_MS = Date.parse('2026-12-20T12:00:00+01:00');
const JUNE_MIDNIGHT_MS = Date.parse('2027-06-20T00:00:00+02:00');

it('gives symbol 1 a night icon at noon in Kiruna on 20 December', () => {
  expect(getWeatherIconName(1, isDaylight(KIRUNA, DECEMBER_NOON_MS))).toBe('weather-night');
});

it('gives symbol 1 a day icon at midnight in Kiruna on 20 June', () => {
  expect(getWeatherIconName(1, isDaylight(KIRUNA, JUNE_MIDNIGHT_MS))).toBe('weather-sunny');
});

it('starts daylight within a minute of sunrise', () => {
  const sunriseMs = Date.parse(getSunTimes(STOCKHOLM, DECEMBER_NOON_MS).sunrise);

  expect(isDaylight(STOCKHOLM, sunriseMs - MINUTE_MS)).toBe(false);
  expect(isDaylight(STOCKHOLM, sunriseMs + MINUTE_MS)).toBe(true);
});

it('returns the times of the Stockholm calendar day just after midnight', () => {
  const { sunrise, sunset } = getSunTimes(STOCKHOLM, JUNE_MIDNIGHT_MS + MINUTE_MS);

  expect([sunrise, sunset].map((time) => toStockholmTime(time).format('MM-DD HH'))).toEqual([
    '06-20 03',
    '06-20 22',
  ]);
});

it.each([
  ['polar night', DECEMBER_NOON_MS, { isPolarNight: true, isMidnightSun: false }],
  ['midnight sun', JUNE_MIDNIGHT_MS, { isPolarNight: false, isMidnightSun: true }],
])('reports %s in Kiruna', (_, timeMs, expectedFlags) => {
  expect(getSunTimes(KIRUNA, timeMs)).toEqual({ sunrise: null, sunset: null, ...expectedFlags });
});
