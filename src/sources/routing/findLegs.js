import { getDistanceM } from '../../domain/distance';
import { findFastestPath } from './findFastestPath';
import { createOffGraphLeg, reverseLeg, sliceLeg, sumDurationsS } from './legs';
import { getArcEdge, getEdgeLeg } from './roadGraph';
import { snapToGraph } from './snapToGraph';

// Up to this distance, streets that the graph lacks may be faster than its main roads.
// It is less than the width of Öresund.
const MAX_STREET_TRIP_M = 3000;

/** Returns the legs from `origin` to both nodes of each edge that it snaps to. */
const listTerminals = (origin, snaps) =>
  snaps.flatMap(({ nodes, edgeLeg, position, point }) =>
    [0, edgeLeg.points.length - 1].map((nodePosition, index) => {
      const legs = [createOffGraphLeg(origin, point), sliceLeg(edgeLeg, position, nodePosition)];
      return { node: nodes[index], legs, durationS: sumDurationsS(legs) };
    }),
  );

const getArcLeg = (graph, arc) => {
  const edgeLeg = getEdgeLeg(graph, getArcEdge(arc));
  return arc % 2 === 0 ? edgeLeg : reverseLeg(edgeLeg);
};

const findLegsViaNodes = (graph, { from, to, fromSnaps, toSnaps }) => {
  const { source, arcs, target } = findFastestPath(graph, {
    sources: listTerminals(from, fromSnaps),
    targets: listTerminals(to, toSnaps),
    destination: to,
  });
  return [
    ...source.legs,
    ...arcs.map((arc) => getArcLeg(graph, arc)),
    ...target.legs.map(reverseLeg).reverse(),
  ];
};

const listSingleEdgeAlternatives = ({ from, to, fromSnaps, toSnaps }) =>
  fromSnaps.flatMap((fromSnap) =>
    toSnaps
      .filter(({ edge }) => edge === fromSnap.edge)
      .map((toSnap) => [
        createOffGraphLeg(from, fromSnap.point),
        sliceLeg(fromSnap.edgeLeg, fromSnap.position, toSnap.position),
        createOffGraphLeg(toSnap.point, to),
      ]),
  );

const getMinOffsetM = (snaps) => Math.min(...snaps.map(({ offsetM }) => offsetM));

const listOffGraphAlternatives = ({ from, to, fromSnaps, toSnaps }) => {
  const offGraphM = getMinOffsetM(fromSnaps) + getMinOffsetM(toSnaps);
  const isShortTrip = getDistanceM(from, to) <= Math.max(MAX_STREET_TRIP_M, offGraphM);
  return isShortTrip ? [[createOffGraphLeg(from, to)]] : [];
};

/** Returns the legs of the fastest route, or null when an end is too far from every road. */
export const findLegs = (graph, from, to) => {
  const trip = { from, to, fromSnaps: snapToGraph(graph, from), toSnaps: snapToGraph(graph, to) };
  if (trip.fromSnaps.length === 0 || trip.toSnaps.length === 0) {
    return null;
  }
  const alternatives = [
    ...listOffGraphAlternatives(trip),
    ...listSingleEdgeAlternatives(trip),
    findLegsViaNodes(graph, trip),
  ];
  return alternatives.sort((first, second) => sumDurationsS(first) - sumDurationsS(second))[0];
};
