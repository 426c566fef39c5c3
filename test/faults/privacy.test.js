import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressPlan, selectEndpoint } from '../tripActions';
import { pressButton, pressTab, selectPlace } from '../userActions';

const PRECISE_POSITION = { lat: 59.361234, lon: 18.004321 };

const replaceServices = ({ location }) => ({
  location: {
    ...location,
    getLastKnownPoint: async () => PRECISE_POSITION,
    getCurrentPoint: async () => PRECISE_POSITION,
  },
});

/** Uses every feature from a fresh install, and returns the requests that were sent. */
const recordRequests = async () => {
  const app = await renderApp({ seed: null, replaceServices });
  await pressButton('Continue');
  for (const tabName of ['National', 'World', 'Map', 'News', 'Weather']) {
    await pressTab(tabName);
  }
  await pressButton('Add a place');
  await selectPlace('Kiruna');
  await pressTab('Trip');
  await selectEndpoint('To', 'Gävle');
  await pressPlan();
  await pressButton('Save trip');
  screen.unmount();
  return app.requests.map(({ url, headers, body = '' }) => ({ url, headers, body }));
};

it('contacts only the named providers, over https', async () => {
  const origins = (await recordRequests()).map(({ url }) => new URL(url).origin);

  expect(new Set(origins)).toEqual(
    new Set([
      'https://api.gdeltproject.org',
      'https://api.trafikinfo.trafikverket.se',
      'https://opendata-download-metfcst.smhi.se',
      'https://opendata-download-warnings.smhi.se',
      'https://polisen.se',
      'https://query1.finance.yahoo.com',
    ]),
  );
});

it('sends no number with more than 2 decimals', async () => {
  const sentText = (await recordRequests()).map(({ url, body }) => `${url} ${body}`).join(' ');

  expect(sentText).toContain('59.36');
  expect(sentText.match(/\d+\.\d{3,}/g)).toBeNull();
});

it('sends no header that could identify a user', async () => {
  const headerLines = (await recordRequests()).flatMap(({ headers }) =>
    Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
  );

  expect([...new Set(headerLines)].sort()).toEqual([
    'Accept: application/json, text/plain, */*',
    'Cache-Control: no-store',
    'Content-Type: text/xml',
    expect.stringMatching(/^User-Agent: Utkik\/[\d.]+$/),
  ]);
});

it('sends identical requests from two installations, so none holds an identifier', async () => {
  const serializeRequests = (requests) => requests.map((request) => JSON.stringify(request)).sort();

  expect(serializeRequests(await recordRequests())).toEqual(
    serializeRequests(await recordRequests()),
  );
});
