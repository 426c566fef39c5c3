import polylineCodec from '@mapbox/polyline';

import { SECOND_MS } from '../../lib/durations';
import { getDistanceM, interpolatePoint } from '../distance';

/**
 * @typedef {{ startM: number, endM: number, kind: 'road' | 'estimated' | 'ferry' }} RouteSegment
 * @typedef {{ polyline: string, distanceM: number, durationS: number, segments: RouteSegment[] }} Route
 * @typedef {{ lat: number, lon: number, routeDistanceM: number }} RouteSample
 */

export const PROXIMITY_SAMPLE_INTERVAL_M = 1000;
export const WEATHER_SAMPLE_INTERVAL_M = 20_000;

export const decodePolyline = (polyline) =>
  polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));

/** Returns the distance in metres from the start of `line` to each of its points. */
const getCumulativeDistancesM = (line) => {
  let totalM = 0;
  return line.map((point, index) => {
    totalM += index === 0 ? 0 : getDistanceM(line[index - 1], point);
    return totalM;
  });
};

/**
 * Returns a sample every `intervalM` along `line`, and always its start and its end.
 * @param {number} [nominalLengthM] The length that the samples' distances add up to, when it
 *   differs from the length of the geometry.
 * @returns {RouteSample[]}
 */
export const sampleLine = (line, intervalM, nominalLengthM) => {
  const distancesM = getCumulativeDistancesM(line);
  const geometryLengthM = distancesM.at(-1);
  const lengthM = nominalLengthM ?? geometryLengthM;
  const samples = [{ ...line[0], routeDistanceM: 0 }];
  let endIndex = 1;

  for (let routeDistanceM = intervalM; routeDistanceM < lengthM; routeDistanceM += intervalM) {
    const targetM = geometryLengthM * (routeDistanceM / lengthM);
    while (distancesM[endIndex] < targetM) {
      endIndex += 1;
    }
    const startM = distancesM[endIndex - 1];
    const fraction = (targetM - startM) / (distancesM[endIndex] - startM || 1);
    const { lat, lon } = interpolatePoint(line[endIndex - 1], line[endIndex], fraction);
    samples.push({ lat, lon, routeDistanceM });
  }
  samples.push({ ...line.at(-1), routeDistanceM: lengthM });
  return samples;
};

/** The polyline omits small bends, so distances are scaled to add up to `route.distanceM`. */
export const sampleRoute = (route, intervalM) =>
  sampleLine(decodePolyline(route.polyline), intervalM, route.distanceM);

/** Returns the segments of `route`, each with the `points` of the polyline that it covers. */
export const splitPolyline = (route) => {
  const line = decodePolyline(route.polyline);
  const distancesM = getCumulativeDistancesM(line);
  const findNearestIndex = (routeDistanceM) => {
    const targetM = distancesM.at(-1) * (routeDistanceM / route.distanceM);
    const errorsM = distancesM.map((distanceM) => Math.abs(distanceM - targetM));
    return errorsM.indexOf(Math.min(...errorsM));
  };
  return route.segments.map((segment) => ({
    ...segment,
    points: line.slice(findNearestIndex(segment.startM), findNearestIndex(segment.endM) + 1),
  }));
};

/** Returns the passing time in epoch milliseconds at `routeDistanceM` from the start of `route`. */
export const getPassingTimeMs = (route, departAtMs, routeDistanceM) =>
  departAtMs + route.durationS * SECOND_MS * (routeDistanceM / route.distanceM);
