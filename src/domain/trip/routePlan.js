import { getCorridorCircles } from './corridorCircles';
import { createRouteIndex } from './routeIndex';
import {
  PROXIMITY_SAMPLE_INTERVAL_M,
  sampleRoute,
  WEATHER_SAMPLE_INTERVAL_M,
} from './routeSampling';
import { findLandmarkTown, findTownsPassed } from './routeTowns';

/** `place` is the nearest place, which tells the country and municipality. `town` is for display. */
const addPlaces = (samples, { from, to, towns }, geocode) =>
  Promise.all(
    samples.map(async (sample, index) => {
      const endpoint = { 0: from, [samples.length - 1]: to }[index];
      const place = endpoint ?? (await geocode.findNearestPlace(sample));
      const town = endpoint ?? findLandmarkTown(towns, sample.routeDistanceM) ?? place;
      return { ...sample, place, town };
    }),
  );

/**
 * Resolves to everything about a trip that depends on its route alone: the 1 km and 20 km samples,
 * the spatial index, the `circles` of the traffic query and the `towns` passed.
 * @param {{ from: object, to: object, route: import('./routeSampling').Route }} trip
 */
export const createRoutePlan = async ({ from, to, route }, geocode) => {
  const proximitySamples = sampleRoute(route, PROXIMITY_SAMPLE_INTERVAL_M);
  const routeIndex = createRouteIndex(proximitySamples);
  const samples = sampleRoute(route, WEATHER_SAMPLE_INTERVAL_M);
  const towns = await findTownsPassed(geocode, samples, routeIndex);
  return {
    from,
    to,
    route,
    proximitySamples,
    routeIndex,
    towns,
    weatherSamples: await addPlaces(samples, { from, to, towns }, geocode),
    circles: getCorridorCircles(proximitySamples),
  };
};
