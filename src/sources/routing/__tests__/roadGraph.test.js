import graphData from '../../../assets/roadGraph.json';
import { getLineLengthM } from '../../../domain/distance';
import { getDrivingTimeS, MAX_SPEED_KMH } from '../graphFormat';
import { createRoadGraph, getArcEndNode, getEdgeLeg, NO_ARC } from '../roadGraph';

const graph = createRoadGraph(graphData);
const edgeLegs = graph.edgeKinds.map((_, edge) => getEdgeLeg(graph, edge));

describe('the bundled road graph', () => {
  it('is under 700 kB', () => {
    expect(Buffer.byteLength(JSON.stringify(graphData))).toBeLessThan(700_000);
  });

  it('has one connected component', () => {
    const reachedNodes = new Set([0]);
    for (const node of reachedNodes) {
      for (let arc = graph.firstArcs[node]; arc !== NO_ARC; arc = graph.nextArcs[arc]) {
        reachedNodes.add(getArcEndNode(graph, arc));
      }
    }

    expect(reachedNodes.size).toBe(graph.nodeLats.length);
  });

  it('has no edge shorter than its geometry, which snapping relies on', () => {
    expect(edgeLegs.filter(({ points, lengthM }) => lengthM < getLineLengthM(points))).toEqual([]);
  });

  it('has no edge faster than MAX_SPEED_KMH, which the heuristic relies on', () => {
    const tooFastLegs = edgeLegs.filter(
      ({ points, durationS }) => durationS < getDrivingTimeS(getLineLengthM(points), MAX_SPEED_KMH),
    );

    expect(tooFastLegs).toEqual([]);
  });

  it('names exactly the ferry edges', () => {
    expect(edgeLegs.filter(({ name }) => name)).toEqual(
      edgeLegs.filter(({ kind }) => kind === 'ferry'),
    );
  });
});
