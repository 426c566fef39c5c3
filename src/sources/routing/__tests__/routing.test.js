import polyline from '@mapbox/polyline';
import fc from 'fast-check';

import { getDistanceM, getDistanceToLineM, getLineLengthM } from '../../../domain/distance';
import { decodePolyline } from '../../../domain/trip/routeSampling';
import { createGazetteer } from '../../geocode/gazetteer';
import { createRoutingSource } from '..';

const INCIDENT_RADIUS_M = 5000;

const gazetteer = createGazetteer();
const { findRoute } = createRoutingSource({ gazetteer });

const findTown = (name) => gazetteer.searchPlaces(name, { area: 'nordic' })[0];
const findTownRoute = (fromName, toName) => findRoute(findTown(fromName), findTown(toName));
const listFerryNames = ({ segments }) =>
  segments.filter(({ kind }) => kind === 'ferry').map(({ name }) => name);
const getKindShare = ({ segments, distanceM }, kind) =>
  segments
    .filter((segment) => segment.kind === kind)
    .reduce((share, { startM, endM }) => share + (endM - startM) / distanceM, 0);

describe('geometry', () => {
  it.each([
    ['Göteborg', 'Stockholm', ['Borås', 'Jönköping', 'Linköping']],
    ['Stockholm', 'Luleå', ['Gävle', 'Sundsvall', 'Umeå']],
    ['Stockholm', 'Åre', ['Gävle', 'Östersund']],
    ['Varberg', 'Borås', ['Kinna']],
    ['Mjölby', 'Vetlanda', ['Tranås', 'Eksjö']],
    ['Oslo', 'Bergen', ['Hønefoss', 'Gol', 'Voss']],
  ])('%s–%s passes %j', async (fromName, toName, townNames) => {
    const line = decodePolyline((await findTownRoute(fromName, toName)).polyline);

    const missedNames = townNames.filter(
      (name) => getDistanceToLineM(findTown(name), line) > INCIDENT_RADIUS_M,
    );

    expect(missedNames).toEqual([]);
  });

  it('stays on mapped roads between cities on a motorway', async () => {
    const route = await findTownRoute('Stockholm', 'Uppsala');

    expect(getKindShare(route, 'road')).toBeGreaterThan(0.85);
  });

  it('marks a road without geometry as estimated', async () => {
    const route = await findTownRoute('Sjöbo', 'Simrishamn');

    expect(route.segments).toEqual([{ startM: 0, endM: route.distanceM, kind: 'estimated' }]);
  });
});

describe('ferries', () => {
  it.each([
    ['Malmö', 'København', []],
    ['Kalmar', 'Borgholm', []],
    ['Stockholm', 'Visby', ['Nynäshamn–Visby']],
    ['Kalmar', 'Visby', ['Oskarshamn–Visby']],
    ['Helsingborg', 'Helsingør', ['Helsingborg–Helsingør']],
    ['Göteborg', 'Öckerö', ['Lilla Varholmen–Hönö']],
    ['Umeå', 'Vaasa', ['Umeå–Vaasa']],
    ['Stavanger', 'Bergen', ['Mortavika–Arsvågen', 'Sandvikvåg–Halhjem']],
  ])('%s–%s uses the ferries %j', async (fromName, toName, expectedNames) => {
    expect(listFerryNames(await findTownRoute(fromName, toName))).toEqual(expectedNames);
  });

  it('takes about 4 hours for the Gotland crossing with check-in', async () => {
    const { durationS } = await findTownRoute('Nynäshamn', 'Visby');

    expect(durationS / 3600).toBeCloseTo(4, 0);
  });
});

describe('coverage', () => {
  it('reaches all 290 municipal seats', async () => {
    const seats = gazetteer.listMunicipalities();

    const routes = await Promise.all(seats.map((seat) => findRoute(findTown('Tibro'), seat)));

    expect(routes.filter(Boolean)).toHaveLength(290);
  });

  it.each(['Åre', 'Sälen', 'Abisko', 'Hemavan', 'Kvikkjokk', 'Tromsø', 'Skagen', 'Mariehamn'])(
    'reaches %s',
    async (name) => {
      expect(await findTownRoute('Stockholm', name)).not.toBeNull();
    },
  );

  it.each([
    ['Flensburg, 5 km from a Danish road', { lat: 54.784, lon: 9.437 }],
    ['Svetogorsk, 5 km from a Finnish road', { lat: 61.112, lon: 28.863 }],
    ['Tallinn', { lat: 59.437, lon: 24.754 }],
    ['the roadless mountains of Sarek', { lat: 67.35, lon: 17.6 }],
    ['the middle of the Bothnian Sea', { lat: 61.7, lon: 19.4 }],
  ])('finds no route to or from %s', async (_, point) => {
    const stockholm = findTown('Stockholm');

    expect(await findRoute(stockholm, point)).toBeNull();
    expect(await findRoute(point, stockholm)).toBeNull();
  });
});

describe('short trips', () => {
  it.each(['Stockholm', 'Malmö', 'Tranås', 'Kiruna'])(
    'makes no detour to a main road for 600 m in %s',
    async (name) => {
      const from = findTown(name);

      const route = await findRoute(from, { lat: from.lat + 0.0054, lon: from.lon });

      expect(route.distanceM).toBeGreaterThanOrEqual(600);
      expect(route.distanceM).toBeLessThan(1000);
      expect(route.durationS).toBeLessThan(5 * 60);
    },
  );

  it('returns an empty route from a point to itself', async () => {
    const route = await findTownRoute('Lund', 'Lund');

    expect(route).toMatchObject({ distanceM: 0, durationS: 0 });
    expect(polyline.decode(route.polyline)).toHaveLength(2);
  });
});

describe('any route', () => {
  const offsetDegrees = fc.integer({ min: -50, max: 50 }).map((value) => value / 1000);
  const pointNearSeat = fc
    .tuple(fc.constantFrom(...gazetteer.listMunicipalities()), offsetDegrees, offsetDegrees)
    .map(([seat, latOffset, lonOffset]) => ({
      lat: seat.lat + latOffset,
      lon: seat.lon + lonOffset,
    }));

  const checkRoutes = (checkRoute) =>
    fc.assert(
      fc.asyncProperty(pointNearSeat, pointNearSeat, async (from, to) => {
        await checkRoute(await findRoute(from, to), from, to);
      }),
      { numRuns: 50 },
    );

  it('starts and ends at the requested points', () =>
    checkRoutes((route, from, to) => {
      const line = decodePolyline(route.polyline);
      expect(getDistanceM(line[0], from)).toBeLessThan(5);
      expect(getDistanceM(line.at(-1), to)).toBeLessThan(5);
    }));

  it('is at least as long as its polyline, and at most a quarter longer', () =>
    checkRoutes((route) => {
      const lineLengthM = getLineLengthM(decodePolyline(route.polyline));
      expect(route.distanceM).toBeGreaterThan(lineLengthM - 10);
      expect(route.distanceM).toBeLessThan(1.25 * lineLengthM + 10);
    }));

  it('has segments that cover it without gaps', () =>
    checkRoutes(({ segments, distanceM }) => {
      const starts = segments.map(({ startM }) => startM);
      const ends = segments.map(({ endM }) => endM);
      expect([...starts, distanceM]).toEqual([0, ...ends]);
    }));

  it('takes as long in the opposite direction', () =>
    checkRoutes(async (route, from, to) => {
      const returnRoute = await findRoute(to, from);
      expect(Math.abs(returnRoute.durationS - route.durationS)).toBeLessThanOrEqual(1);
    }));
});
