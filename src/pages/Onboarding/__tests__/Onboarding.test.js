import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../test/renderApp';
import { pressButton, selectPlace } from '../../../../test/userActions';
import { POSITION_TIMEOUT_MS } from '../../../store/location';

it('sends no request before onboarding ends', async () => {
  const app = await renderApp({ seed: null });

  expect(app.requests).toEqual([]);
});

it('opens Now at the device position when location is allowed', async () => {
  await renderApp({ seed: null, locationMode: 'undetermined', devicePlaceName: 'Solna' });

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Solna, change place' })).toBeOnTheScreen();
});

it('lets the user choose a home place when location is denied while offline', async () => {
  await renderApp({ seed: null, locationMode: 'denied', isConnected: false });

  await pressButton('Continue');
  await selectPlace('Umeå');

  expect(screen.getByRole('button', { name: 'Umeå, change place' })).toBeOnTheScreen();
});

it('asks for a home place when the position request times out', async () => {
  await renderApp({ seed: null, locationMode: 'timeout' });

  await pressButton('Continue');
  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByText(/^Your position couldn't be found/)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const app = await renderApp({ seed: null });
  await pressButton('Continue');

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});
