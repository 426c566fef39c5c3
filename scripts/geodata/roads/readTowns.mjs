import { readFileSync } from 'node:fs';

import { isInNordicRegion } from '../../../src/domain/countries.js';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE } from '../../../src/domain/distance.js';

const readRows = (fileName) =>
  JSON.parse(readFileSync(new URL(`../../../src/assets/${fileName}`, import.meta.url))).rows;

/** Returns the Nordic places of the bundled gazetteer, with lookups by position and by name. */
export const readTowns = () => {
  const all = ['gazetteer.json', 'resorts.json']
    .flatMap(readRows)
    .map(([lat, lon, id, name, countryCode, population]) => ({
      lat,
      lon,
      id: String(id),
      name,
      countryCode,
      population,
    }))
    .filter(isInNordicRegion);

  /** Returns the towns within `radiusM` of `point`, nearest first. */
  const findWithin = (point, radiusM) =>
    all
      .filter((town) => Math.abs(town.lat - point.lat) * METRES_PER_LATITUDE_DEGREE <= radiusM)
      .filter((town) => getDistanceM(point, town) <= radiusM)
      .sort((first, second) => getDistanceM(point, first) - getDistanceM(point, second));

  const findByName = (name) => {
    const namesakes = all.filter((town) => town.name === name);
    if (namesakes.length === 0) {
      throw new Error(`The gazetteer has no Nordic town named "${name}".`);
    }
    return namesakes;
  };

  /** Returns the `[from, to]` pairs along "A, B, C". Of namesakes, the nearest pair is meant. */
  const listLegs = (townList) => {
    const candidates = townList.split(', ').map(findByName);
    return candidates.slice(1).map((toTowns, index) => {
      const pairs = candidates[index].flatMap((from) => toTowns.map((to) => [from, to]));
      return pairs.sort((first, second) => getDistanceM(...first) - getDistanceM(...second))[0];
    });
  };

  return { all, findWithin, findByName, listLegs };
};
