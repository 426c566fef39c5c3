import { FERRIES } from './corrections/ferries.mjs';

const MAX_PORT_ACCESS_LENGTH_M = 25_000;

/** Adds each ferry as one edge, and joins its ports to the nearest road on their own shore. */
export const addFerries = (network, { crossesWater }) => {
  for (const [name, crossingMinutes, ...positions] of FERRIES) {
    const points = positions.map(([lat, lon]) => ({ lat, lon }));
    const ports = [points[0], points.at(-1)];
    const targets = ports.map((port) =>
      network
        .findProjections(port, MAX_PORT_ACCESS_LENGTH_M)
        .find(({ point }) => !crossesWater(port, point)),
    );
    targets.forEach((target, index) => {
      if (target) {
        const { countryCode } = target.edge.attributes;
        const junction = network.splitEdge(target.edge, target.point);
        network.addEdge(ports[index], junction, {
          kind: 'estimated',
          roadClass: 'access',
          countryCode,
        });
      }
    });
    const ferry = { name, crossingMinutes, waypoints: points.slice(1, -1) };
    network.addEdge(...ports, { kind: 'ferry', ferry });
  }
};
