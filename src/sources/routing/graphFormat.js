/**
 * The content of src/assets/roadGraph.json. Edges are undirected.
 *
 * @typedef {object} RoadGraphData
 * @property {number[]} nodeLats Degrees times COORDINATE_SCALE.
 * @property {number[]} nodeLons
 * @property {number[]} edgeNodes Edge `i` joins the nodes at `2 * i` and `2 * i + 1`.
 * @property {number[]} edgeLengthsM Driving lengths, never shorter than the geometry.
 * @property {number[]} edgeDurationsS
 * @property {number[]} edgeKinds Indices into EDGE_KINDS.
 * @property {string[]} edgeShapes The points between an edge's nodes, as an encoded polyline.
 * @property {Record<number, string>} ferryNames By edge index.
 */

export const COORDINATE_PRECISION = 4;
export const COORDINATE_SCALE = 10 ** COORDINATE_PRECISION;
export const EDGE_KINDS = ['road', 'estimated', 'ferry'];

/** The speed of the fastest road class. The search's heuristic relies on it as an upper bound. */
export const MAX_SPEED_KMH = 105;

export const getDrivingTimeS = (lengthM, speedKmh) => (lengthM * 3.6) / speedKmh;
