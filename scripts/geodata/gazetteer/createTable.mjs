import { createSearchIndex } from './createSearchIndex.mjs';

// About 10 m.
const roundCoordinate = (degrees) => Number(degrees.toFixed(4));

const toRow = (place, municipalities) => {
  const municipalityIndex = municipalities.findIndex(({ code }) => code === place.municipalityCode);
  if (place.countryCode === 'SE' && municipalityIndex === -1) {
    throw new Error(`Place ${place.id} has unknown municipalityCode "${place.municipalityCode}"`);
  }
  return [
    roundCoordinate(place.lat),
    roundCoordinate(place.lon),
    place.id,
    place.name,
    place.countryCode,
    place.population,
    municipalityIndex,
    ...(place.englishName ? [place.englishName] : []),
  ];
};

/** Returns the rows and the search index that src/sources/geocode/gazetteerData.js describes. */
export const createTable = (places, municipalities) => {
  const sortedPlaces = places.toSorted((first, second) => first.lat - second.lat);
  return {
    rows: sortedPlaces.map((place) => toRow(place, municipalities)),
    searchIndex: createSearchIndex(sortedPlaces, municipalities),
  };
};

export const toMunicipalityRecord = ({ name, county, seat }) => ({
  name,
  county,
  seatName: seat.name,
  lat: roundCoordinate(seat.lat),
  lon: roundCoordinate(seat.lon),
});
