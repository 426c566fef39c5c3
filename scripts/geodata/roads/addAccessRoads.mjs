import { getMaxPathLengthM, getNetworkDistanceM, searchNetwork } from './searchNetwork.mjs';

const MAX_ACCESS_LENGTH_M = 8000;
// Natural Earth's roads are this far off their true position, which is often in the water.
const POSITION_TOLERANCE_M = 2000;
const MAX_EXTRA_ACCESS_LENGTH_M = 5000;

export const createAccessAttributes = ({ countryCode }) => ({
  kind: 'estimated',
  roadClass: 'access',
  countryCode,
});

/** Adds an access road from `origin` to one result of `network.findProjections`. */
export const connectToRoad = (network, origin, { edge, point }) =>
  network.addEdge(origin, network.splitEdge(edge, point), createAccessAttributes(edge.attributes));

const findMappedRoads = (network, town, radiusM) =>
  network.findProjections(town, radiusM).filter(({ edge }) => edge.attributes.kind === 'road');

const findNearestRoad = (network, town, { crossesSea, crossesWater }) => {
  const roads = findMappedRoads(network, town, MAX_ACCESS_LENGTH_M);
  return (
    roads.find(
      ({ point, distanceM }) => distanceM <= POSITION_TOLERANCE_M || !crossesWater(town, point),
    ) ??
    // Some northern lakes are displaced in GSHHS, so that towns such as Abisko lie in them.
    roads.find(({ point }) => !crossesSea(town, point))
  );
};

const findRoadBehindDetour = (network, town, { crossesWater }) => {
  const visits = searchNetwork(network.getNode(town), getMaxPathLengthM(MAX_EXTRA_ACCESS_LENGTH_M));
  return findMappedRoads(network, town, MAX_EXTRA_ACCESS_LENGTH_M).find(
    (road) =>
      getNetworkDistanceM(visits, road) > getMaxPathLengthM(road.distanceM) &&
      !crossesWater(town, road.point),
  );
};

/** Joins each town to the nearest mapped road, and to other close roads such as its bypass. */
export const addAccessRoads = (network, inputs) => {
  for (const town of inputs.towns.all) {
    let road = findNearestRoad(network, town, inputs);
    while (road) {
      connectToRoad(network, town, road);
      road = findRoadBehindDetour(network, town, inputs);
    }
  }
};
