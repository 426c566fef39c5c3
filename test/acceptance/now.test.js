import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/lib/durations';
import { buildRawPoliceEvent } from '../fixtures/police';
import { buildSmhiForecast } from '../fixtures/weather';
import { renderApp } from '../renderApp';
import { pressButton, pressTab, selectPlace } from '../userActions';

const buildEventIn = (municipality, id) =>
  buildRawPoliceEvent({
    id,
    datetime: '2027-01-11 9:20:00 +01:00',
    name: `11 januari 09.05, Brand, ${municipality}`,
    type: 'Brand',
    summary: 'Brand i container.',
    location: { name: 'Västra Götalands län', gps: '58.252793,13.059643' },
  });

it('check 1: with location denied, picking Göteborg shows its weather and events within 25 km', async () => {
  const app = await renderApp({
    seed: null,
    locationMode: 'denied',
    modes: {
      police: { body: [buildEventIn('Mölndal', 1), buildEventIn('Skövde', 2)] },
      weather: { body: buildSmhiForecast('2027-01-11T09:00:00Z', { air_temperature: -2.2 }) },
    },
  });

  await pressButton('Continue');
  await selectPlace('Göteborg');

  expect(screen.getByRole('button', { name: 'Göteborg, change place' })).toBeOnTheScreen();
  expect(app.getRequests('weather')[0].url).toContain('/lon/11.97/lat/57.71/');
  expect(screen.getByText('−2°')).toBeOnTheScreen();
  expect(screen.getByText('Mölndal · Brand i container.')).toBeOnTheScreen();
  expect(screen.queryByText('Skövde · Brand i container.')).toBeNull();
});

it('check 10: reopened offline, the app shows the cached cards and the offline banner', async () => {
  const app = await renderApp({ modes: { police: { body: [buildEventIn('Mölndal', 1)] } } });

  await app.restart({ afterMs: 40 * MINUTE_MS, isConnected: false });

  expect(screen.getByText('Offline – showing data from 09:42')).toBeOnTheScreen();
  expect(screen.getByText('Mölndal · Brand i container.')).toBeOnTheScreen();
  expect(screen.getAllByText('updated 40 min ago')).toHaveLength(4);
});

it('check 11: when the market source returns 500, its card shows Retry and the news loads', async () => {
  await renderApp({ modes: { markets: 'error' } });

  await pressTab('World');

  expect(
    screen.getByRole('button', { name: /^Couldn't load – Retry\. Yahoo Finance/ }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /\.example, .*, English$/ })).toHaveLength(10);
});
