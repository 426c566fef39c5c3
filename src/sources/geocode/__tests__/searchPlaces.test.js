import fc from 'fast-check';

import { isInNordicRegion } from '../../../domain/countries';
import { createGazetteer } from '../gazetteer';

const { searchPlaces, listMunicipalities } = createGazetteer();
const findFirstResult = (query) => searchPlaces(query)[0];

it('returns every field of a place', () => {
  expect(findFirstResult('Gothenburg')).toEqual({
    id: '2711537',
    name: 'Göteborg',
    englishName: 'Gothenburg',
    matchedName: 'Gothenburg',
    lat: expect.closeTo(57.71),
    lon: expect.closeTo(11.97),
    countryCode: 'SE',
    municipality: 'Göteborg',
    county: 'Västra Götalands län',
    population: expect.any(Number),
  });
});

it('returns no municipality or county outside Sweden', () => {
  expect(findFirstResult('Oslo')).toMatchObject({ municipality: null, county: null });
});

describe('input', () => {
  it.each([
    ['GÖTEBORG', 'Göteborg'],
    ['goteborg', 'Göteborg'],
    ['Go\u0308teborg', 'Göteborg'],
    ['Goeteborg', 'Göteborg'],
    ['  upplands   väsby ', 'Upplands Väsby'],
    ['Upplands-Väsby', 'Upplands Väsby'],
    ['upplands bro', 'Kungsängen'],
    ['väsby', 'Upplands Väsby'],
    ['Göteborgs', 'Göteborg'],
    ['Göteborgs kommun', 'Göteborg'],
    ['Stockholms stad', 'Stockholm'],
    ['Falu kommun', 'Falun'],
    ['Tromsö', 'Tromsø'],
    ['Nästved', 'Næstved'],
    ['Ålborg', 'Aalborg'],
    ['Köpenhamn', 'København'],
    ['Copenhagen', 'København'],
    ['Helsingfors', 'Helsinki'],
    ['Åbo', 'Turku'],
    ['Rom', 'Rome'],
    ['Gotland', 'Visby'],
  ])('finds %j as %s', (query, expectedName) => {
    expect(findFirstResult(query).name).toBe(expectedName);
  });

  it.each(['', '   ', ',', '.*', '🙂', 'qqqq', 'Mora, Skåne'])('finds nothing for %j', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  it('returns distinct places for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const ids = searchPlaces(query).map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)]);
      }),
    );
  });
});

describe('qualifier', () => {
  it.each([
    ['Mora, Dalarna', { name: 'Mora', municipality: 'Mora' }],
    ['mora säter', { name: 'Mora', municipality: 'Säter' }],
    ['Abisko, Kiruna kommun', { name: 'Abisko' }],
    ['Upplands Väsby, Stockholms län, Sverige', { name: 'Upplands Väsby' }],
    ['London, Canada', { name: 'London', countryCode: 'CA' }],
    ['London, kan', { name: 'London', countryCode: 'CA' }],
    ['St Petersburg, Ryssland', { countryCode: 'RU' }],
  ])('selects the place that %j describes', (query, expectedPlace) => {
    expect(findFirstResult(query)).toMatchObject(expectedPlace);
  });
});

describe('ranking', () => {
  it('ranks Swedish places above larger foreign ones', () => {
    expect(findFirstResult('s').name).toBe('Stockholm');
  });

  it('ranks an exact foreign match above a Swedish prefix match', () => {
    expect(findFirstResult('Bergen').countryCode).toBe('NO');
  });

  it('ranks namesakes by population', () => {
    expect(findFirstResult('London').countryCode).toBe('GB');
  });

  it('ranks a town above the seat of the municipality with its name', () => {
    expect(searchPlaces('Åre', { limit: 2 }).map(({ name }) => name)).toEqual(['Åre', 'Järpen']);
  });

  it.each(['Habo', 'Håbo'])('ranks the spelling %s first', (name) => {
    expect(findFirstResult(name).municipality).toBe(name);
  });
});

describe('options', () => {
  it('returns 30 places by default', () => {
    expect(searchPlaces('s')).toHaveLength(30);
  });

  it('applies the area before the limit', () => {
    const places = searchPlaces('Rom', { area: 'nordic', limit: 2 });
    expect(places.map(isInNordicRegion)).toEqual([true, true]);
  });
});

describe('data', () => {
  it('finds the seat of every municipality by its title', () => {
    const municipalities = listMunicipalities();
    expect(municipalities.map(({ name }) => findFirstResult(`${name} kommun`).name)).toEqual(
      municipalities.map(({ seatName }) => seatName),
    );
  });

  it.each([
    ['Abisko', 'Kiruna'],
    ['Nikkaluokta', 'Gällivare'],
    ['Kvikkjokk', 'Jokkmokk'],
    ['Marstrand', 'Kungälv'],
    ['Björklinge', 'Uppsala'],
    ['Bara', 'Svedala'],
  ])('has one %s, in %s', (name, expectedMunicipality) => {
    const namesakes = searchPlaces(name).filter(
      (place) => place.name === name && place.countryCode === 'SE',
    );
    expect(namesakes.map(({ municipality }) => municipality)).toEqual([expectedMunicipality]);
  });

  it.each(['Tollarp1', 'Ulsteinvik weather'])('omits the defective row %s', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });
});
