import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/lib/durations';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton, pressTab, pullToRefresh } from '../userActions';

const LATENCY_MS = 5 * SECOND_MS;

const readAllFiles = (app) => JSON.stringify([...app.files]);

it('check 12: Delete all my data returns to onboarding with no saved records', async () => {
  const app = await renderApp({
    seed: {
      homePlaceName: 'Lund',
      weatherPlaceNames: ['Kiruna'],
      trips: [{ fromName: 'Stockholm', toName: 'Uppsala' }],
    },
    latencyMs: LATENCY_MS,
  });
  await advanceTime(MINUTE_MS);
  expect(readAllFiles(app)).toMatch(/Kiruna/);
  expect(readAllFiles(app)).toMatch(/polyline/);
  // These responses arrive after the deletion.
  await pullToRefresh();

  await pressButton('Settings');
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect([...app.files.keys()]).toEqual([]);

  await pressButton('Continue');
  await pressTab('Weather');
  expect(screen.queryByText(/Kiruna/)).toBeNull();
  await pressTab('Trip');
  expect(screen.queryByText(/Uppsala/)).toBeNull();
});
