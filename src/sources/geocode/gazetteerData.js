// Each file is required on first use, because an import would evaluate all of them at launch.

/**
 * @typedef {[lat: number, lon: number, id: number | string, name: string, countryCode: string,
 *   population: number, municipalityIndex: number, englishName?: string]} PlaceRow
 *   A table's rows are sorted by latitude. `municipalityIndex` is -1 outside Sweden.
 * @typedef {[key: string, rowIndex: number, matchKind: number, alias?: string]} SearchEntry
 *   A search index is sorted by key.
 * @typedef {{ id: string, name: string, englishName: string, lat: number, lon: number,
 *   countryCode: string, municipality: string | null, county: string | null,
 *   population: number }} GazetteerPlace
 */

export const COLUMN = { lat: 0, lon: 1, name: 3, countryCode: 4, population: 5 };

export const loadMunicipalities = () => require('../../assets/gazetteer.json').municipalities;

/** Returns GeoJSON polygons, territorial waters included, with `properties.countryCode`. */
export const loadCountryBorders = () => require('../../assets/countryBorders.json').features;

// Resorts and localities are tables of their own, because their licence (ODbL) differs.
export const loadRowTables = () => [
  require('../../assets/gazetteer.json').rows,
  require('../../assets/resorts.json').rows,
  require('../../assets/localities.json').rows,
];

/** Returns one search index for each table of `loadRowTables`. */
export const loadSearchIndexes = () => [
  require('../../assets/gazetteerSearchIndex.json'),
  require('../../assets/resorts.json').searchIndex,
  require('../../assets/localities.json').searchIndex,
];

/** @returns {GazetteerPlace} */
export const toPlace = (row) => {
  const [lat, lon, id, name, countryCode, population, municipalityIndex, englishName = name] = row;
  const municipality = loadMunicipalities()[municipalityIndex];
  return {
    id: String(id),
    name,
    englishName,
    lat,
    lon,
    countryCode,
    municipality: municipality?.name ?? null,
    county: municipality?.county ?? null,
    population,
  };
};
