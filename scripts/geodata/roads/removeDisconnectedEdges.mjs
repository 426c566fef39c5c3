import { findMainComponent } from './connectRemoteTowns.mjs';

/** Removes every edge outside the main component, so that any two edges are connected. */
export const removeDisconnectedEdges = (network, inputs) => {
  const mainComponent = findMainComponent(network, inputs);
  [...network.edges].filter((edge) => !mainComponent.has(edge.from)).forEach(network.removeEdge);
};
