import { getDistanceM } from '../../../src/domain/distance.js';
import { UPGRADED_ROADS } from './corrections/upgradedRoads.mjs';
import { ROAD_CLASSES } from './costs.mjs';
import { findShortestPath } from './searchNetwork.mjs';

const MAX_DETOUR_FACTOR = 2;

const isSlowerClass = (roadClass, otherClass) =>
  ROAD_CLASSES[roadClass].speedKmh < ROAD_CLASSES[otherClass].speedKmh;

/** Raises the class of the mapped roads on the shortest path between the towns of each row. */
export const upgradeRoads = (network, { towns }) => {
  for (const [roadName, roadClass, townList] of UPGRADED_ROADS) {
    for (const [from, to] of towns.listLegs(townList)) {
      const maxLengthM = MAX_DETOUR_FACTOR * getDistanceM(from, to);
      const edges = findShortestPath(network.getNode(from), network.getNode(to), maxLengthM);
      if (!edges) {
        throw new Error(`Road ${roadName} has no mapped path from ${from.name} to ${to.name}.`);
      }
      for (const edge of edges) {
        if (
          edge.attributes.kind === 'road' &&
          isSlowerClass(edge.attributes.roadClass, roadClass)
        ) {
          edge.attributes = { ...edge.attributes, roadClass };
        }
      }
    }
  }
};
