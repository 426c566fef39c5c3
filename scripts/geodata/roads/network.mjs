import {
  getDistanceM,
  getNearestFraction,
  interpolatePoint,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../src/domain/distance.js';
import { COORDINATE_SCALE } from '../../../src/sources/routing/graphFormat.js';

/**
 * @typedef {{ lat: number, lon: number, edges: Set<Edge> }} Node
 * @typedef {object} Edge A straight line, or a whole ferry crossing.
 * @property {Node} from
 * @property {Node} to
 * @property {number} lengthM
 * @property {object} attributes `{ kind, roadClass, countryCode, isDetailed, isUrban }` for a road,
 *   `{ kind, ferry }` for a ferry.
 */

const CELLS_PER_DEGREE = 10;

const roundCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;

const listCellIndices = (firstDegrees, secondDegrees) => {
  const minIndex = Math.floor(Math.min(firstDegrees, secondDegrees) * CELLS_PER_DEGREE);
  const maxIndex = Math.floor(Math.max(firstDegrees, secondDegrees) * CELLS_PER_DEGREE);
  return Array.from({ length: maxIndex - minIndex + 1 }, (_, offset) => minIndex + offset);
};

const listCellKeys = (corner, oppositeCorner) =>
  listCellIndices(corner.lat, oppositeCorner.lat).flatMap((row) =>
    listCellIndices(corner.lon, oppositeCorner.lon).map((column) => `${row},${column}`),
  );

export const getOppositeNode = (edge, node) => (edge.from === node ? edge.to : edge.from);

/** Returns the mutable, undirected network that the build steps edit, with a grid index. */
export const createNetwork = () => {
  const nodesByKey = new Map();
  const edges = new Set();
  const edgesByCell = new Map();

  /** Returns the node at `point`, and creates it if needed. Equal coordinates share one node. */
  const getNode = (point) => {
    const lat = roundCoordinate(point.lat);
    const lon = roundCoordinate(point.lon);
    const key = `${lat},${lon}`;
    if (!nodesByKey.has(key)) {
      nodesByKey.set(key, { lat, lon, edges: new Set() });
    }
    return nodesByKey.get(key);
  };

  const listNodes = () => [...nodesByKey.values()].filter((node) => node.edges.size > 0);

  const addEdge = (fromPoint, toPoint, attributes) => {
    const from = getNode(fromPoint);
    const to = getNode(toPoint);
    if (from === to) {
      return;
    }
    const edge = { from, to, lengthM: getDistanceM(from, to), attributes };
    [edges, from.edges, to.edges].forEach((edgeSet) => edgeSet.add(edge));
    for (const key of listCellKeys(from, to)) {
      edgesByCell.set(key, (edgesByCell.get(key) ?? new Set()).add(edge));
    }
  };

  const removeEdge = (edge) => {
    [edges, edge.from.edges, edge.to.edges].forEach((edgeSet) => edgeSet.delete(edge));
    listCellKeys(edge.from, edge.to).forEach((key) => edgesByCell.get(key).delete(edge));
  };

  /** Replaces `edge` with two edges that meet at `point`, and returns their common node. */
  const splitEdge = (edge, point) => {
    removeEdge(edge);
    addEdge(edge.from, point, edge.attributes);
    addEdge(point, edge.to, edge.attributes);
    return getNode(point);
  };

  /** Returns the edges, except ferries, in the grid cells that overlap a bounding box. */
  const findEdgesInBox = (corner, oppositeCorner) => {
    const cellEdges = listCellKeys(corner, oppositeCorner).flatMap((key) => [
      ...(edgesByCell.get(key) ?? []),
    ]);
    return [...new Set(cellEdges)].filter((edge) => !edge.attributes.ferry);
  };

  /** Returns `{ edge, point, distanceM }` for the edges within `radiusM`, nearest first. */
  const findProjections = (origin, radiusM) => {
    const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
    const lonRadius = latRadius / Math.cos(origin.lat * RADIANS_PER_DEGREE);
    return findEdgesInBox(
      { lat: origin.lat - latRadius, lon: origin.lon - lonRadius },
      { lat: origin.lat + latRadius, lon: origin.lon + lonRadius },
    )
      .map((edge) => {
        const fraction = getNearestFraction(origin, edge.from, edge.to);
        const point = interpolatePoint(edge.from, edge.to, fraction);
        return { edge, point, distanceM: getDistanceM(origin, point) };
      })
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((first, second) => first.distanceM - second.distanceM);
  };

  return {
    edges,
    getNode,
    listNodes,
    addEdge,
    removeEdge,
    splitEdge,
    findEdgesInBox,
    findProjections,
  };
};
