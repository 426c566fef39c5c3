const MAX_ACCESS_LENGTH_M = 8000;
// Natural Earth's roads are this far off their true position, which is often in the water.
const POSITION_TOLERANCE_M = 2000;

/** Joins each town to the nearest point of a mapped road. */
export const addAccessRoads = (network, { towns, crossesWater }) => {
  for (const town of towns.all) {
    const target = network
      .findProjections(town, MAX_ACCESS_LENGTH_M)
      .filter(({ edge }) => edge.attributes.kind === 'road')
      .find(
        ({ point, distanceM }) => distanceM <= POSITION_TOLERANCE_M || !crossesWater(town, point),
      );
    if (target) {
      network.addEdge(town, network.splitEdge(target.edge, target.point), {
        kind: 'estimated',
        roadClass: 'access',
        countryCode: town.countryCode,
      });
    }
  }
};
