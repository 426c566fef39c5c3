import fc from 'fast-check';

import { createTestNewsSource, findTestPlace } from '../../../../test/fakes/createTestNewsSource';
import { readQuery } from '../../../../test/fixtures/news';
import { createGazetteer } from '../../geocode/gazetteer';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const municipalities = createGazetteer().listMunicipalities();

// GDELT's grammar: a keyword of 3 or more characters or a phrase of 5 or more, alone or in one
// parenthesized OR group, in under 200 characters.
const TERM = String.raw`(?:(?!(?:are|and|the) |(?:are|and|the)\))[\p{L}\p{N}]{3,}|"[\p{L}\p{N} -]{5,}")`;
const VALID_QUERY_PATTERN = new RegExp(
  String.raw`^(?=.{1,199}$)(?:${TERM}|\(${TERM}(?: OR ${TERM})+\)) sourcelang:(?:swedish|english)$`,
  'iu',
);

const captureRequest = async (options) => {
  const { news, requests } = createTestNewsSource(() => ({ body: {} }));
  await news.fetchArticles(options);
  return requests[0];
};
const captureLocalQuery = async (places) =>
  readQuery(await captureRequest({ scope: 'local', places }));

describe('the query for one place', () => {
  it.each([
    ['Lund', 'Lund sourcelang:swedish'],
    ['Malmö', '(Malmö OR Malmo) sourcelang:swedish'],
    ['Göteborg', '(Göteborg OR Goteborg OR Gothenburg) sourcelang:swedish'],
    ['Åre', '(Åre OR Järpen OR Jarpen) sourcelang:swedish'],
    ['Ed', '"Dals-Ed" sourcelang:swedish'],
    ['Upplands Väsby', '("Upplands Väsby" OR "Upplands Vasby") sourcelang:swedish'],
    ['Malung-Sälen', '(Malung OR "Malung-Sälen" OR "Malung-Salen") sourcelang:swedish'],
    ['Abisko', '(Abisko OR Kiruna) sourcelang:swedish'],
    ['Kinna', '(Kinna OR "Mark Municipality") sourcelang:swedish'],
    ['Köpenhamn', 'Copenhagen sourcelang:english'],
  ])('for %s is %s', async (name, expectedQuery) => {
    expect(await captureLocalQuery([findTestPlace(name)])).toBe(expectedQuery);
  });

  it('names a foreign city and not its district that is nearest to the position', async () => {
    const place = { name: 'Helsingfors', lat: 60.2, lon: 24.9 };

    expect(await captureLocalQuery([place])).toBe('Helsinki sourcelang:english');
  });

  it('names the country for a foreign town whose name is too short', async () => {
    const place = createGazetteer()
      .searchPlaces('Ås')
      .find(({ countryCode }) => countryCode === 'NO');

    expect(await captureLocalQuery([place])).toBe('Norway sourcelang:english');
  });

  it('is valid for each of the 290 municipalities', async () => {
    const queries = await Promise.all(municipalities.map((place) => captureLocalQuery([place])));

    expect(queries.filter((query) => VALID_QUERY_PATTERN.test(query))).toHaveLength(290);
  });

  it('is valid for any name and position', async () => {
    const place = fc.record({
      name: fc.oneof(fc.string({ maxLength: 60 }), fc.string({ unit: 'grapheme', maxLength: 30 })),
      lat: fc.integer({ min: 50, max: 70 }),
      lon: fc.integer({ min: 5, max: 30 }),
    });

    await fc.assert(
      fc.asyncProperty(place, async (value) => {
        expect(await captureLocalQuery([value])).toMatch(VALID_QUERY_PATTERN);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sends no coordinates', async () => {
    const request = await captureRequest({ scope: 'local', places: [findTestPlace('Lund')] });

    expect(Object.fromEntries(new URL(request.url).searchParams)).toEqual({
      query: 'Lund sourcelang:swedish',
      mode: 'artlist',
      format: 'json',
      sort: 'datedesc',
      timespan: '7d',
      maxrecords: '50',
    });
  });
});

describe('the query for a route', () => {
  it('names every town of a short route', async () => {
    const places = ['Stockholm', 'Märsta', 'Uppsala'].map(findTestPlace);

    expect(await captureLocalQuery(places)).toBe(
      '(Stockholm OR Märsta OR Marsta OR Uppsala) sourcelang:swedish',
    );
  });

  it('keeps the start and the destination of a route with too many towns', async () => {
    const places = [
      findTestPlace('Ystad'),
      ...municipalities.slice(0, 60),
      findTestPlace('Kiruna'),
    ];

    expect(await captureLocalQuery(places)).toMatch(/^\(Ystad OR .+ OR Kiruna\) /);
  });

  it('is valid for any sequence of municipalities', async () => {
    const places = fc.array(fc.constantFrom(...municipalities), { minLength: 2, size: 'medium' });

    await fc.assert(
      fc.asyncProperty(places, async (value) => {
        expect(await captureLocalQuery(value)).toMatch(VALID_QUERY_PATTERN);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the queries without a place', () => {
  it('asks for Swedish outlets in the national scope', async () => {
    expect(readQuery(await captureRequest({ scope: 'national' }))).toBe(
      'sourcecountry:sweden sourcelang:swedish',
    );
  });

  it('asks for major outlets in the international scope', async () => {
    expect(readQuery(await captureRequest({ scope: 'international' }))).toMatch(
      /^\(domainis:theguardian\.com( OR domainis:[a-z.]+){5}\) sourcelang:english$/,
    );
  });
});
