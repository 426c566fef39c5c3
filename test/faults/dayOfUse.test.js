import { screen } from '@testing-library/react-native';

import App from '../../src/App';
import { MAX_CACHE_SIZE } from '../../src/database/cacheEntries';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/durations';
import { advanceTime, renderApp } from '../renderApp';
import { CALM_MODES } from '../tripActions';
import { pressElement, pullToRefresh } from '../userActions';

const DAY_TIMEOUT_MS = 10 * MINUTE_MS;
const PLACE_NAMES = ['Solna', 'Uppsala', 'Gävle', 'Falun', 'Örebro', 'Västerås'];

const TAB_NAMES = ['Map', 'News', 'Weather', 'Trip', 'Now', 'World', 'National', 'Local'];

let app;
let tabs;
const backgroundRequests = [];
const queryCounts = [];
const timerCounts = [];

const pullRepeatedly = async (pullCount, intervalMs) => {
  for (let pull = 0; pull < pullCount; pull += 1) {
    await pullToRefresh();
    await advanceTime(intervalMs);
  }
};

/** One hour: a new position, every tab, repeated pulls on Now, and five minutes in the background. */
const simulateHour = async (hourIndex) => {
  const endMs = Date.now() + HOUR_MS;
  for (const tab of tabs) {
    await pressElement(tab);
    await advanceTime(20 * SECOND_MS);
  }
  // The first hour alone asks for more than the 60 police requests that an hour allows.
  await pullRepeatedly(hourIndex === 0 ? 70 : 2, 11 * SECOND_MS);
  await pullRepeatedly(2, SECOND_MS);

  await app.setForeground(false);
  const requestCount = app.requests.length;
  await app.setControls({ devicePlaceName: PLACE_NAMES[hourIndex % PLACE_NAMES.length] });
  await advanceTime(5 * MINUTE_MS);
  backgroundRequests.push(...app.requests.slice(requestCount));
  await app.setForeground(true);
  await advanceTime(endMs - Date.now());
};

const getQueryCount = () =>
  screen
    .UNSAFE_getByType(App)
    .find(({ props }) => props.client)
    .props.client.getQueryCache()
    .getAll().length;

const listSendTimesMs = (sourceName) => app.getRequests(sourceName).map(({ sentAtMs }) => sentAtMs);

const getMinIntervalMs = (timesMs) =>
  Math.min(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]));

const getMaxHourlyCount = (timesMs) =>
  Math.max(
    ...timesMs.map(
      (startMs) =>
        timesMs.filter((timeMs) => timeMs >= startMs && timeMs < startMs + HOUR_MS).length,
    ),
  );

beforeAll(async () => {
  app = await renderApp({
    seed: { weatherPlaceNames: ['Kiruna', 'Åre'] },
    config: { requestIntervalScale: 1 },
    modes: { police: CALM_MODES.police, traffic: CALM_MODES.traffic },
  });
  tabs = TAB_NAMES.map((name) => screen.getByRole('tab', { name }));
  for (let hourIndex = 0; hourIndex < 24; hourIndex += 1) {
    await simulateHour(hourIndex);
    queryCounts.push(getQueryCount());
    timerCounts.push(jest.getTimerCount());
  }
}, DAY_TIMEOUT_MS);

describe('a day of use', () => {
  it.each([
    ['police', 10],
    ['news', 6],
  ])('keeps %s requests at least %i s apart', (sourceName, intervalS) => {
    expect(getMinIntervalMs(listSendTimesMs(sourceName))).toBeGreaterThanOrEqual(
      intervalS * SECOND_MS,
    );
  });

  it('stops at 60 police requests an hour', () => {
    expect(getMaxHourlyCount(listSendTimesMs('police'))).toBe(60);
  });

  it('still polls at its end', () => {
    expect(Date.now() - listSendTimesMs('police').at(-1)).toBeLessThanOrEqual(6 * MINUTE_MS);
  });

  it('sends nothing in the background', () => {
    expect(backgroundRequests).toEqual([]);
  });

  it('keeps the cache within its size', () => {
    const cacheSize = [...app.files.values()].reduce((size, { text }) => size + text.length, 0);

    expect(cacheSize).toBeLessThan(MAX_CACHE_SIZE);
  });

  it.each([
    ['queries', queryCounts],
    ['timers', timerCounts],
  ])('holds no more %s in its second half than in its first', (name, counts) => {
    expect(Math.max(...counts.slice(12))).toBeLessThanOrEqual(Math.max(...counts.slice(0, 12)));
  });
});
