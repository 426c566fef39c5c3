import { screen } from '@testing-library/react-native';

import { buildSmhiForecast, buildSmhiWarning } from '../fixtures/weather';
import { pressButton, pressTab, selectPlace } from '../userActions';
import {
  getPageText,
  longPressCard,
  renderWeatherTab,
  swipeToPage,
  TWENTY_PLACE_NAMES,
} from '../weatherActions';

it('check 2: adding Kiruna gives a second card with its temperature, wind, humidity and precipitation', async () => {
  const app = await renderWeatherTab([]);
  const kirunaForecast = buildSmhiForecast('2027-01-11T09:00:00Z', {
    air_temperature: -17.2,
    wind_speed: 3.1,
    wind_from_direction: 45,
    relative_humidity: 79,
    precipitation_amount_median: 0.4,
  });
  await app.setControls({ modes: { weather: { body: kirunaForecast } } });
  expect(getPageText()).toBe('My position, 1 of 1');

  await pressButton('Add a place');
  await selectPlace('Kiruna');
  await swipeToPage(0);
  expect(screen.queryByRole('heading', { name: 'Kiruna' })).toBeNull();
  await swipeToPage(1);

  expect(getPageText()).toBe('Kiruna, 2 of 2');
  expect(app.getRequests('weather').at(-1).url).toContain('/lon/20.23/lat/67.86/');
  expect(screen.getByRole('heading', { name: 'Kiruna' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Now, .*, −17°/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind, 3 m/s NE')).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity, 79%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Precipitation, 0.4 mm/h')).toBeOnTheScreen();
});

it('check 3: a card deleted after a long press is gone, also after a restart', async () => {
  const app = await renderWeatherTab(['Kiruna']);
  await swipeToPage(1);

  await longPressCard('Kiruna');
  await pressButton('Delete');
  expect(getPageText()).toBe('My position, 1 of 1');

  await app.restart();
  await pressTab('Weather');
  expect(getPageText()).toBe('My position, 1 of 1');
  expect(screen.queryByText('Kiruna', { includeHiddenElements: true })).toBeNull();
});

it('check 4: with 20 places, "+" shows "Maximum 20 places" and adds nothing', async () => {
  await renderWeatherTab(TWENTY_PLACE_NAMES);

  await pressButton('Add a place');

  expect(screen.getByText('Maximum 20 places')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(getPageText()).toBe('My position, 1 of 21');
});

it('shows a warning only on the weather card that it affects, and opens its detail', async () => {
  await renderWeatherTab(['Åre'], { modes: { warnings: { body: [buildSmhiWarning()] } } });
  expect(screen.queryByRole('button', { name: /Yellow warning/ })).toBeNull();

  await swipeToPage(1);
  await pressButton(/^Yellow warning: Snowfall/);

  expect(screen.getByText('Up to 20 cm of new snow.')).toBeOnTheScreen();
});
