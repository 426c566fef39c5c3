import { buildSearchText, createSearchFilter } from '../listSearch';

const isMatch = (query, fields, options) =>
  createSearchFilter(query)(buildSearchText(fields, options));

describe('text', () => {
  it.each(['', '  ', 'MÖLNDAL', 'molndal', 'Mo\u0308lndal', 'olycka', ' mölndal,  trafik '])(
    'matches "%s"',
    (query) => {
      expect(isMatch(query, ['Trafikolycka', null, 'Mölndal'])).toBe(true);
    },
  );

  it('requires every word', () => {
    expect(isMatch('brand mölndal', ['Trafikolycka', 'Mölndal'])).toBe(false);
  });
});

describe('road numbers', () => {
  it.each([
    ['E4', 'E4'],
    ['e 4', 'E4'],
    ['E4:an', 'E4'],
    ['väg E4', 'E4'],
    ['4', 'E4'],
    ['E4', 'E 4'],
    ['E4', 'Olycka på E4:an/väg 73'],
    ['84', 'Väg 84'],
    ['väg84', 'Väg 84'],
    ['Rv 84', 'Väg 84'],
    ['road 84', 'Riksväg 84'],
    ['E6 kungälv', 'E6 vid Kungälv'],
  ])('matches "%s" to "%s"', (query, text) => {
    expect(isMatch(query, [text])).toBe(true);
  });

  it.each([
    ['E4', 'E45'],
    ['E45', 'E4'],
    ['84', 'Väg 848'],
    ['84', 'Väg 184'],
    ['E25', 'Väg 25'],
    ['50', 'Högst 50 km/h'],
  ])('does not match "%s" to "%s"', (query, text) => {
    expect(isMatch(query, [text])).toBe(false);
  });

  it('matches any whole number with includesAllNumbers', () => {
    expect(isMatch('112', ['Ring 112'], { includesAllNumbers: true })).toBe(true);
  });
});
