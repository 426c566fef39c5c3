import { screen } from '@testing-library/react-native';

import { buildSmhiForecast, buildSmhiWarning } from '../../../../test/fixtures/weather';
import { pressButton, pressControl, selectPlace } from '../../../../test/userActions';
import { renderWeatherTab, swipeToPage } from '../../../../test/weatherActions';

const toggleCompare = () => pressControl('checkbox', 'Compare');

const getComparedNames = () =>
  screen
    .getAllByRole('button', { name: /, change place$/ })
    .map(({ props }) => props.accessibilityLabel.replace(', change place', ''));

const renderDifferentForecasts = async () => {
  const buildModes = (data) => ({
    weather: { body: buildSmhiForecast('2027-01-11T09:00:00Z', data) },
  });
  const app = await renderWeatherTab([], {
    modes: buildModes({ air_temperature: -2, relative_humidity: 88 }),
  });
  await app.setControls({
    modes: buildModes({
      air_temperature: -17,
      relative_humidity: 79,
      precipitation_amount_median: 0.5,
    }),
  });
  await toggleCompare();
  await pressButton('Add a place to compare');
  await selectPlace('Kiruna');
};

it.each([
  [1, ['Kiruna', 'Åre']],
  [2, ['Åre', 'Göteborg']],
])('starts with card %i and the next one', async (position, expectedNames) => {
  await renderWeatherTab(['Kiruna', 'Åre']);
  await swipeToPage(position);

  await toggleCompare();

  expect(getComparedNames()).toEqual(expectedNames);
});

it('skips My position when it has no place', async () => {
  await renderWeatherTab(['Kiruna', 'Åre'], { locationMode: 'denied' });

  await toggleCompare();

  expect(getComparedNames()).toEqual(['Kiruna', 'Åre']);
});

it.each([
  ['replaces a side with another place', /^Åre/, ['Åre', 'Kiruna']],
  ['swaps the sides when the other side is picked', /^Kiruna/, ['Kiruna', 'Göteborg']],
])('%s', async (_, optionLabel, expectedNames) => {
  await renderWeatherTab(['Kiruna', 'Åre']);
  await toggleCompare();

  await pressButton('Göteborg, change place');
  await pressControl('radio', optionLabel);

  expect(getComparedNames()).toEqual(expectedNames);
});

it('shows the values of both places', async () => {
  await renderDifferentForecasts();

  expect(screen.getByLabelText('Humidity, Kiruna: 79%, Göteborg: 88%')).toBeOnTheScreen();
});

it('shows the precipitation totals of the next 24 hours', async () => {
  await renderDifferentForecasts();

  expect(screen.getByLabelText('Total in 24 h, Kiruna: 12 mm, Göteborg: 0 mm')).toBeOnTheScreen();
});

it('marks only the side that a warning affects', async () => {
  await renderWeatherTab(['Åre'], { modes: { warnings: { body: [buildSmhiWarning()] } } });

  await toggleCompare();

  expect(screen.getAllByText('Yellow warning')).toHaveLength(1);
});

it('describes the chart for a screen reader', async () => {
  await renderDifferentForecasts();

  expect(
    screen.getByRole('img', { name: 'Kiruna: −17° to −17°, Göteborg: −2° to −2°' }),
  ).toBeOnTheScreen();
});

it('shows one side when the other has no forecast', async () => {
  await renderWeatherTab(['Kiruna'], { devicePlaceName: 'Tokyo' });

  await toggleCompare();

  expect(screen.getByText('No forecast for this place')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Humidity, Tokyo: –, Kiruna: \d+%$/)).toBeOnTheScreen();
});
