const setAllModes = (mode) => ({
  police: mode,
  traffic: mode,
  weather: mode,
  warnings: mode,
  news: mode,
  markets: mode,
});

const atPlace = (devicePlaceName) => ({ initialControls: { devicePlaceName } });

export default [
  { name: 'now-local' },
  {
    name: 'now-local-end',
    run: (app) =>
      app.page
        .getByLabel(/^(Show all|Visa alla), /)
        .last()
        .scrollIntoViewIfNeeded(),
  },
  { name: 'now-national', run: (app) => app.pressKey('now.levels.national') },
  { name: 'now-world', run: (app) => app.pressKey('now.levels.world') },
  { name: 'now-far-north', scenario: atPlace('Pajala') },
  { name: 'now-long-name', scenario: atPlace('Upplands Väsby') },
  { name: 'now-abroad', scenario: atPlace('Tokyo') },
  { name: 'now-no-place', scenario: { initialControls: { locationMode: 'denied' } } },
  { name: 'now-loading', scenario: { initialControls: { modes: setAllModes('hang') } } },
  {
    name: 'now-failed',
    scenario: {
      initialControls: { modes: { ...setAllModes('error'), news: 'throttled' } },
      config: { requestIntervalScale: 1, trafikverketApiKey: '' },
    },
  },
  {
    name: 'now-refresh-failed',
    run: async (app) => {
      await app.setControls({ modes: setAllModes('error') });
      await app.skipMinutes(31);
      // An overdue poll starts after one second.
      await app.waitFor(1500);
    },
  },
  {
    name: 'now-offline',
    run: async (app) => {
      await app.setControls({ isConnected: false });
      await app.skipMinutes(27);
    },
  },
  { name: 'now-offline-no-cache', scenario: { initialControls: { isConnected: false } } },
];
