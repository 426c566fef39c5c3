import { getLineLengthM } from '../../../domain/distance';
import { findLegs } from '../findLegs';
import { COORDINATE_SCALE, EDGE_KINDS, getDrivingTimeS } from '../graphFormat';
import { createRoadGraph } from '../roadGraph';

const SOUTH = { lat: 60, lon: 15 };
const NORTH = { lat: 61, lon: 15 };
const EAST = { lat: 60.5, lon: 15.5 };

/** Builds a graph of straight edges, each given as `{ from, to, speedKmh, kind }`. */
const buildGraph = (edges) => {
  const edgePoints = edges.flatMap(({ from, to }) => [from, to]);
  const nodes = [...new Set(edgePoints)];
  const edgeLengthsM = edges.map(({ from, to }) => getLineLengthM([from, to]));
  return createRoadGraph({
    nodeLats: nodes.map(({ lat }) => lat * COORDINATE_SCALE),
    nodeLons: nodes.map(({ lon }) => lon * COORDINATE_SCALE),
    edgeNodes: edgePoints.map((point) => nodes.indexOf(point)),
    edgeLengthsM,
    edgeDurationsS: edges.map(({ speedKmh = 100 }, edge) =>
      getDrivingTimeS(edgeLengthsM[edge], speedKmh),
    ),
    edgeKinds: edges.map(({ kind = 'road' }) => EDGE_KINDS.indexOf(kind)),
    edgeShapes: edges.map(() => ''),
    ferryNames: {},
  });
};

const listPoints = (legs) => legs.flatMap(({ points }) => points);

describe('findLegs', () => {
  const buildTriangle = (directSpeedKmh) =>
    buildGraph([
      { from: SOUTH, to: NORTH, speedKmh: directSpeedKmh },
      { from: SOUTH, to: EAST },
      { from: NORTH, to: EAST },
    ]);

  it('takes the longer road when it is faster', () => {
    expect(listPoints(findLegs(buildTriangle(60), SOUTH, NORTH))).toContainEqual(EAST);
  });

  it('takes the slower road when it is shorter in time', () => {
    expect(listPoints(findLegs(buildTriangle(95), SOUTH, NORTH))).not.toContainEqual(EAST);
  });

  it.each([
    ['along', 60.4, 60.6],
    ['against', 60.6, 60.4],
  ])('uses only the needed part of one edge, %s its direction', (_, fromLat, toLat) => {
    const graph = buildGraph([{ from: SOUTH, to: NORTH }]);

    const legs = findLegs(graph, { lat: fromLat, lon: 15 }, { lat: toLat, lon: 15 });

    const roadLeg = legs.find(({ kind }) => kind === 'road');
    expect(roadLeg.points.map(({ lat }) => lat)).toEqual([
      expect.closeTo(fromLat),
      expect.closeTo(toLat),
    ]);
    expect(roadLeg.lengthM).toBeCloseTo(graph.edgeLengthsM[0] / 5, 0);
  });

  it('joins a slightly more distant road when the nearest one is a detour', () => {
    const deadEnd = { lat: 60.5, lon: 15.02 };
    const graph = buildGraph([
      { from: SOUTH, to: NORTH },
      { from: SOUTH, to: deadEnd },
    ]);

    expect(listPoints(findLegs(graph, deadEnd, NORTH))).not.toContainEqual(SOUTH);
  });

  it('does not board a ferry in mid-crossing', () => {
    const graph = buildGraph([
      { from: SOUTH, to: NORTH, kind: 'ferry' },
      { from: NORTH, to: { lat: 61.1, lon: 15 } },
    ]);

    expect(findLegs(graph, { lat: 60.5, lon: 15 }, NORTH)).toBeNull();
  });

  it('accepts an end up to 30 km from a road', () => {
    const graph = buildGraph([{ from: SOUTH, to: NORTH }]);

    expect(findLegs(graph, SOUTH, { lat: 61.26, lon: 15 })).not.toBeNull();
    expect(findLegs(graph, SOUTH, { lat: 61.28, lon: 15 })).toBeNull();
  });

  it('goes straight between two points that are closer to each other than to a road', () => {
    const graph = buildGraph([{ from: SOUTH, to: NORTH }]);
    const points = [60.5, 60.6].map((lat) => ({ lat, lon: 15.3 }));

    expect(findLegs(graph, ...points)).toMatchObject([{ kind: 'estimated', points }]);
  });
});
