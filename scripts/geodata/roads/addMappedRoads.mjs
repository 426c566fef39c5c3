import { isInNordicRegion } from '../../../src/domain/countries.js';
import { interpolatePoint } from '../../../src/domain/distance.js';

const MAX_OFFSHORE_TOWN_DISTANCE_M = 40_000;
// This part of the data set keeps a road's curves. The other parts are smoothed.
const DETAILED_PART = 'europe_extra';

const classifyRoad = ({ type, expressway, level }) => {
  if (type === 'Major Highway' || expressway === 1) {
    return 'motorway';
  }
  if (level === 'E') {
    return 'trunk';
  }
  return type === 'Secondary Highway' ? 'primary' : 'secondary';
};

/** Adds each segment of Natural Earth's roads that lies in the Nordic region. */
export const addMappedRoads = (network, { roads, towns, findCountryCode }) => {
  for (const { geometry, properties } of roads) {
    const points = geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));
    points.slice(1).forEach((to, index) => {
      const midpoint = interpolatePoint(points[index], to, 0.5);
      // Bridges and coastal roads lie outside the generalized outlines.
      const countryCode =
        findCountryCode(midpoint) ??
        towns.findWithin(midpoint, MAX_OFFSHORE_TOWN_DISTANCE_M)[0]?.countryCode;
      if (isInNordicRegion({ countryCode })) {
        network.addEdge(points[index], to, {
          kind: 'road',
          roadClass: classifyRoad(properties),
          countryCode,
          isDetailed: properties.ne_part === DETAILED_PART,
        });
      }
    });
  }
};
