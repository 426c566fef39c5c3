import { getNetworkDistanceM, searchNetwork } from './searchNetwork.mjs';

// Short gaps are digitizing errors in a road. Long ones are roads without geometry.
const PASSES = [
  { radiusM: 500, overrides: {} },
  { radiusM: 3000, overrides: {} },
  { radiusM: 10_000, overrides: { kind: 'estimated', roadClass: 'secondary' } },
];
const MIN_DETOUR_FACTOR = 5;
const MIN_DETOUR_M = 1000;

const getMinDetourM = (gapM) => Math.max(MIN_DETOUR_FACTOR * gapM, MIN_DETOUR_M);

/** Joins each dead end to the nearest road that the network reaches only by a long detour. */
export const closeGaps = (network, { crossesWater }) => {
  for (const { radiusM, overrides } of PASSES) {
    for (const node of network.listNodes()) {
      if (node.edges.size === 1) {
        const visits = searchNetwork(node, getMinDetourM(radiusM));
        const target = network
          .findProjections(node, radiusM)
          .find((gap) => getNetworkDistanceM(visits, gap) > getMinDetourM(gap.distanceM));
        if (target && !crossesWater(node, target.point)) {
          const [{ attributes }] = node.edges;
          const junction = network.splitEdge(target.edge, target.point);
          network.addEdge(node, junction, { ...attributes, ...overrides });
        }
      }
    }
  }
};
