import { createGazetteer } from '../gazetteer';

const { findCounty, findMunicipality, listMunicipalities } = createGazetteer();

it('lists 290 municipalities in 21 counties', () => {
  const municipalities = listMunicipalities();
  expect(municipalities).toHaveLength(290);
  expect(new Set(municipalities.map(({ county }) => county)).size).toBe(21);
});

describe('findMunicipality', () => {
  it('returns the county and the seat', () => {
    expect(findMunicipality('Härryda')).toEqual({
      name: 'Härryda',
      county: 'Västra Götalands län',
      seatName: 'Mölnlycke',
      lat: expect.closeTo(57.66),
      lon: expect.closeTo(12.12),
    });
  });

  it('finds every municipality in upper case', () => {
    const municipalities = listMunicipalities();
    expect(municipalities.map(({ name }) => findMunicipality(name.toUpperCase()))).toEqual(
      municipalities,
    );
  });

  it.each([
    [' Upplands  väsby ', 'Upplands Väsby'],
    ['Dals ed', 'Dals-Ed'],
    ['Ha\u030abo', 'Håbo'],
    ['Habo', 'Habo'],
  ])('finds %j as %s', (name, expectedName) => {
    expect(findMunicipality(name).name).toBe(expectedName);
  });

  it.each(['', 'Visby', 'Skåne län', 'constructor'])('returns null for %j', (name) => {
    expect(findMunicipality(name)).toBeNull();
  });
});

describe('findCounty', () => {
  it('returns the canonical name', () => {
    expect(findCounty('västra götalands län')).toBe('Västra Götalands län');
  });

  it('returns null for a municipality', () => {
    expect(findCounty('Uppsala')).toBeNull();
  });
});
