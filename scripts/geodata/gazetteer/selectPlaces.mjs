import { isInNordicRegion } from '../../../src/domain/countries.js';
import { getDistanceM } from '../../../src/domain/distance.js';

const MIN_WORLD_POPULATION = 100_000;
const MIN_BORDER_LATITUDE = 53;
// Above 1, so that the countryside between the selected towns also resolves to their country.
const BORDER_DISTANCE_RATIO = 2;

const isWorldCity = ({ featureCode, population }) =>
  featureCode === 'PPLC' || (featureCode !== 'PPLX' && population >= MIN_WORLD_POPULATION);

const getMinDistanceM = (point, places) =>
  Math.min(...places.map((place) => getDistanceM(point, place)));

/** Returns the towns without which a position outside the Nordic region would resolve into it. */
const selectBorderTowns = (candidates, nordicPlaces, worldCities) => {
  const borderTowns = [];
  for (const town of candidates.toSorted((first, second) => second.population - first.population)) {
    const foreignDistanceM = getMinDistanceM(town, [...worldCities, ...borderTowns]);
    if (getMinDistanceM(town, nordicPlaces) < BORDER_DISTANCE_RATIO * foreignDistanceM) {
      borderTowns.push(town);
    }
  }
  return borderTowns;
};

/** Keeps every Nordic place, the large cities and capitals of the world, and the border towns. */
export const selectPlaces = (places) => {
  const nordicPlaces = places.filter(isInNordicRegion);
  const foreignPlaces = places.filter((place) => !isInNordicRegion(place));
  const worldCities = foreignPlaces.filter(isWorldCity);
  const borderCandidates = foreignPlaces.filter(
    (place) =>
      place.lat >= MIN_BORDER_LATITUDE && place.featureCode !== 'PPLX' && !isWorldCity(place),
  );
  return [
    ...nordicPlaces,
    ...worldCities,
    ...selectBorderTowns(borderCandidates, nordicPlaces, worldCities),
  ];
};
