import { createAppContext } from '../../src/store';

const buildSavedTrip = async ({ geocode, routing }, { fromName, toName, ...fields }) => {
  const [[from], [to]] = await Promise.all(
    [fromName, toName].map((name) => geocode.searchPlaces(name)),
  );
  const now = new Date().toISOString();
  const route = await routing.findRoute(from, to);
  return {
    from,
    to,
    ...route,
    departAt: now,
    assessedAt: now,
    risk: 'low',
    riskReasons: [],
    isRiskIncomplete: false,
    ...fields,
  };
};

/**
 * Stores records through the app's own actions, as if a user had created them.
 *
 * @param {object} seed
 * @param {object} [seed.settings] Fields of Settings.
 * @param {string} [seed.homePlaceName]
 * @param {string[]} [seed.weatherPlaceNames]
 * @param {{ fromName: string, toName: string }[]} [seed.trips] Other fields go into the SavedTrip.
 */
export const seedRecords = async (
  services,
  { settings, homePlaceName, weatherPlaceNames = [], trips = [] },
) => {
  const { actions } = createAppContext({ services });
  const findPlace = async (name) => (await services.sources.geocode.searchPlaces(name))[0];

  await actions.updateSettings({ isOnboarded: true, ...settings });
  if (homePlaceName) {
    await actions.setHomePlace(await findPlace(homePlaceName));
  }
  const weatherPlaces = await Promise.all(weatherPlaceNames.map(findPlace));
  await Promise.all(weatherPlaces.map((place) => actions.addWeatherPlace(place)));
  const savedTrips = await Promise.all(trips.map((trip) => buildSavedTrip(services.sources, trip)));
  await Promise.all(savedTrips.map((trip) => actions.saveTrip(trip)));
};
