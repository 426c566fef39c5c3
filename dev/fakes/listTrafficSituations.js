import { getDistanceM, interpolatePoint } from '../../src/domain/distance';
import { DAY_MS, HOUR_MS } from '../../src/lib/durations';
import {
  CURRENT_REPORTS,
  LONG_TERM_ROAD_REPORTS,
  LONG_TERM_STREET_REPORTS,
  MUNICIPALITIES_BY_ROAD,
  STREET_NAMES,
} from './data/trafficReports';
import { listOccurrences } from './listOccurrences';

const CURRENT_DURATION_MS = 4 * HOUR_MS;
const LONG_TERM_DURATION_MS = 90 * DAY_MS;
const LONG_TERM_MIN_AGE_MS = 8 * DAY_MS;
const LARGE_TOWN_POPULATION = 40_000;
const CITY_POPULATION = 250_000;
const STRETCH_LENGTH_M = 800;
// About 20 current situations nationwide, a handful of them accidents, as on a usual day.
const ROAD_INTERVAL_MS = 12 * CURRENT_DURATION_MS;
const TOWN_INTERVAL_MS = 6 * CURRENT_DURATION_MS;
const CITY_INTERVAL_MS = 3 * CURRENT_DURATION_MS;
// This stream always has a situation in progress, so that the default position shows one.
const BUSY_ROAD_SEED = 'E6 Göteborg';
const BUSY_ROAD_INTERVAL_MS = CURRENT_DURATION_MS / 2;

// Roads curve, so a position on the straight line between two towns stays near the first one.
const createRoadSite = (roadNumber, town, nextTown) => (random) => {
  const legLengthM = getDistanceM(town, nextTown);
  const offsetM = random.getNumber(1000, 4000);
  return {
    roadNumber,
    description: `${roadNumber} vid ${town.seatName} i riktning mot ${nextTown.seatName}`,
    line: [offsetM, offsetM + STRETCH_LENGTH_M].map((distanceM) =>
      interpolatePoint(town, nextTown, distanceM / legLengthM),
    ),
  };
};

const createStreetSite = (town) => (random) => {
  const lat = town.lat + random.getNumber(-0.012, 0.012);
  const lon = town.lon + random.getNumber(-0.02, 0.02);
  return {
    description: `${random.pickItem(STREET_NAMES)} i ${town.seatName}`,
    line: [
      { lat, lon },
      { lat: lat + 0.001, lon: lon + 0.003 },
    ],
  };
};

/** A stream produces one situation per `intervalMs`, at a site that `createSite` picks. */
const createCurrentStream = (seed, createSite, intervalMs) => ({
  seed,
  createSite,
  intervalMs,
  reports: CURRENT_REPORTS,
  durationMs: CURRENT_DURATION_MS,
  minAgeMs: 0,
});

const createLongTermStream = (seed, createSite, reports) => ({
  seed: `${seed} long-term`,
  createSite,
  intervalMs: LONG_TERM_DURATION_MS * 0.6,
  reports,
  durationMs: LONG_TERM_DURATION_MS,
  minAgeMs: LONG_TERM_MIN_AGE_MS,
});

const listRoadStreams = (gazetteer) =>
  Object.entries(MUNICIPALITIES_BY_ROAD).flatMap(([roadNumber, names]) => {
    const towns = names.split(' ').map(gazetteer.findMunicipality);
    return towns.flatMap((town, index) => {
      const seed = `${roadNumber} ${town.name}`;
      const createSite = createRoadSite(roadNumber, town, towns[index + 1] ?? towns[index - 1]);
      const intervalMs = seed === BUSY_ROAD_SEED ? BUSY_ROAD_INTERVAL_MS : ROAD_INTERVAL_MS;
      return [
        createCurrentStream(seed, createSite, intervalMs),
        createLongTermStream(seed, createSite, LONG_TERM_ROAD_REPORTS),
      ];
    });
  });

const listStreetStreams = (gazetteer) =>
  gazetteer.listMunicipalities().flatMap((town) => {
    const { population } = gazetteer.findNearestPlace(town);
    if (population < LARGE_TOWN_POPULATION) {
      return [];
    }
    const intervalMs = population < CITY_POPULATION ? TOWN_INTERVAL_MS : CITY_INTERVAL_MS;
    return [
      createCurrentStream(town.name, createStreetSite(town), intervalMs),
      createLongTermStream(town.name, createStreetSite(town), LONG_TERM_STREET_REPORTS),
    ];
  });

/** Returns the invented situations of the whole country that are in progress at `nowMs`. */
export const listTrafficSituations = (gazetteer, nowMs) =>
  [...listRoadStreams(gazetteer), ...listStreetStreams(gazetteer)].flatMap(
    ({ seed, createSite, intervalMs, reports, durationMs, minAgeMs }) =>
      listOccurrences(seed, {
        intervalMs,
        startMs: nowMs - durationMs,
        endMs: nowMs - minAgeMs,
      }).map(({ index, random, timeMs }) => ({
        id: `${seed} ${index}`,
        startMs: timeMs,
        endMs: timeMs + durationMs,
        ...random.pickItem(reports),
        ...createSite(random),
      })),
  );
