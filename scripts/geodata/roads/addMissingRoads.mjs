import { MISSING_ROADS } from './corrections/missingRoads.mjs';

/** Adds a straight edge between each two consecutive towns of a row. */
export const addMissingRoads = (network, { towns }) => {
  for (const [, roadClass, townList] of MISSING_ROADS) {
    for (const [from, to] of towns.listLegs(townList)) {
      network.addEdge(from, to, { kind: 'estimated', roadClass, countryCode: from.countryCode });
    }
  }
};
