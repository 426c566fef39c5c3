import TinyQueue from 'tinyqueue';

import { getOppositeNode } from './network.mjs';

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
