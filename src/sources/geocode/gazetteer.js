import { loadMunicipalities } from './gazetteerData';
import { findNearestPlace, findPlacesWithin } from './nearbyPlaces';
import { searchPlaces } from './searchPlaces';

// Keeps diacritics, because Habo and Håbo are different municipalities.
const toLookupKey = (name) =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();

/** Returns a lookup by name, whose map is built from `listEntries` on the first call. */
const createNameLookup = (listEntries) => {
  let valueByKey;
  return (name) => {
    valueByKey ??= new Map(listEntries().map(([key, value]) => [toLookupKey(key), value]));
    return valueByKey.get(toLookupKey(name)) ?? null;
  };
};

/** Returns the synchronous interface to the bundled place data, which loads on first use. */
export const createGazetteer = () => ({
  searchPlaces,
  findNearestPlace,
  findPlacesWithin,
  listMunicipalities: loadMunicipalities,
  findMunicipality: createNameLookup(() =>
    loadMunicipalities().map((municipality) => [municipality.name, municipality]),
  ),
  findCounty: createNameLookup(() => loadMunicipalities().map(({ county }) => [county, county])),
});
