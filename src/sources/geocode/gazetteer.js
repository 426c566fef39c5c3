import { loadMunicipalities } from './gazetteerData';
import { findNearestPlace, findPlacesWithin } from './nearbyPlaces';
import { searchPlaces } from './searchPlaces';
import { toNameKey } from './toNameKey';

/** Returns a lookup by name, whose map is built from `listEntries` on the first call. */
const createNameLookup = (listEntries) => {
  let valueByKey;
  return (name) => {
    valueByKey ??= new Map(listEntries().map(([key, value]) => [toNameKey(key), value]));
    return valueByKey.get(toNameKey(name)) ?? null;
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
