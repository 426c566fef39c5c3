import { LONG_HOME_PLACE_SCENARIO } from '../longPlaceName.mjs';

const openNews = (app) => app.pressKey('tabs.News');

const buildScene = (name, { controls, config, run } = {}) => ({
  name: `news-${name}`,
  scenario: { initialControls: controls, config },
  run: async (app) => {
    await openNews(app);
    await run?.(app);
  },
});

export default [
  buildScene('local', { controls: { devicePlaceName: 'Malmö' } }),
  buildScene('local-end', { run: (app) => app.scrollDown(5000) }),
  buildScene('national', { run: (app) => app.pressKey('news.scopes.national') }),
  buildScene('international', { run: (app) => app.pressKey('news.scopes.international') }),
  buildScene('abroad', { controls: { devicePlaceName: 'Santa Cruz de Tenerife' } }),
  { ...buildScene('long-name'), scenario: LONG_HOME_PLACE_SCENARIO },
  buildScene('waiting', { controls: { modes: { news: 'hang' } } }),
  buildScene('empty', { controls: { devicePlaceName: 'Dorotea' } }),
  buildScene('no-place', { controls: { locationMode: 'denied' } }),
  buildScene('rate-limited', {
    controls: { modes: { news: 'throttled' } },
    config: { requestIntervalScale: 1 },
    run: (app) => app.skipMinutes(0.2),
  }),
  buildScene('refresh-rate-limited', {
    config: { requestIntervalScale: 1 },
    run: async (app) => {
      await app.setControls({ modes: { news: 'throttled' } });
      await app.skipMinutes(11);
    },
  }),
  buildScene('offline', {
    run: async (app) => {
      await app.setControls({ isConnected: false });
      await app.skipMinutes(27);
    },
  }),
  buildScene('offline-no-cache', { controls: { isConnected: false } }),
];
