import TinyQueue from 'tinyqueue';

import { getDistanceM } from '../../../src/domain/distance.js';
import { getOppositeNode } from './network.mjs';

const MAX_DETOUR_FACTOR = 1.6;
const DETOUR_ALLOWANCE_M = 2000;

/** Returns the length above which a path between points `distanceM` apart counts as a detour. */
export const getMaxPathLengthM = (distanceM) => MAX_DETOUR_FACTOR * distanceM + DETOUR_ALLOWANCE_M;

/**
 * Runs Dijkstra's algorithm by length from `start`, up to `maxLengthM`.
 * Returns a Map from each reached node to `{ lengthM, edge }`, where `edge` leads to that node.
 */
export const searchNetwork = (start, maxLengthM = Infinity) => {
  const visits = new Map();
  const queue = new TinyQueue(
    [{ node: start, lengthM: 0, edge: null }],
    (first, second) => first.lengthM - second.lengthM,
  );
  while (queue.length > 0 && queue.peek().lengthM <= maxLengthM) {
    const visit = queue.pop();
    if (!visits.has(visit.node)) {
      visits.set(visit.node, visit);
      for (const edge of visit.node.edges) {
        const node = getOppositeNode(edge, visit.node);
        queue.push({ node, lengthM: visit.lengthM + edge.lengthM, edge });
      }
    }
  }
  return visits;
};

/** Returns the path length from the start of a search to `point` on `edge`, or Infinity. */
export const getNetworkDistanceM = (visits, { edge, point }) =>
  Math.min(
    ...[edge.from, edge.to].map(
      (node) => (visits.get(node)?.lengthM ?? Infinity) + getDistanceM(node, point),
    ),
  );

/** Returns the edges of the shortest path, or null when none is within `maxLengthM`. */
export const findShortestPath = (start, end, maxLengthM) => {
  const visits = searchNetwork(start, maxLengthM);
  if (!visits.has(end)) {
    return null;
  }
  const edges = [];
  for (let node = end; node !== start; node = getOppositeNode(edges.at(-1), node)) {
    edges.push(visits.get(node).edge);
  }
  return edges;
};
