import { getCorridorCircles } from './corridorCircles';
import { createRouteIndex } from './routeIndex';
import {
  PROXIMITY_SAMPLE_INTERVAL_M,
  sampleRoute,
  WEATHER_SAMPLE_INTERVAL_M,
} from './routeSampling';
import { findTownsPassed } from './routeTowns';

const addPlaces = (samples, { from, to }, geocode) =>
  Promise.all(
    samples.map(async (sample, index) => {
      const endpoint = { 0: from, [samples.length - 1]: to }[index];
      return { ...sample, place: endpoint ?? (await geocode.findNearestPlace(sample)) };
    }),
  );

/**
 * Resolves to everything about a trip that depends on its route alone: the samples, each weather
 * sample with its nearest `place`, their index, the traffic query's `circles` and the `towns`.
 * @param {{ from: object, to: object, route: import('./routeSampling').Route }} trip
 */
export const createRoutePlan = async ({ from, to, route }, geocode) => {
  const proximitySamples = sampleRoute(route, PROXIMITY_SAMPLE_INTERVAL_M);
  const routeIndex = createRouteIndex(proximitySamples);
  const weatherSamples = await addPlaces(
    sampleRoute(route, WEATHER_SAMPLE_INTERVAL_M),
    { from, to },
    geocode,
  );
  return {
    from,
    to,
    route,
    proximitySamples,
    routeIndex,
    weatherSamples,
    circles: getCorridorCircles(proximitySamples),
    towns: await findTownsPassed(geocode, weatherSamples, routeIndex),
  };
};
