import { buildHourPoints } from '../../../test/fixtures/weather';
import { DAY_MS } from '../../lib/durations';
import { summarizeForecast } from '../forecastSummary';

const NOW_MS = Date.parse('2027-01-11T07:00:00Z');
const [CLOUDY, RAIN, SLEET, SNOW] = [5, 18, 22, 25];

const summarizeSymbols = (symbols, nowMs = NOW_MS) =>
  summarizeForecast(
    buildHourPoints(
      NOW_MS,
      symbols.map((symbol) => ({ symbol })),
    ),
    nowMs,
  );

it('reports the first dry hour during snow', () => {
  expect(summarizeSymbols([SNOW, SNOW, SNOW, CLOUDY])).toEqual({
    key: 'snowUntil',
    time: '2027-01-11T10:00:00.000Z',
  });
});

it('reports the first wet hour during dry weather', () => {
  expect(summarizeSymbols([CLOUDY, CLOUDY, RAIN])).toEqual({
    key: 'rainFrom',
    time: '2027-01-11T09:00:00.000Z',
  });
});

it('does not report an end when snow turns to sleet', () => {
  expect(summarizeSymbols([SNOW, ...Array(12).fill(SLEET)]).key).toBe('snowContinues');
});

it('ignores rain that starts after 12 h', () => {
  expect(summarizeSymbols([...Array(13).fill(CLOUDY), RAIN]).key).toBe('dryContinues');
});

it('does not read a missing symbol as dry', () => {
  expect(summarizeSymbols([SNOW, null, SNOW])).toBeNull();
});

it('returns null when the forecast ends within 12 h without a change', () => {
  expect(summarizeSymbols([CLOUDY, CLOUDY])).toBeNull();
});

it('returns null without a current entry', () => {
  expect(summarizeSymbols([SNOW, CLOUDY], NOW_MS + DAY_MS)).toBeNull();
});
