import { screen } from '@testing-library/react-native';

import { buildRawPoliceEvent } from '../../../../test/fixtures/police';
import { advanceTime, settleApp } from '../../../../test/renderApp';
import {
  buildTrafficMode,
  buildWeatherMode,
  CALM_MODES,
  getTemperatureBars,
  openTripTab,
  planTrip,
  pressPlan,
  selectEndpoint,
  SEVERE_ACCIDENT,
} from '../../../../test/tripActions';
import { pressButton, pressControl } from '../../../../test/userActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../lib/durations';
import { LIGHT_COLORS } from '../../../theme';

// The 5-minute interval, plus the minimum delay with which a re-render reschedules a poll.
const TRAFFIC_POLL_DELAY_MS = 5 * MINUTE_MS + SECOND_MS;

describe('the risk badge', () => {
  it('is a green Low that lists what was checked when nothing scores', async () => {
    await planTrip();

    expect(screen.getByText('Low risk')).toHaveStyle({ color: LIGHT_COLORS.success });
    expect(
      screen.getByText('Checked traffic, police reports and weather: no risk points'),
    ).toBeOnTheScreen();
  });

  it('is Low beside 20 long-term roadworks', async () => {
    const roadworks = Array(20).fill({ SeverityCode: 5, StartTime: '2026-09-01T06:00:00.000Z' });

    await planTrip({ modes: { traffic: buildTrafficMode(...roadworks) } });

    expect(screen.getByText('Low risk')).toBeOnTheScreen();
    expect(screen.getByText('20 long-term roadworks and notices')).toBeOnTheScreen();
  });

  it.each([
    ['traffic', 'Traffic'],
    ['weather', 'Weather'],
    ['police', 'Police reports'],
    ['warnings', 'Weather warnings'],
  ])('is a neutral lower bound when %s fails', async (sourceName, sourceTitle) => {
    await planTrip({ modes: { [sourceName]: 'error' } });

    expect(screen.getByText('Low risk or higher')).toHaveStyle({ color: LIGHT_COLORS.text });
    expect(screen.getByText(`${sourceTitle} could not be checked`)).toBeOnTheScreen();
  });

  it('says that traffic is not checked without an API key', async () => {
    await planTrip({ config: { trafikverketApiKey: '' } });

    expect(screen.getByText('Traffic cannot be checked in this build')).toBeOnTheScreen();
  });

  it('does not list the weather as checked when the forecast ends early', async () => {
    await planTrip({ toName: 'Gävle', modes: { weather: buildWeatherMode({}, 1) } });

    expect(
      screen.getByText('Checked traffic and police reports: no risk points'),
    ).toBeOnTheScreen();
  });

  it('is a neutral lower bound when the forecast is in 6 h steps', async () => {
    await planTrip({ modes: { weather: buildWeatherMode({ intervalHours: 6 }) } });

    expect(screen.getByText('Low risk or higher')).toHaveStyle({ color: LIGHT_COLORS.text });
    expect(screen.getByText(/^The forecast is rough this far ahead/)).toBeOnTheScreen();
  });

  it('does not list traffic and police reports as checked abroad', async () => {
    await planTrip({ devicePlaceName: 'Oslo', toName: 'Drammen' });

    expect(screen.getByText('Checked weather: no risk points')).toBeOnTheScreen();
  });

  it('waits and shows progress while forecasts load', async () => {
    await planTrip({ modes: { weather: 'hang' } });

    expect(screen.getByRole('progressbar', { name: '0 of 5 forecasts loaded' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Low/)).toBeNull();
  });

  it('does not wait for news', async () => {
    await planTrip({ modes: { news: 'hang' } });

    expect(screen.getByText('Low risk')).toBeOnTheScreen();
  });

  it('becomes complete after Retry', async () => {
    const app = await planTrip({ modes: { weather: 'error' } });
    await app.setControls({ modes: CALM_MODES });

    await pressButton(/^Couldn't load – Retry\. SMHI/);

    expect(screen.getByText('Low risk')).toBeOnTheScreen();
  });

  it('opens the detail of a police accident that is a reason', async () => {
    const accident = buildRawPoliceEvent({
      datetime: '2027-01-11 9:20:00 +01:00',
      name: '11 januari 09.05, Trafikolycka, Uppsala',
      type: 'Trafikolycka',
      summary: 'En bil har kört av vägen.',
      location: { name: 'Uppsala län', gps: '60.01,17.27' },
    });
    await planTrip({ modes: { police: { body: [accident] } } });

    await pressButton('Police report of an accident in Uppsala, 09:05, 1 point');

    expect(screen.getByText('En bil har kört av vägen.')).toBeOnTheScreen();
  });
});

describe('an open trip', () => {
  it('recalculates its risk after the traffic refresh', async () => {
    const app = await planTrip();
    await app.setControls({ modes: { ...CALM_MODES, traffic: buildTrafficMode(SEVERE_ACCIDENT) } });

    await advanceTime(TRAFFIC_POLL_DELAY_MS);
    await settleApp();

    expect(screen.getByText('Medium risk')).toBeOnTheScreen();
  });

  it('stops being green when a refresh fails', async () => {
    const app = await planTrip();
    await app.setControls({ modes: { ...CALM_MODES, traffic: 'error' } });

    await advanceTime(TRAFFIC_POLL_DELAY_MS);
    await settleApp();

    expect(screen.getByText('Traffic could not be updated')).toBeOnTheScreen();
  });

  it('stops being green at the first refresh offline', async () => {
    const app = await planTrip();
    await app.setControls({ isConnected: false });

    await advanceTime(TRAFFIC_POLL_DELAY_MS);
    await settleApp();

    expect(screen.getByText('Low risk or higher')).toBeOnTheScreen();
  });

  it('shows no risk after hours in the background until the sources respond', async () => {
    const app = await planTrip();
    await app.setForeground(false);
    await advanceTime(3 * HOUR_MS);
    await app.setControls({ modes: { ...CALM_MODES, traffic: 'hang' } });

    await app.setForeground(true);

    expect(screen.getByText('Checking the route…')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Low|Best)/)).toBeNull();
  });

  it('aborts its running requests when it is closed', async () => {
    const fetchIncidents = jest.fn(() => new Promise(() => {}));
    await planTrip({
      replaceServices: ({ sources }) => ({ sources: { ...sources, traffic: { fetchIncidents } } }),
    });

    await pressButton('Back');

    const [{ signal }] = fetchIncidents.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('sends no queued forecast request after it is closed', async () => {
    const app = await planTrip({ toName: 'Kiruna', latencyMs: SECOND_MS });
    await advanceTime(2 * SECOND_MS);

    await pressButton('Back');
    const requestCount = app.getRequests('weather').length;
    await advanceTime(MINUTE_MS);

    expect(requestCount).toBeLessThan(20);
    expect(app.getRequests('weather')).toHaveLength(requestCount);
  });
});

describe('the temperature bars', () => {
  it('say "no forecast" beyond the forecast range', async () => {
    await planTrip({ toName: 'Gävle', modes: { weather: buildWeatherMode({}, 1) } });

    expect(getTemperatureBars().at(0)).toHaveAccessibleName(/^Stockholm, 09:42, 5°/);
    expect(getTemperatureBars().at(-1)).toHaveAccessibleName(/^Gävle, .*, no forecast$/);
  });

  it('are rendered only near the viewport on a long trip', async () => {
    await planTrip({ toName: 'Kiruna' });

    expect(getTemperatureBars().length).toBeLessThan(30);
  });

  it('are two for a short trip', async () => {
    await planTrip({ toName: 'Solna' });

    expect(getTemperatureBars()).toHaveLength(2);
  });
});

describe('When to leave', () => {
  const modes = {
    traffic: buildTrafficMode({ ...SEVERE_ACCIDENT, EndTime: '2027-01-11T10:00:00.000Z' }),
  };

  it('names the first departure that avoids an incident', async () => {
    await planTrip({ modes });

    expect(screen.getAllByRole('radio')).toHaveLength(12);
    expect(screen.getByText('Best at 11:00, which avoids a traffic incident.')).toBeOnTheScreen();
  });

  it('says that the best departure has an advisory', async () => {
    const freezingRain = {
      predominant_precipitation_type_at_surface: 3,
      precipitation_amount_median: 1,
    };
    await planTrip({ modes: { weather: buildWeatherMode(freezingRain) } });

    expect(screen.getByText(/A warning or hazard applies to every departure/)).toBeOnTheScreen();
  });

  it('names no departure while a source fails', async () => {
    await planTrip({ modes: { ...modes, warnings: 'error' } });

    expect(screen.getByText(/^No departure can be recommended until/)).toBeOnTheScreen();
  });

  it.each([
    ['starts', '2027-03-27T23:30:00.000Z', ['01:00', '03:00', '04:00']],
    ['ends', '2027-10-30T23:30:00.000Z', ['02:00', '02:00', '03:00']],
  ])('offers departures one hour apart when summer time %s', async (_, time, expectedTimes) => {
    await planTrip({ time });

    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

    expect(labels.slice(1, 4).map((label) => label.slice(0, 5))).toEqual(expectedTimes);
  });

  it('replans for a selected departure without a request', async () => {
    const app = await planTrip({ modes });
    const requestCount = app.requests.length;

    await pressControl('radio', '11:00, Low risk, best time');

    expect(screen.getByText('Departure: Today 11:00')).toBeOnTheScreen();
    expect(screen.getByText('Low risk')).toBeOnTheScreen();
    expect(app.requests).toHaveLength(requestCount);
  });
});

describe('the route', () => {
  it('names its ferry', async () => {
    await planTrip({ toName: 'Visby' });

    expect(screen.getByText('Ferry Nynäshamn–Visby')).toBeOnTheScreen();
  });

  it('is "No route found" to an island without a known ferry', async () => {
    await planTrip({ toName: 'Kökar' });

    expect(screen.getByText('No route found')).toBeOnTheScreen();
  });

  it('is planned on Retry after the router failed', async () => {
    const app = await planTrip({ modes: { routing: 'error' } });
    await app.setControls({ modes: CALM_MODES });

    await pressButton('Retry');

    expect(screen.getByText(/^About 7\d km/)).toBeOnTheScreen();
  });

  it('opens on a full map whose markers lead to their details', async () => {
    await planTrip({ modes: { traffic: buildTrafficMode(SEVERE_ACCIDENT) } });

    await pressButton('Open the route on the map');
    await pressButton('E4 · Accident');

    expect(screen.getByText('Två lastbilar har kolliderat.')).toBeOnTheScreen();
  });

  it('is assessed in a build without a map', async () => {
    await planTrip({ nativeComponents: { MapView: null } });

    expect(screen.getByText('Low risk')).toBeOnTheScreen();
  });

  it('asks for news of the towns passed in one request', async () => {
    const app = await planTrip();

    expect(decodeURIComponent(app.getRequests('news').at(-1).url)).toMatch(
      /Stockholm.*Sollentuna.*Uppsala/,
    );
  });
});

describe('Navigate', () => {
  it('passes an origin that is not the device position', async () => {
    const app = await openTripTab();
    await selectEndpoint('From', 'Gävle');
    await selectEndpoint('To', 'Uppsala');
    await pressPlan();

    await pressButton('Navigate');

    expect(app.linking.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/&(saddr|origin)=60\.67/),
    );
  });

  it('says so when no maps app opens', async () => {
    await planTrip({ modes: { linking: 'error' } });

    await pressButton('Navigate');

    expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();
  });
});
