import { interpolatePoint } from '../../../src/domain/distance.js';

const subtractPoints = (first, second) => ({
  lat: first.lat - second.lat,
  lon: first.lon - second.lon,
});

const getCrossProduct = (first, second) => first.lon * second.lat - first.lat * second.lon;

/** Returns the point at which the interiors of two edges intersect, or null. */
const findCrossing = (edge, otherEdge) => {
  if (new Set([edge.from, edge.to, otherEdge.from, otherEdge.to]).size < 4) {
    return null;
  }
  const direction = subtractPoints(edge.to, edge.from);
  const otherDirection = subtractPoints(otherEdge.to, otherEdge.from);
  const offset = subtractPoints(otherEdge.from, edge.from);
  const determinant = getCrossProduct(direction, otherDirection);
  const fractions = [otherDirection, direction].map(
    (vector) => getCrossProduct(offset, vector) / determinant,
  );
  return fractions.every((fraction) => fraction > 0 && fraction < 1)
    ? interpolatePoint(edge.from, edge.to, fractions[0])
    : null;
};

/** Creates a junction wherever two roads cross. */
export const splitAtCrossings = (network) => {
  // A Set's iterator also visits the halves that splitEdge adds, which may cross further edges.
  for (const edge of network.edges) {
    const otherEdge = network
      .findEdgesInBox(edge.from, edge.to)
      .find((candidate) => findCrossing(edge, candidate));
    if (otherEdge && !edge.attributes.ferry) {
      const crossing = findCrossing(edge, otherEdge);
      network.splitEdge(edge, crossing);
      network.splitEdge(otherEdge, crossing);
    }
  }
};
