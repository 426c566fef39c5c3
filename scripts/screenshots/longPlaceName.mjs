export const LONG_PLACE_NAME = 'Mormors och morfars sommarstuga vid norra Torneträsks strand';

const HOME_PLACE = {
  id: 'home',
  name: LONG_PLACE_NAME,
  lat: 68.35,
  lon: 18.83,
  countryCode: 'SE',
  municipality: 'Kiruna',
  county: 'Norrbottens län',
  kind: 'home',
  createdAt: '2027-01-10T08:00:00.000Z',
};

/** Makes a place with a 60-character name the active one. The gazetteer has no such name. */
export const LONG_HOME_PLACE_SCENARIO = {
  seed: { settings: { homePlaceId: HOME_PLACE.id } },
  initialControls: { locationMode: 'denied' },
  files: { 'records/places.json': JSON.stringify({ formatVersion: 1, data: [HOME_PLACE] }) },
};
