import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton, pressTab, pullToRefresh } from '../userActions';

const RETRY_LABEL = /Couldn't load – Retry/;
const BEYOND_EVERY_BODY_LIMIT = `"${'x'.repeat(30_000_000)}"`;

const SOURCES = [
  { name: 'police', level: 'Local', provider: 'Polisen', emptyRecord: [{}] },
  {
    name: 'traffic',
    level: 'Local',
    provider: 'Trafikverket',
    emptyRecord: { RESPONSE: { RESULT: [{ Situation: [{}] }] } },
  },
  { name: 'weather', level: 'Local', provider: 'SMHI', emptyRecord: { timeSeries: [{}] } },
  { name: 'news', level: 'Local', provider: 'GDELT', emptyRecord: { articles: [{}] } },
  {
    name: 'markets',
    level: 'World',
    provider: 'Yahoo Finance',
    emptyRecord: { spark: { result: [{}] } },
  },
];

const listFaults = (emptyRecord) => [
  ['status 500', 'error'],
  ['status 429', 'throttled'],
  ['status 401', { status: 401 }],
  ['a timeout', 'timeout'],
  ['a network error', 'offline'],
  ['HTML with status 200', { body: '<!doctype html><html><body>Sign in</body></html>' }],
  ['truncated JSON', { body: JSON.stringify(emptyRecord).slice(0, -3) }],
  ['missing fields', { body: emptyRecord }],
  ['an oversized body', { body: BEYOND_EVERY_BODY_LIMIT }],
];

const countLoadedCards = () => screen.getAllByText(/^updated /).length;

describe.each(SOURCES)('$name', ({ name, level, provider, emptyRecord }) => {
  it.each(listFaults(emptyRecord))(
    'fails alone under %s, keeps its cache and recovers at Retry',
    async (description, mode) => {
      const app = await renderApp();
      await pressTab(level);
      const loadedCardCount = countLoadedCards();

      await app.setControls({ modes: { [name]: mode } });
      await pullToRefresh();

      expect(screen.getByRole('button', { name: RETRY_LABEL })).toHaveAccessibleName(
        new RegExp(provider),
      );
      expect(countLoadedCards()).toBe(loadedCardCount);

      await app.setControls({ modes: {} });
      await pressButton(RETRY_LABEL);

      expect(screen.queryByRole('button', { name: RETRY_LABEL })).toBeNull();
    },
  );

  it('leaves its cache file intact when a refresh fails', async () => {
    const app = await renderApp();
    await pressTab(level);
    const loadedCardCount = countLoadedCards();
    await app.setControls({ modes: { [name]: 'error' } });
    await pullToRefresh();

    await app.restart({ isConnected: false });
    await pressTab(level);

    expect(countLoadedCards()).toBe(loadedCardCount);
  });
});
