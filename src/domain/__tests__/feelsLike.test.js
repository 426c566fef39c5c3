import { buildHourPoint } from '../../../test/fixtures/weather';
import { getFeelsLikeC } from '../feelsLike';

it.each([
  ['wind chill', { tempC: -20, windMs: 30 / 3.6 }, -33],
  ['the heat index', { tempC: 32.2, humidityPct: 70 }, 41],
  ['the air temperature in calm cold', { tempC: -20, windMs: 1 }, -20],
  ['the air temperature in mild wind', { tempC: 15, windMs: 12 }, 15],
  ['the air temperature in dry heat', { tempC: 30, humidityPct: 25 }, 30],
])('returns %s', (_, overrides, expectedC) => {
  expect(Math.round(getFeelsLikeC(buildHourPoint(overrides)))).toBe(expectedC);
});

it.each([{ tempC: null }, { tempC: -5, windMs: null }])('returns null for %j', (overrides) => {
  expect(getFeelsLikeC(buildHourPoint(overrides))).toBeNull();
});
