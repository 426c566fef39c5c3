import { screen } from '@testing-library/react-native';

import { buildSmhiForecast } from '../../../../test/fixtures/weather';
import { advanceTime, settleApp } from '../../../../test/renderApp';
import { pressButton, pressTab, pullToRefresh, selectPlace } from '../../../../test/userActions';
import { renderWeatherTab, swipeToPage } from '../../../../test/weatherActions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/durations';

const FORECAST_START = '2027-01-11T09:00:00Z';
const RETRY_LABEL = /^Couldn't load – Retry/;

const renderForecast = (data, hourCount) =>
  renderWeatherTab([], {
    modes: { weather: { body: buildSmhiForecast(FORECAST_START, data, hourCount) } },
  });

const getHourLabels = () =>
  screen.getAllByLabelText(/^(Now|\d\d:00), /).map(({ props }) => props['aria-label']);

describe('content', () => {
  it('shows the feels-like temperature', async () => {
    await renderForecast({ air_temperature: -17, wind_speed: 3, symbol_code: 1 });

    expect(screen.getByText('Clear · feels like −24°')).toBeOnTheScreen();
  });

  it('shows the summary and the gusts', async () => {
    await renderForecast({ symbol_code: 25, wind_speed_of_gust: 11.2 });

    expect(screen.getByText('Snow for the next 12 hours · Gusts 11 m/s')).toBeOnTheScreen();
  });

  it('lists now and the next 24 hours', async () => {
    await renderForecast({ symbol_code: 18, precipitation_amount_median: 0.3 });

    const labels = getHourLabels();

    expect(labels).toHaveLength(25);
    expect(labels[1]).toBe('11:00, Light rain, 5°, 0.3 mm');
  });

  it('advances the hourly strip with the clock while offline', async () => {
    const app = await renderForecast();
    await app.setControls({ isConnected: false });

    await advanceTime(HOUR_MS);

    expect(getHourLabels()[1]).toMatch(/^12:00/);
  });

  it('lists 10 days', async () => {
    await renderForecast({}, 11 * 24);

    expect(screen.getAllByLabelText(/, 5° to 5°$/)).toHaveLength(10);
  });

  it('shows a missing value as a dash', async () => {
    await renderForecast({ air_temperature: 9999, relative_humidity: 9999 });

    expect(getHourLabels()[0]).toBe('Now, Variable clouds, –');
    expect(screen.getByLabelText('Humidity, –')).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-20T12:00:00+01:00', /^Sunrise, 05:\d\d$/],
    ['2026-12-20T12:00:00+01:00', 'Polar night, No sunrise today'],
    ['2027-06-20T12:00:00+02:00', 'Midnight sun, No sunset today'],
  ])('describes the sun in Kiruna at %s', async (time, expectedLabel) => {
    await renderWeatherTab([], { time, devicePlaceName: 'Kiruna' });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('My position', () => {
  it('ignores the place of the location chip', async () => {
    await renderWeatherTab([]);
    await pressTab('Now');
    await pressButton('Göteborg, change place');
    await selectPlace('Malmö');

    await pressTab('Weather');

    expect(screen.getByText('Göteborg · updated just now')).toBeOnTheScreen();
  });

  it('says when it shows the home place', async () => {
    await renderWeatherTab([], { locationMode: 'denied', seed: { homePlaceName: 'Umeå' } });

    expect(screen.getByText(/^Umeå, your home place/)).toBeOnTheScreen();
  });

  it('asks for a place without a position or a home place', async () => {
    await renderWeatherTab([], { locationMode: 'denied' });

    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
  });

  it('has no menu', async () => {
    await renderWeatherTab([]);

    expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
  });

  it('offers no Retry outside the forecast area', async () => {
    await renderWeatherTab([], { devicePlaceName: 'Tokyo' });

    expect(screen.getByText('No forecast for this place')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: RETRY_LABEL })).toBeNull();
  });
});

describe('loading and failure', () => {
  it('shows a skeleton until the response arrives', async () => {
    await renderWeatherTab([], { modes: { weather: 'hang' } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the forecast on Retry', async () => {
    const app = await renderWeatherTab([], { modes: { weather: 'error' } });
    await app.setControls({ modes: {} });

    await pressButton(RETRY_LABEL);

    expect(getHourLabels()).toHaveLength(25);
  });

  it('requests the forecast again on pull-to-refresh', async () => {
    const app = await renderWeatherTab([]);

    await pullToRefresh();

    expect(app.getRequests('weather')).toHaveLength(2);
  });

  it('keeps the cached forecast with its age and Retry when a refresh fails', async () => {
    const app = await renderWeatherTab([]);
    await app.setControls({ modes: { weather: 'error' } });

    await advanceTime(31.5 * MINUTE_MS);
    await settleApp();

    expect(screen.getByText(/updated 3\d min ago$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RETRY_LABEL })).toBeOnTheScreen();
  });

  it('shows nothing as current when the cached forecast has ended', async () => {
    const app = await renderForecast({}, 12);

    await app.restart({ afterMs: DAY_MS, isConnected: false });
    await pressTab('Weather');

    expect(screen.getByRole('heading', { name: 'Forecast' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Now, /)).toBeNull();
  });

  it('says that warnings could not be checked', async () => {
    await renderWeatherTab([], { modes: { warnings: 'error' } });

    expect(screen.getByText('Warnings could not be checked')).toBeOnTheScreen();
  });

  it('does not report a failed warning check for a place outside Sweden', async () => {
    await renderWeatherTab(['Oslo'], { modes: { warnings: 'error' } });

    await swipeToPage(1);

    expect(screen.queryByText('Warnings could not be checked')).toBeNull();
  });
});
