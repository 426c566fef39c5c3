import {
  getDistanceM,
  getNearestFraction,
  METRES_PER_LATITUDE_DEGREE,
} from '../../domain/distance';
import { COORDINATE_SCALE, EDGE_KINDS } from './graphFormat';
import { getPointAt } from './legs';
import { getEdgeLeg, getEdgeNodes, getNodePoint } from './roadGraph';

/**
 * @typedef {object} Snap The point of an edge that is nearest to an end of a trip.
 * @property {number} edge
 * @property {[number, number]} nodes The edge's first and second node.
 * @property {import('./roadGraph').Leg} edgeLeg
 * @property {number} position A fractional index into `edgeLeg.points`.
 * @property {import('../../domain/distance').Point} point
 * @property {number} offsetM The distance from the end of the trip to `point`.
 */

// The nearest edge may lead the wrong way, so the search also gets the slightly more distant ones.
const ALTERNATIVE_MARGIN_M = 2000;
// Most trips end near a road, and a small radius decodes few edges. Beyond the last radius, a
// straight leg would cross mountains or open sea.
const SEARCH_RADII_M = [3000, 30_000];

const FERRY_KIND = EDGE_KINDS.indexOf('ferry');
const METRES_PER_LATITUDE_UNIT = METRES_PER_LATITUDE_DEGREE / COORDINATE_SCALE;

/** Returns a superset of the edges within `radiusM`: no edge extends beyond its own length. */
const listCandidateEdges = (graph, origin, radiusM) => {
  const { nodeLats, edgeNodes, edgeLengthsM, edgeKinds } = graph;
  const originLat = origin.lat * COORDINATE_SCALE;
  const edges = [];
  for (let edge = 0; edge < edgeLengthsM.length; edge += 1) {
    const node = edgeNodes[2 * edge];
    const reachM = edgeLengthsM[edge] + radiusM;
    // The latitude test is redundant, but rejects most edges without trigonometry.
    if (
      Math.abs(nodeLats[node] - originLat) * METRES_PER_LATITUDE_UNIT <= reachM &&
      getDistanceM(origin, getNodePoint(graph, node)) <= reachM &&
      edgeKinds[edge] !== FERRY_KIND
    ) {
      edges.push(edge);
    }
  }
  return edges;
};

const snapToEdge = (graph, origin, edge) => {
  const edgeLeg = getEdgeLeg(graph, edge);
  const { points } = edgeLeg;
  const nodes = getEdgeNodes(graph, edge);
  return points
    .slice(1)
    .map((end, index) => {
      const position = index + getNearestFraction(origin, points[index], end);
      const point = getPointAt(points, position);
      return { edge, nodes, edgeLeg, position, point, offsetM: getDistanceM(origin, point) };
    })
    .reduce((nearest, snap) => (snap.offsetM < nearest.offsetM ? snap : nearest));
};

/** @returns {Snap[]} The points at which a trip can join the graph; none when it is too far. */
export const snapToGraph = (graph, origin, [radiusM, ...widerRadiiM] = SEARCH_RADII_M) => {
  const snaps = listCandidateEdges(graph, origin, radiusM + ALTERNATIVE_MARGIN_M).map((edge) =>
    snapToEdge(graph, origin, edge),
  );
  const minOffsetM = Math.min(...snaps.map(({ offsetM }) => offsetM));
  if (minOffsetM <= radiusM) {
    return snaps.filter(({ offsetM }) => offsetM <= minOffsetM + ALTERNATIVE_MARGIN_M);
  }
  return widerRadiiM.length > 0 ? snapToGraph(graph, origin, widerRadiiM) : [];
};
