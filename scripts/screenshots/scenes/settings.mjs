import { LONG_HOME_PLACE_SCENARIO } from '../longPlaceName.mjs';

const buildScene = (name, run, seed = { homePlaceName: 'Göteborg' }) => ({
  name: `settings-${name}`,
  scenario: { seed },
  run: async (app) => {
    await app.pressKey('common.settings');
    await run?.(app);
  },
});

// A row's label continues with its value.
const pressRow = (rowName) => async (app) =>
  app.pressLabel(new RegExp(`^${await app.translate(`settings.rows.${rowName}`)}`));

export default [
  buildScene('page'),
  buildScene('customized', undefined, {
    homePlaceName: 'Santa Cruz de Tenerife',
    settings: {
      forceReducedMotion: true,
      mapLayers: { police: true, news: false, traffic: true },
      tickers: ['^OMX', 'BTC-USD'],
    },
  }),
  { ...buildScene('long-name'), scenario: LONG_HOME_PLACE_SCENARIO },
  buildScene('language', pressRow('language')),
  buildScene('motion', pressRow('forceReducedMotion')),
  buildScene('layers', pressRow('mapLayers')),
  buildScene('tickers', pressRow('tickers')),
  buildScene('clear-cache', pressRow('clearCache')),
  buildScene('delete-all', pressRow('deleteAll')),
  buildScene('sources', pressRow('sources')),
  buildScene('sources-end', async (app) => {
    await pressRow('sources')(app);
    await app.scrollDown(9000);
  }),
  buildScene('licence', async (app) => {
    await pressRow('sources')(app);
    await app.pressLabel(/^MIT License/);
  }),
];
