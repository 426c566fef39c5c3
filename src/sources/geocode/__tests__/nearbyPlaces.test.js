import fc from 'fast-check';

import countryNames from '../../../assets/countryNames.json';
import { getDistanceM } from '../../../domain/distance';
import { createGazetteer } from '../gazetteer';

const { findNearestPlace, findPlacesWithin, listMunicipalities } = createGazetteer();
const STOCKHOLM = { lat: 59.33, lon: 18.07 };

describe('findNearestPlace', () => {
  it.each([
    ['Solna', 'Solna', 59.359, 18.001],
    ['Södermalm', 'Stockholm', 59.314, 18.072],
    ['Farsta', 'Stockholm', 59.244, 18.09],
    ['Skärholmen', 'Stockholm', 59.276, 17.905],
    ['Kortedala', 'Göteborg', 57.752, 12.035],
    ['Abisko', 'Kiruna', 68.354, 18.83],
  ])('returns %s in municipality %s', (name, municipality, lat, lon) => {
    expect(findNearestPlace({ lat, lon })).toMatchObject({ name, municipality });
  });

  it.each([
    ['Flensburg', 'DE', 54.79, 9.44],
    ['Padborg', 'DK', 54.826, 9.36],
    ['Puttgarden', 'DE', 54.5, 11.22],
    ['Haparanda', 'SE', 65.835, 24.137],
    ['Tornio', 'FI', 65.848, 24.147],
    ['Karesuando', 'SE', 68.441, 22.478],
    ['Karesuvanto, across the river from Karesuando', 'FI', 68.45, 22.485],
    ['Bjørnfjell, 2 km from Riksgränsen', 'NO', 68.453, 18.07],
    ['Narva', 'EE', 59.38, 28.19],
    ['Svetogorsk, 7 km from Imatra', 'RU', 61.11, 28.86],
    ['the Russian forest east of Kuhmo', 'RU', 64.1, 30.9],
    ['Mariehamn', 'AX', 60.1, 19.94],
    ['Sandhamn', 'SE', 59.29, 18.91],
    ['the sea between Nynäshamn and Visby', 'SE', 58.3, 18.1],
    ['Reykjavík', 'IS', 64.14, -21.9],
    ['Sydney', 'AU', -33.87, 151.2],
  ])('locates %s in %s', (description, countryCode, lat, lon) => {
    expect(findNearestPlace({ lat, lon }).countryCode).toBe(countryCode);
  });

  it('locates the seat of every municipality in that municipality', () => {
    const municipalities = listMunicipalities();
    expect(municipalities.map((seat) => findNearestPlace(seat).municipality)).toEqual(
      municipalities.map(({ name }) => name),
    );
  });

  it('returns a place in a named country for any valid point', () => {
    const createCoordinate = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: createCoordinate(90), lon: createCoordinate(180) }), (point) => {
        expect(countryNames).toHaveProperty(findNearestPlace(point).countryCode);
      }),
      { numRuns: 30 },
    );
  });

  it.each([{ lat: NaN, lon: 18 }, { lat: 91, lon: 18 }, {}])('throws for %j', (point) => {
    expect(() => findNearestPlace(point)).toThrow('not a valid coordinate');
  });
});

describe('findPlacesWithin', () => {
  it('returns the same places as a linear scan', () => {
    const expectedPlaces = findPlacesWithin(STOCKHOLM, Infinity).filter(
      (place) => getDistanceM(STOCKHOLM, place) <= 25_000,
    );
    expect(expectedPlaces.length).toBeGreaterThan(50);
    expect(findPlacesWithin(STOCKHOLM, 25_000)).toEqual(expectedPlaces);
  });

  it('sorts by distance', () => {
    const distancesM = findPlacesWithin(STOCKHOLM, 25_000).map((place) =>
      getDistanceM(STOCKHOLM, place),
    );
    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
  });

  it('returns an empty list on the open sea', () => {
    expect(findPlacesWithin({ lat: 57, lon: 3 }, 25_000)).toEqual([]);
  });
});
