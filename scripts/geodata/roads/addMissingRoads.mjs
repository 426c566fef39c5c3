import { getDistanceM } from '../../../src/domain/distance.js';
import { MISSING_ROADS } from './corrections/missingRoads.mjs';

// A longer edge means that the gazetteer has only a distant namesake of the intended town.
const MAX_EDGE_LENGTH_M = 110_000;

/** Adds a straight edge between each two consecutive towns of a row. */
export const addMissingRoads = (network, { towns }) => {
  for (const [roadName, roadClass, townList] of MISSING_ROADS) {
    for (const [from, to] of towns.listLegs(townList)) {
      if (getDistanceM(from, to) > MAX_EDGE_LENGTH_M) {
        throw new Error(`Road ${roadName}: ${from.name}–${to.name} exceeds MAX_EDGE_LENGTH_M.`);
      }
      network.addEdge(from, to, { kind: 'estimated', roadClass, countryCode: from.countryCode });
    }
  }
};
