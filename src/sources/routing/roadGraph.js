import polyline from '@mapbox/polyline';

import { COORDINATE_PRECISION, COORDINATE_SCALE, EDGE_KINDS } from './graphFormat';

/**
 * An arc is an edge in one direction, identified by the index of its first node in `edgeNodes`.
 * The arcs that leave a node form a linked list, which takes a single pass to build.
 *
 * @typedef {import('./graphFormat').RoadGraphData
 *   & { firstArcs: Int32Array, nextArcs: Int32Array }} RoadGraph
 *
 * @typedef {object} Leg A continuous part of a route.
 * @property {import('../../domain/distance').Point[]} points
 * @property {number} lengthM
 * @property {number} durationS
 * @property {'road' | 'estimated' | 'ferry'} kind
 * @property {string} [name] Of a ferry.
 */

export const NO_ARC = -1;

/** @returns {RoadGraph} */
export const createRoadGraph = (data) => {
  const { nodeLats, edgeNodes } = data;
  const firstArcs = new Int32Array(nodeLats.length).fill(NO_ARC);
  const nextArcs = new Int32Array(edgeNodes.length);
  for (let arc = 0; arc < edgeNodes.length; arc += 1) {
    nextArcs[arc] = firstArcs[edgeNodes[arc]];
    firstArcs[edgeNodes[arc]] = arc;
  }
  return { ...data, firstArcs, nextArcs };
};

export const getArcEdge = (arc) => Math.floor(arc / 2);

export const getArcEndNode = ({ edgeNodes }, arc) => edgeNodes[arc % 2 === 0 ? arc + 1 : arc - 1];

export const getEdgeNodes = ({ edgeNodes }, edge) => [edgeNodes[2 * edge], edgeNodes[2 * edge + 1]];

export const getNodePoint = ({ nodeLats, nodeLons }, node) => ({
  lat: nodeLats[node] / COORDINATE_SCALE,
  lon: nodeLons[node] / COORDINATE_SCALE,
});

/** @returns {Leg} The whole edge, from its first node to its second. */
export const getEdgeLeg = (graph, edge) => {
  const [start, end] = getEdgeNodes(graph, edge).map((node) => getNodePoint(graph, node));
  const shapePoints = polyline
    .decode(graph.edgeShapes[edge], COORDINATE_PRECISION)
    .map(([lat, lon]) => ({ lat, lon }));
  return {
    points: [start, ...shapePoints, end],
    lengthM: graph.edgeLengthsM[edge],
    durationS: graph.edgeDurationsS[edge],
    kind: EDGE_KINDS[graph.edgeKinds[edge]],
    name: graph.ferryNames[edge],
  };
};
