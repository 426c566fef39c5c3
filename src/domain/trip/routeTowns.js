import { ROUTE_PROXIMITY_M } from './routeIndex';
import { WEATHER_SAMPLE_INTERVAL_M } from './routeSampling';

// Every point of the corridor is within this distance of a weather sample.
const SEARCH_RADIUS_M = WEATHER_SAMPLE_INTERVAL_M / 2 + ROUTE_PROXIMITY_M;
// Bounds the length of the news query.
const MAX_INTERMEDIATE_NEWS_TOWNS = 6;

const removeDuplicates = (items, getKey) => {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
};

/** Resolves to the places within 5 km of the route in route order, with `routeDistanceM`. */
export const findTownsPassed = async (geocode, weatherSamples, routeIndex) => {
  const placeLists = await Promise.all(
    weatherSamples.map((sample) => geocode.findPlacesWithin(sample, SEARCH_RADIUS_M)),
  );
  const placeById = new Map(placeLists.flat().map((place) => [place.id, place]));
  return [...placeById.values()]
    .flatMap((place) => {
      const position = routeIndex.locatePoint(place);
      return position ? [{ ...place, routeDistanceM: position.routeDistanceM }] : [];
    })
    .sort((first, second) => first.routeDistanceM - second.routeDistanceM);
};

/** Returns the name of the place by which a position on the route is described. */
export const findTownName = ({ towns, weatherSamples }, routeDistanceM) => {
  const getGapM = (item) => Math.abs(item.routeDistanceM - routeDistanceM);
  const nearest = [...towns, ...weatherSamples].reduce((best, item) =>
    getGapM(item) < getGapM(best) ? item : best,
  );
  return (nearest.place ?? nearest).name;
};

const getAreaName = (place) => place.municipality ?? place.name;

/**
 * Returns both endpoints and the largest town of each sixth of the route, one per municipality.
 * The largest towns overall would all be suburbs of one city.
 */
export const selectNewsTowns = ({ from, to, route, towns }) => {
  const endpointAreas = [from, to].map(getAreaName);
  const sectionLengthM = route.distanceM / MAX_INTERMEDIATE_NEWS_TOWNS;
  const candidates = towns
    .filter((town) => !endpointAreas.includes(getAreaName(town)))
    .sort((first, second) => second.population - first.population);
  const largestTowns = Array.from({ length: MAX_INTERMEDIATE_NEWS_TOWNS }, (_, index) =>
    candidates.find((town) => Math.floor(town.routeDistanceM / sectionLengthM) === index),
  ).filter(Boolean);
  return removeDuplicates([from, ...largestTowns, to], getAreaName);
};
