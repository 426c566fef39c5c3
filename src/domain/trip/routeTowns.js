import { ROUTE_PROXIMITY_M } from './routeIndex';
import { WEATHER_SAMPLE_INTERVAL_M } from './routeSampling';

// Every point of the corridor is within this distance of a weather sample.
const SEARCH_RADIUS_M = WEATHER_SAMPLE_INTERVAL_M / 2 + ROUTE_PROXIMITY_M;
// Every town is then a candidate for one weather sample.
const MAX_LANDMARK_DISTANCE_M = WEATHER_SAMPLE_INTERVAL_M / 2;
// Bounds the length of the news query.
const MAX_INTERMEDIATE_NEWS_TOWNS = 6;

const comparePopulations = (first, second) => second.population - first.population;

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

/** Returns the largest town within 10 km along the route, which a driver is likeliest to know. */
export const findLandmarkTown = (towns, routeDistanceM) =>
  towns
    .filter((town) => Math.abs(town.routeDistanceM - routeDistanceM) <= MAX_LANDMARK_DISTANCE_M)
    .sort(comparePopulations)[0];

/** Returns the name by which a position on the route is described. */
export const findTownName = ({ towns, weatherSamples }, routeDistanceM) => {
  const nearestSample = weatherSamples[Math.round(routeDistanceM / WEATHER_SAMPLE_INTERVAL_M)];
  return (findLandmarkTown(towns, routeDistanceM) ?? nearestSample.town).name;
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
    .sort(comparePopulations);
  const largestTowns = Array.from({ length: MAX_INTERMEDIATE_NEWS_TOWNS }, (_, index) =>
    candidates.find((town) => Math.floor(town.routeDistanceM / sectionLengthM) === index),
  ).filter(Boolean);
  return removeDuplicates([from, ...largestTowns, to], getAreaName);
};
