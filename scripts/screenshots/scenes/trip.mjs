const DAY_MINUTES = 24 * 60;

const fromStockholm = (controls, scenario) => ({
  initialControls: { devicePlaceName: 'Stockholm', ...controls },
  ...scenario,
});

const SAVED_TRIPS = {
  seed: {
    trips: [
      { fromName: 'Göteborg', toName: 'Oslo', risk: 'medium', isRiskIncomplete: true },
      {
        fromName: 'Stockholm',
        toName: 'Åre',
        risk: 'high',
        riskReasons: [
          'Snow at −6° near Östersund, 15:10 (+2)',
          'E4 · Accident near Gävle (+2)',
          'Wind of 16 m/s near Åre, 16:40 (+1)',
        ],
        departAt: '2027-01-08T08:00:00.000Z',
        assessedAt: '2027-01-08T07:20:00.000Z',
      },
      { fromName: 'Stockholm', toName: 'Uppsala', departAt: '2027-01-12T07:00:00.000Z' },
    ],
  },
};

const openTab = (app) => app.pressKey('tabs.Trip');

const pressField = async (app, key) =>
  app.pressLabel(new RegExp(`^${await app.translate(`trip.form.${key}`)},`));

const selectPlace = async (app, field, placeName) => {
  await pressField(app, field);
  await app.typeText(placeName);
  await app.pressLabel(new RegExp(`^${placeName},`));
};

const planTrip = (toName, runAfter) => async (app) => {
  await openTab(app);
  await selectPlace(app, 'to', toName);
  await app.pressKey('trip.form.plan');
  await app.waitFor(1500);
  await runAfter?.(app);
};

const planDistantDeparture = (dayCount) => async (app) => {
  await openTab(app);
  await selectPlace(app, 'to', 'Gävle');
  await pressField(app, 'departure');
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await app.pressLabel('day 1');
  }
  await app.pressKey('trip.form.plan');
  await app.waitFor(1500);
};

const defineScene = (name, run, scenario = fromStockholm()) => ({
  name: `trip-${name}`,
  scenario,
  run,
});

const withModes = (modes) => fromStockholm({ modes });

export default [
  defineScene('form-empty', openTab),
  defineScene(
    'form-saved',
    async (app) => {
      await openTab(app);
      await selectPlace(app, 'to', 'Gävle');
    },
    fromStockholm({}, SAVED_TRIPS),
  ),
  defineScene('form-departure', async (app) => {
    await openTab(app);
    await pressField(app, 'departure');
    await app.pressLabel('day 1');
  }),
  defineScene('form-too-close', planTrip('Stockholm')),
  defineScene(
    'form-abroad-and-past',
    async (app) => {
      await openTab(app);
      await pressField(app, 'departure');
      await app.pressLabel('minute 1');
      await pressField(app, 'departureInSweden');
      await app.skipMinutes(DAY_MINUTES);
      await app.pressKey('trip.form.plan');
    },
    fromStockholm({ devicePlaceName: 'Berlin' }),
  ),
  defineScene('form-offline', openTab, fromStockholm({ isConnected: false }, SAVED_TRIPS)),
  defineScene('uppsala', planTrip('Uppsala')),
  defineScene(
    'uppsala-scrolled',
    planTrip('Uppsala', (app) => app.scrollDown(800)),
  ),
  defineScene(
    'uppsala-map',
    planTrip('Uppsala', (app) => app.pressKey('trip.result.openMap')),
  ),
  defineScene('short', planTrip('Solna')),
  defineScene('are', planTrip('Åre')),
  defineScene('kiruna', planTrip('Kiruna'), fromStockholm({ devicePlaceName: 'Malmö' })),
  defineScene('ferry', planTrip('Visby')),
  defineScene('abroad', planTrip('Oslo'), fromStockholm({ devicePlaceName: 'Göteborg' })),
  defineScene(
    'loading',
    planTrip('Gävle'),
    withModes({ weather: 'hang', traffic: 'hang', news: 'hang' }),
  ),
  defineScene(
    'incomplete',
    planTrip('Nyköping'),
    withModes({
      traffic: 'error',
      police: 'error',
      weather: 'error',
      warnings: 'error',
      news: 'error',
    }),
  ),
  defineScene('coarse-forecast', planDistantDeparture(5)),
  defineScene('no-forecast', planDistantDeparture(12)),
  defineScene('no-route', planTrip('Kökar')),
  defineScene('routing-failed', planTrip('Uppsala'), withModes({ routing: 'error' })),
  defineScene(
    'no-maps-app',
    planTrip('Uppsala', (app) => app.pressKey('trip.result.navigate')),
    withModes({ linking: 'error' }),
  ),
  defineScene('without-map', planTrip('Uppsala'), fromStockholm({}, { hasMap: false })),
  defineScene(
    'saved-offline',
    async (app) => {
      await openTab(app);
      await app.pressLabel(/^Stockholm → Åre/);
    },
    fromStockholm({ isConnected: false }, SAVED_TRIPS),
  ),
];
