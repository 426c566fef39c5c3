const DENIED_FIRST_LAUNCH = { seed: null, initialControls: { locationMode: 'denied' } };

const openPlaceSearch = (app) => app.pressLabel(/^Göteborg, (change|byt)/);

export default [
  { name: 'onboarding', scenario: { seed: null } },
  {
    name: 'onboarding-locating',
    scenario: { seed: null, initialControls: { locationMode: 'timeout' } },
    run: (app) => app.pressKey('onboarding.continue'),
  },
  {
    name: 'onboarding-denied',
    scenario: DENIED_FIRST_LAUNCH,
    run: (app) => app.pressKey('onboarding.continue'),
  },
  {
    name: 'search-results',
    run: async (app) => {
      await openPlaceSearch(app);
      await app.typeText('got');
    },
  },
  {
    name: 'search-no-results',
    run: async (app) => {
      await openPlaceSearch(app);
      await app.typeText('xyzzy');
    },
  },
  {
    name: 'search-offline',
    scenario: { initialControls: { isConnected: false } },
    run: openPlaceSearch,
  },
  {
    name: 'search-location-denied',
    scenario: { seed: { homePlaceName: 'Göteborg' }, initialControls: { locationMode: 'denied' } },
    run: openPlaceSearch,
  },
];
