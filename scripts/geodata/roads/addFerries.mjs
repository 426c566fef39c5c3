import { getDistanceM } from '../../../src/domain/distance.js';
import { connectToRoad, createAccessAttributes } from './addAccessRoads.mjs';
import { FERRIES } from './corrections/ferries.mjs';

const MAX_PORT_ACCESS_LENGTH_M = 20_000;

/** Joins `port` to the nearest road on its own shore or, on an island without one, to a town. */
const connectPort = (network, [port, oppositePort], { towns, crossesWater }) => {
  const isOnPortShore = (point) =>
    getDistanceM(point, port) < getDistanceM(point, oppositePort) && !crossesWater(port, point);
  const road = network
    .findProjections(port, MAX_PORT_ACCESS_LENGTH_M)
    .find(({ point }) => isOnPortShore(point));
  if (road) {
    connectToRoad(network, port, road);
    return;
  }
  const town = towns.findWithin(port, MAX_PORT_ACCESS_LENGTH_M).find(isOnPortShore);
  if (!town) {
    throw new Error(`The port at ${port.lat}, ${port.lon} has no road or town near it.`);
  }
  network.addEdge(port, town, createAccessAttributes(town));
};

/** Adds each ferry as one edge, which has no junction with the lines that it crosses. */
export const addFerries = (network, inputs) => {
  for (const [name, crossingMinutes, ...positions] of FERRIES) {
    const points = positions.map(([lat, lon]) => ({ lat, lon }));
    const ports = [points[0], points.at(-1)];
    connectPort(network, ports, inputs);
    connectPort(network, ports.toReversed(), inputs);
    const ferry = { name, crossingMinutes, waypoints: points.slice(1, -1) };
    network.addEdge(...ports, { kind: 'ferry', ferry });
  }
};
