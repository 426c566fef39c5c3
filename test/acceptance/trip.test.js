import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSmhiWarning, buildSmhiWarningArea, buildSquarePolygon } from '../fixtures/weather';
import {
  buildTrafficMode,
  buildWeatherMode,
  getTemperatureBars,
  ON_ROUTE_POINT,
  openTripTab,
  planTrip,
  SEVERE_ACCIDENT,
} from '../tripActions';
import { pressButton, pressTab } from '../userActions';
import { LIGHT_COLORS } from '../../src/theme';

it('check 7: Stockholm to Uppsala shows the route, temperature bars and a risk with reasons', async () => {
  await planTrip({ modes: { weather: buildWeatherMode({ wind_speed: 16 }) } });

  expect(screen.getAllByTestId('map-polyline').length).toBeGreaterThan(0);
  expect(screen.getByText(/^About 7\d km · \d\d min · arrive 10:\d\d$/)).toBeOnTheScreen();
  expect(getTemperatureBars()).toHaveLength(5);
  expect(screen.getByText('Low risk')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind of 16 m/s near Stockholm, 09:42, 1 point')).toBeOnTheScreen();
});

it('check 8: one incident of severity 5 on the route gives Medium and is a reason', async () => {
  await planTrip({ modes: { traffic: buildTrafficMode(SEVERE_ACCIDENT) } });

  expect(screen.getByText('Medium risk')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'E4 · Accident near Märsta, 2 points' }),
  ).toBeOnTheScreen();
});

it('check 9: Navigate opens the maps app with the destination set', async () => {
  const app = await planTrip();

  await pressButton('Navigate');

  const expectedUrl = Platform.select({
    ios: /^https:\/\/maps\.apple\.com\/\?dirflg=d&daddr=59\.85\d+,17\.63\d+$/,
    android:
      /^https:\/\/www\.google\.com\/maps\/dir\/\?api=1&travelmode=driving&destination=59\.85\d+,17\.63\d+$/,
  });
  expect(app.linking.openUrl.mock.calls).toEqual([[expect.stringMatching(expectedUrl)]]);
});

it('check 10: reopened offline, Plan is disabled with a notice', async () => {
  const app = await openTripTab();

  await app.restart({ isConnected: false });
  await pressTab('Trip');

  expect(screen.getByRole('button', { name: 'Plan' })).toBeDisabled();
  expect(screen.getByText(/^Trip planning needs a connection/)).toBeOnTheScreen();
});

it('shows a warning on the route, and names it in a badge that is not green', async () => {
  const area = { type: 'Feature', geometry: buildSquarePolygon(ON_ROUTE_POINT, 0.1) };
  const warning = buildSmhiWarning({ warningAreas: [buildSmhiWarningArea({ area })] });

  await planTrip({ modes: { warnings: { body: [warning] } } });

  expect(screen.getByRole('button', { name: /^Yellow warning: Snowfall/ })).toBeOnTheScreen();
  expect(screen.getAllByText('Yellow warning: Snowfall')).toHaveLength(2);
  expect(screen.getByText('Low risk')).toHaveStyle({ color: LIGHT_COLORS.text });
});
