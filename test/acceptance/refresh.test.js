import { screen } from '@testing-library/react-native';

import { delay } from '../../src/lib/delay';
import { MINUTE_MS, SECOND_MS } from '../../src/lib/durations';
import { readQuery } from '../fixtures/news';
import { advanceTime, renderApp, settleApp } from '../renderApp';
import { pressButton, pressTab, pullToRefresh } from '../userActions';

const HANGING_MODES = { police: 'hang', traffic: 'hang', weather: 'hang', news: 'hang' };
const POSITION_LATENCY_MS = 5 * SECOND_MS;

const renderWithSlowPosition = () =>
  renderApp({
    replaceServices: ({ location }) => ({
      location: {
        ...location,
        getLastKnownPoint: async () => null,
        getCurrentPoint: () => delay(POSITION_LATENCY_MS).then(location.getCurrentPoint),
      },
    }),
  });

const advanceMinutes = async (minuteCount) => {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await advanceTime(MINUTE_MS);
  }
};

describe('polling', () => {
  it.each([
    ['police', 5, 'Local'],
    ['traffic', 5, 'Local'],
    ['news', 10, 'Local'],
    ['weather', 30, 'Local'],
    ['warnings', 30, 'Local'],
    ['markets', 5, 'World'],
  ])('requests %s every %i minutes', async (sourceName, intervalMinutes, level) => {
    const app = await renderApp();
    await pressTab(level);

    await advanceMinutes(intervalMinutes - 1);
    expect(app.getRequests(sourceName)).toHaveLength(1);
    await advanceTime(MINUTE_MS + SECOND_MS);

    expect(app.getRequests(sourceName)).toHaveLength(2);
  });

  it('counts the interval from the response, also after a restart', async () => {
    const app = await renderApp();
    await app.restart({ afterMs: 4 * MINUTE_MS });
    expect(app.getRequests('police')).toHaveLength(1);

    await advanceMinutes(1);

    expect(app.getRequests('police')).toHaveLength(2);
  });

  it('stops while another screen is shown', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    const requestCount = app.requests.length;

    await advanceMinutes(35);

    expect(app.requests).toHaveLength(requestCount);
  });

  it('does not repeat a request that cannot succeed', async () => {
    const app = await renderApp({
      devicePlaceName: 'Lund',
      modes: { news: { body: 'The specified phrase is too short.' } },
    });

    await advanceMinutes(35);

    expect(app.getRequests('news')).toHaveLength(1);
  });

  it('repeats a throttled request when its backoff ends', async () => {
    const app = await renderApp({
      modes: { news: 'throttled' },
      config: { requestIntervalScale: 1 },
    });
    await app.setControls({ modes: {} });

    await advanceMinutes(2);

    expect(screen.queryByText(/GDELT is busy/)).toBeNull();
    expect(app.getRequests('news')).toHaveLength(2);
  });
});

describe('the news queue', () => {
  it('serves the visible list before a newer request of a hidden tab', async () => {
    const app = await renderApp({ config: { requestIntervalScale: 1 } });
    await pressTab('World');
    await pressTab('Map');
    await pressTab('Now');

    await advanceTime(6 * SECOND_MS);

    expect(readQuery(app.getRequests('news')[1])).toContain('sourcelang:english');
  });
});

describe('the background', () => {
  it('sends nothing', async () => {
    const app = await renderApp();
    await app.setForeground(false);
    const requestCount = app.requests.length;

    await advanceMinutes(35);

    expect(app.requests).toHaveLength(requestCount);
  });

  it('sends nothing when the network returns', async () => {
    const app = await renderApp({ isConnected: false });
    await app.setForeground(false);

    await app.setControls({ isConnected: true });

    expect(app.requests).toEqual([]);
  });

  it('sends nothing when a position arrives', async () => {
    const app = await renderWithSlowPosition();
    await app.setForeground(false);
    const requestCount = app.requests.length;

    await advanceTime(POSITION_LATENCY_MS);
    await settleApp();

    expect(app.requests).toHaveLength(requestCount);
  });

  it('ends with the requests for a position that arrived during it', async () => {
    const app = await renderWithSlowPosition();
    await app.setForeground(false);
    await advanceTime(POSITION_LATENCY_MS);
    await settleApp();

    await app.setForeground(true);

    expect(screen.getAllByText('updated just now')).toHaveLength(4);
  });

  it('drops a request that waits for its rate limit', async () => {
    const app = await renderApp({ config: { requestIntervalScale: 1 } });
    await pullToRefresh();

    await app.setForeground(false);
    await advanceMinutes(1);

    expect(app.getRequests('police')).toHaveLength(1);
  });

  it('ends with a refresh of the stale sources only', async () => {
    const app = await renderApp();
    await app.setForeground(false);
    await advanceMinutes(6);

    await app.setForeground(true);

    expect([app.getRequests('police').length, app.getRequests('weather').length]).toEqual([2, 1]);
  });
});

describe('the cards', () => {
  it('refresh at a pull, without the sources of other levels', async () => {
    const app = await renderApp();

    await pullToRefresh();

    expect([app.getRequests('weather').length, app.getRequests('markets').length]).toEqual([2, 0]);
  });

  it('update their age each minute', async () => {
    await renderApp();

    await advanceMinutes(4);

    expect(screen.getAllByText(/^updated [34] min ago$/)).toHaveLength(4);
  });

  it('show their cache after a relaunch before any request resolves', async () => {
    const app = await renderApp();

    await app.restart({ afterMs: 40 * MINUTE_MS, modes: HANGING_MODES });

    expect(screen.getAllByText('40 min ago, updating…')).toHaveLength(4);
  });

  it('are not delayed by a source that hangs', async () => {
    await renderApp({ modes: { news: 'hang' } });

    expect(screen.getAllByText('updated just now')).toHaveLength(3);
  });

  it('keep cached articles when GDELT responds with an empty object', async () => {
    const app = await renderApp();
    await app.setControls({ modes: { news: { body: {} } } });

    await pullToRefresh();

    expect(screen.getAllByRole('button', { name: /\.example, / })).toHaveLength(5);
  });
});
