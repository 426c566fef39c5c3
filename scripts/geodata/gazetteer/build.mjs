// Usage: npm run gazetteer -- <locale directory of libgeonames-common>. See docs/geodata.md.
import { writeFileSync } from 'node:fs';

import { correctPlaces } from './correctPlaces.mjs';
import { createCountryBorders } from './createCountryBorders.mjs';
import { createCountryNames } from './createCountryNames.mjs';
import { createTable, toMunicipalityRecord } from './createTable.mjs';
import { readGeoNames } from './readGeoNames.mjs';
import { readMunicipalities } from './readMunicipalities.mjs';
import { readStations } from './readStations.mjs';
import { selectPlaces } from './selectPlaces.mjs';
import { LOCALITIES, RESORTS } from './stationPlaces.mjs';
import { translateNames } from './translateNames.mjs';

const ODBL_NOTICE = 'ODbL 1.0: https://opendatacommons.org/licenses/odbl/1-0/';

const writeAsset = (fileName, value) => {
  const json = `${JSON.stringify(value)}\n`;
  writeFileSync(new URL(`../../../src/assets/${fileName}`, import.meta.url), json);
  console.log(`${fileName}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
};

const [localeDirectory] = process.argv.slice(2);
if (!localeDirectory) {
  throw new Error('Usage: npm run gazetteer -- <locale directory>');
}

const places = translateNames(selectPlaces(correctPlaces(readGeoNames())), localeDirectory);
const municipalities = readMunicipalities(places);
const { rows, searchIndex } = createTable(places, municipalities);
const createStationTable = (stationPlaces) => ({
  licence: `Extract of Trainline stations, ${ODBL_NOTICE}`,
  ...createTable(readStations(stationPlaces), municipalities),
});

writeAsset('gazetteer.json', { municipalities: municipalities.map(toMunicipalityRecord), rows });
writeAsset('gazetteerSearchIndex.json', searchIndex);
writeAsset('resorts.json', createStationTable(RESORTS));
writeAsset('localities.json', createStationTable(LOCALITIES));
writeAsset('countryBorders.json', {
  licence: `© OpenStreetMap contributors, ${ODBL_NOTICE}`,
  features: createCountryBorders(),
});
writeAsset('countryNames.json', createCountryNames(places));
