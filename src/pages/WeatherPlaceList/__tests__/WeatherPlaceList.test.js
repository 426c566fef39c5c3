import { screen } from '@testing-library/react-native';

import { buildSmhiForecast, buildSmhiWarning } from '../../../../test/fixtures/weather';
import { pressButton, pressTab } from '../../../../test/userActions';
import { getPageText, renderWeatherTab, swipeToPage } from '../../../../test/weatherActions';

const openList = async (modes = {}) => {
  const app = await renderWeatherTab(['Kiruna', 'Åre'], { modes });
  await pressButton('All places');
  return app;
};

it('shows the conditions, the precipitation total and the warning of a place', async () => {
  await openList({
    weather: {
      body: buildSmhiForecast('2027-01-11T09:00:00Z', {
        symbol_code: 26,
        precipitation_amount_median: 0.5,
      }),
    },
    warnings: { body: [buildSmhiWarning()] },
  });

  expect(
    screen.getByRole('button', {
      name: 'Åre, Jämtland, 5°, Snow, 3 m/s SW, 12 mm in 24 h, Yellow warning',
    }),
  ).toBeOnTheScreen();
});

it('says that a forecast could not be loaded', async () => {
  await openList({ weather: 'error' });

  expect(
    screen.getByRole('button', { name: "Kiruna, Norrbotten, Couldn't load" }),
  ).toBeOnTheScreen();
});

it('jumps to the same card again after a swipe', async () => {
  await openList();
  await pressButton(/^Åre,/);
  await swipeToPage(0);

  await pressButton('All places');
  await pressButton(/^Åre,/);

  expect(getPageText()).toBe('Åre, 3 of 3');
});

it('keeps a new order after a restart', async () => {
  const app = await openList();
  await pressButton('Reorder');

  await pressButton('Move Kiruna down');
  await app.restart();
  await pressTab('Weather');
  await swipeToPage(1);

  expect(getPageText()).toBe('Åre, 2 of 3');
});

it('disables the moves beyond the ends of the list', async () => {
  await openList();

  await pressButton('Reorder');

  expect(screen.getByRole('button', { name: 'Move Kiruna up' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Move Åre down' })).toBeDisabled();
});
