import {
  getDistanceM,
  getDistanceToLineM,
  interpolatePoint,
} from '../../../src/domain/distance.js';
import { getMaxPathLengthM, searchNetwork } from './searchNetwork.mjs';

const MAX_LENGTH_M = 50_000;
// A straight line between Norwegian towns usually crosses a mountain.
const MAX_NORWEGIAN_LENGTH_M = 20_000;
const FERRY_CORRIDOR_M = 3000;

const isShortEnough = ({ from, to, lengthM }) =>
  lengthM <= MAX_NORWEGIAN_LENGTH_M || ![from.countryCode, to.countryCode].includes('NO');

/** Tests the Gabriel condition: no third town in the circle whose diameter is the pair. */
const areNeighbours = (towns, { from, to, lengthM }) =>
  towns
    .findWithin(interpolatePoint(from, to, 0.5), lengthM / 2)
    .every((town) => town === from || town === to);

/** A strait can be narrow enough to pass the water test, and still have no bridge. */
const bypassesFerry = (ferryEdges, line) =>
  ferryEdges.some(({ from, to }) =>
    [from, to].every((port) => getDistanceToLineM(port, line) <= FERRY_CORRIDOR_M),
  );

/** Adds a straight edge between neighbouring towns that the network joins only by a detour. */
export const addLocalRoads = (network, { towns, crossesWater }) => {
  const ferryEdges = [...network.edges].filter(({ attributes }) => attributes.ferry);
  const pairs = towns.all
    .flatMap((from) =>
      towns
        .findWithin(from, MAX_LENGTH_M)
        .filter((to) => from.id < to.id)
        .map((to) => ({ from, to, lengthM: getDistanceM(from, to) })),
    )
    .filter((pair) => isShortEnough(pair) && areNeighbours(towns, pair))
    .sort((first, second) => first.lengthM - second.lengthM);

  for (const { from, to, lengthM } of pairs) {
    const visits = searchNetwork(network.getNode(from), getMaxPathLengthM(lengthM));
    const isMissing = !visits.has(network.getNode(to));
    if (isMissing && !crossesWater(from, to) && !bypassesFerry(ferryEdges, [from, to])) {
      const { countryCode } = from;
      network.addEdge(from, to, { kind: 'estimated', roadClass: 'local', countryCode });
    }
  }
};
