import KDBush from 'kdbush';

import { getDistanceM, METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../distance';

export const ROUTE_PROXIMITY_M = 5000;

// A longitude degree is shorter at the northern edge of the search box than at its centre.
const SEARCH_BOX_LAT_DEGREES = (1.01 * ROUTE_PROXIMITY_M) / METRES_PER_LATITUDE_DEGREE;
// Without a JIT compiler, scanning the default leaf of 64 points dominates a range query.
const LEAF_SIZE = 8;

/**
 * Indexes the 1 km samples of a route. `locatePoint` returns the position of the sample nearest to
 * a point as `{ routeDistanceM, offsetM }`, or null when no sample is within 5 km.
 */
export const createRouteIndex = (samples) => {
  const spatialIndex = new KDBush(samples.length, LEAF_SIZE);
  samples.forEach(({ lat, lon }) => spatialIndex.add(lon, lat));
  spatialIndex.finish();

  const locatePoint = (point) => {
    const { lat, lon } = point;
    const lonDegrees = SEARCH_BOX_LAT_DEGREES / Math.cos(lat * RADIANS_PER_DEGREE);
    let position = null;

    spatialIndex
      .range(
        lon - lonDegrees,
        lat - SEARCH_BOX_LAT_DEGREES,
        lon + lonDegrees,
        lat + SEARCH_BOX_LAT_DEGREES,
      )
      .forEach((sampleIndex) => {
        const offsetM = getDistanceM(point, samples[sampleIndex]);
        if (offsetM <= (position?.offsetM ?? ROUTE_PROXIMITY_M)) {
          position = { routeDistanceM: samples[sampleIndex].routeDistanceM, offsetM };
        }
      });
    return position;
  };

  return { locatePoint };
};
