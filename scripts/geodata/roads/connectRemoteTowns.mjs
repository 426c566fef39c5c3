import { connectToRoad } from './addAccessRoads.mjs';
import { searchNetwork } from './searchNetwork.mjs';

// Ascending radii connect a valley town by town, instead of each town straight to the highway.
const SEARCH_RADII_M = [10_000, 20_000, 30_000, 45_000, 60_000];

export const findMainComponent = (network, { towns }) =>
  searchNetwork(network.getNode(towns.findByName('Stockholm')[0]));

/** Joins each town outside the main component to the nearest point of it, over land. */
export const connectRemoteTowns = (network, inputs) => {
  let mainComponent = findMainComponent(network, inputs);
  for (const radiusM of SEARCH_RADII_M) {
    for (const town of inputs.towns.all) {
      const connectedNodes = mainComponent;
      const target =
        !connectedNodes.has(network.getNode(town)) &&
        network
          .findProjections(town, radiusM)
          .find(
            ({ edge, point }) => connectedNodes.has(edge.from) && !inputs.crossesWater(town, point),
          );
      if (target) {
        connectToRoad(network, town, target);
        mainComponent = findMainComponent(network, inputs);
      }
    }
  }
};
