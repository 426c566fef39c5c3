import { getDistanceM, interpolatePoint } from '../../../src/domain/distance.js';

const MIN_CITY_POPULATION = 100_000;
const MAX_BOUNDARY_EDGE_LENGTH_M = 1000;

/** Assumes a constant density: 3 km for 100,000 inhabitants, and 10 km for a million. */
const getCityRadiusM = ({ population }) => 10 * Math.sqrt(population);

/** Marks the roads inside cities, where speed limits are lower and traffic is dense. */
export const markUrbanRoads = (network, { towns }) => {
  const cities = towns.all.filter(({ population }) => population >= MIN_CITY_POPULATION);
  const isInCity = (point) =>
    cities.some((city) => getDistanceM(city, point) <= getCityRadiusM(city));

  // An edge that leaves a city is bisected. A Set's iterator also visits the added halves.
  for (const edge of network.edges) {
    const isUrban = isInCity(edge.from);
    const crossesBoundary = !edge.attributes.ferry && isUrban !== isInCity(edge.to);
    if (crossesBoundary && edge.lengthM > MAX_BOUNDARY_EDGE_LENGTH_M) {
      network.splitEdge(edge, interpolatePoint(edge.from, edge.to, 0.5));
    } else {
      edge.attributes = { ...edge.attributes, isUrban };
    }
  }
};
