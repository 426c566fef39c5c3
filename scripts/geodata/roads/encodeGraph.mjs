import polyline from '@mapbox/polyline';

import { getLineLengthM } from '../../../src/domain/distance.js';
import {
  COORDINATE_PRECISION,
  COORDINATE_SCALE,
  EDGE_KINDS,
} from '../../../src/sources/routing/graphFormat.js';
import { getEdgeCost } from './costs.mjs';
import { getOppositeNode } from './network.mjs';

const getCostKey = ({ attributes: { kind, roadClass, countryCode, isDetailed, isUrban } }) =>
  [kind, roadClass, countryCode, isDetailed, isUrban].join();

/** Tests whether `node` only continues one road, and can become a shape point. */
const isShapePoint = (node) => {
  const [first, second] = node.edges;
  return (
    node.edges.size === 2 && !first.attributes.ferry && getCostKey(first) === getCostKey(second)
  );
};

/** Merges the edges between each two junctions into one `{ points, attributes }` chain. */
const listChains = (junctions) => {
  const visitedEdges = new Set();
  const followChain = (node, edge) => {
    visitedEdges.add(edge);
    const nextNode = getOppositeNode(edge, node);
    const nextEdge = [...nextNode.edges].find((candidate) => candidate !== edge);
    return [node, ...(isShapePoint(nextNode) ? followChain(nextNode, nextEdge) : [nextNode])];
  };

  const chains = [];
  for (const junction of junctions) {
    for (const edge of junction.edges) {
      if (!visitedEdges.has(edge)) {
        const { attributes } = edge;
        const nodes = followChain(junction, edge);
        const points = attributes.ferry
          ? [edge.from, ...attributes.ferry.waypoints, edge.to]
          : nodes;
        chains.push({ points, attributes });
      }
    }
  }
  return chains;
};

const encodeShape = ({ points }) =>
  polyline.encode(
    points.slice(1, -1).map(({ lat, lon }) => [lat, lon]),
    COORDINATE_PRECISION,
  );

/** Returns the network as the RoadGraphData that src/sources/routing/graphFormat.js describes. */
export const encodeGraph = (network) => {
  const junctions = network.listNodes().filter((node) => !isShapePoint(node));
  const nodeIndices = new Map(junctions.map((node, index) => [node, index]));
  const chains = listChains(junctions);
  const costs = chains.map(({ points, attributes }) =>
    getEdgeCost(attributes, getLineLengthM(points)),
  );

  return {
    nodeLats: junctions.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
    nodeLons: junctions.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
    edgeNodes: chains.flatMap(({ points }) => [
      nodeIndices.get(points[0]),
      nodeIndices.get(points.at(-1)),
    ]),
    // Rounding up keeps the search's heuristic a lower bound.
    edgeLengthsM: costs.map(({ lengthM }) => Math.ceil(lengthM)),
    edgeDurationsS: costs.map(({ durationS }) => Math.ceil(durationS)),
    edgeKinds: chains.map(({ attributes }) => EDGE_KINDS.indexOf(attributes.kind)),
    edgeShapes: chains.map(encodeShape),
    ferryNames: Object.fromEntries(
      chains.flatMap(({ attributes: { ferry } }, index) => (ferry ? [[index, ferry.name]] : [])),
    ),
  };
};
