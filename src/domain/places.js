import { string } from 'yup';

export const MAX_WEATHER_PLACES = 20;
export const MAX_SAVED_TRIPS = 50;
export const MAX_PLACE_NAME_LENGTH = 60;

/** Returns a typed name with composed letters, single spaces and no padding. */
export const normalizePlaceName = (name) => name.normalize('NFC').replace(/\s+/g, ' ').trim();

// The length is counted in code points, so that an emoji is one character.
export const placeNameSchema = string().test({
  name: 'placeNameLength',
  skipAbsent: true,
  test: (name) => name.length > 0 && [...name].length <= MAX_PLACE_NAME_LENGTH,
});

export const isValidPlaceName = (name) => placeNameSchema.isValidSync(normalizePlaceName(name));

export const isSamePlace = (first, second) =>
  first.name === second.name && first.lat === second.lat && first.lon === second.lon;

/** Returns the fields that describe a place, from a gazetteer row or a stored Place. */
export const pickPlaceFields = ({ name, lat, lon, countryCode, municipality, county }) => ({
  name,
  lat,
  lon,
  countryCode,
  municipality,
  county,
});
