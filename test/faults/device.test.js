import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../src/lib/durations';
import { advanceTime, renderApp, TEST_TIME } from '../renderApp';

const queryChip = (text) => screen.queryByRole('button', { name: `${text}, change place` });

const reopenWith = async (app, controls) => {
  await app.setForeground(false);
  await app.setControls(controls);
  await app.setForeground(true);
};

describe('connectivity', () => {
  it('shows no banner while it is unknown', async () => {
    await renderApp({ isConnected: null });

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('has a banner wording for an empty cache', async () => {
    await renderApp({ isConnected: false });

    expect(screen.getByText('Offline – connect to get the latest')).toBeOnTheScreen();
  });

  it('shows the oldest time on the screen in the banner', async () => {
    const app = await renderApp();
    await advanceTime(11 * MINUTE_MS);

    await app.setControls({ isConnected: false });

    expect(screen.getByText('Offline – showing data from 09:42')).toBeOnTheScreen();
  });

  it('adds the date to the banner when the data is from another day', async () => {
    const app = await renderApp();

    await app.restart({ afterMs: DAY_MS, isConnected: false });

    expect(screen.getByText('Offline – showing data from 11 Jan 09:42')).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    const app = await renderApp({ isConnected: false });

    await advanceTime(31 * MINUTE_MS);

    expect(app.requests).toEqual([]);
  });

  it('loads the cards when it returns', async () => {
    const app = await renderApp({ isConnected: false });

    await app.setControls({ isConnected: true });

    expect(screen.getAllByText('updated just now')).toHaveLength(4);
  });

  it('causes no extra request when it flaps', async () => {
    const app = await renderApp();
    const requestCount = app.requests.length;

    for (let change = 1; change <= 20; change += 1) {
      await app.setControls({ isConnected: change % 2 === 0 });
    }

    expect(app.requests).toHaveLength(requestCount);
  });
});

describe('the position', () => {
  it('is updated on return to the foreground', async () => {
    const app = await renderApp();

    await reopenWith(app, { devicePlaceName: 'Solna' });

    expect(queryChip('Solna')).toBeOnTheScreen();
  });

  it('is replaced by the home place when the permission is revoked', async () => {
    const app = await renderApp({ seed: { homePlaceName: 'Lund' } });

    await reopenWith(app, { locationMode: 'denied' });

    expect(queryChip('Lund')).toBeOnTheScreen();
  });

  it('is replaced by a prompt when the permission is revoked and there is no home place', async () => {
    const app = await renderApp();

    await reopenWith(app, { locationMode: 'denied' });

    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
  });

  it('does not delay the home place while it is slow', async () => {
    await renderApp({ seed: { homePlaceName: 'Lund' }, locationMode: 'timeout' });

    expect(queryChip('Lund')).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  it.each([
    ['2027-03-28T00:50:00Z', '01:50'],
    ['2027-10-31T00:50:00Z', '02:50'],
  ])('keeps ages and times across the daylight-saving change after %s', async (time, clockTime) => {
    const app = await renderApp({ time });

    await app.restart({ afterMs: 20 * MINUTE_MS, isConnected: false });

    expect(screen.getAllByText('updated 20 min ago')).toHaveLength(4);
    expect(screen.getByText(`Offline – showing data from ${clockTime}`)).toBeOnTheScreen();
  });

  it('does not keep cached data fresh when it is set back', async () => {
    const app = await renderApp();
    jest.setSystemTime(Date.parse(TEST_TIME) - DAY_MS);

    await app.restart();

    expect(app.getRequests('police')).toHaveLength(2);
  });
});
