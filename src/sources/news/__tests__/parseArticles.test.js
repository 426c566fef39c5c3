import fc from 'fast-check';

import { buildGdeltArticle, buildGdeltBody } from '../../../../test/fixtures/news';
import SourceError from '../../SourceError';
import { parseArticles } from '../parseArticles';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const parseTitles = (body) => parseArticles(body).map(({ title }) => title);

/** Returns the text of a three-article response with `rawTitle` inserted without escaping. */
const buildUnescapedBody = (rawTitle) =>
  JSON.stringify(buildGdeltBody(['Första', 'TITLE', 'Sista'])).replace('TITLE', () => rawTitle);

const isArticleListOrSourceError = (body) => {
  try {
    return parseArticles(body).every(
      ({ url, title, seenAt }) => /^http/i.test(url) && title !== '' && Date.parse(seenAt) > 0,
    );
  } catch (error) {
    return error instanceof SourceError;
  }
};

describe('parseArticles', () => {
  it('maps a record to the article fields, without the image', () => {
    expect(parseArticles({ articles: [buildGdeltArticle()] })).toEqual([
      {
        url: 'https://dagsbladet.example/ny-cykelbro',
        title: 'Ny cykelbro invigd',
        domain: 'dagsbladet.example',
        seenAt: '2027-03-04T10:15:00.000Z',
        language: 'Swedish',
        sourceCountry: 'Sweden',
      },
    ]);
  });

  it('takes a missing domain from the URL', () => {
    const record = buildGdeltArticle({ url: 'http://www.posten.example/a', domain: '' });

    expect(parseArticles({ articles: [record] })[0].domain).toBe('posten.example');
  });

  it('sorts the newest article first', () => {
    const body = buildGdeltBody(['Äldre', 'Nyare']);
    body.articles[1].seendate = '20270304T103000Z';

    expect(parseTitles(body)).toEqual(['Nyare', 'Äldre']);
  });

  it.each(['https://dagsbladet.example/0', 'http://www.dagsbladet.example/0'])(
    'drops the duplicate URL %s',
    (url) => {
      const body = buildGdeltBody(['Första', 'Andra']);
      body.articles[1].url = url;

      expect(parseTitles(body)).toEqual(['Första']);
    },
  );

  it('drops a duplicate title that differs in case, punctuation and site name', () => {
    const body = buildGdeltBody(['Bron : nu invigd', 'Bron nu INVIGD - Dagsbladet']);

    expect(parseTitles(body)).toEqual(['Bron: nu invigd']);
  });

  it.each([
    ['null', null],
    ['a blank title', buildGdeltArticle({ title: ' ' })],
    ['a URL that is not http(s)', buildGdeltArticle({ url: 'file:///article' })],
    ['an invalid seendate', buildGdeltArticle({ seendate: '20271399T101500Z' })],
  ])('skips a record with %s', (description, record) => {
    const { articles } = buildGdeltBody(['Giltig']);

    expect(parseTitles({ articles: [record, ...articles] })).toEqual(['Giltig']);
  });

  it.each([
    [
      'an invalid escape',
      String.raw`Konsert med AC\DC i kväll`,
      String.raw`Konsert med AC\DC i kväll`,
    ],
    ['an escaped apostrophe', String.raw`Rock\'n\'roll`, "Rock'n'roll"],
    ['an incomplete Unicode escape', String.raw`Upp\ut`, String.raw`Upp\ut`],
    ['a final backslash', 'Slut\\', 'Slut\\'],
    ['a control character', 'Två\u0002rader\ntext', 'Två rader text'],
    ['unescaped quotes', 'Hon sa "nej", "aldrig"', 'Hon sa "nej", "aldrig"'],
    ['valid and invalid escapes', String.raw`\u00c5sa: \"ja" \q`, String.raw`Åsa: "ja" \q`],
  ])('returns every article when one title has %s', (description, rawTitle, expectedTitle) => {
    expect(parseTitles(buildUnescapedBody(rawTitle))).toEqual(['Första', expectedTitle, 'Sista']);
  });

  it('keeps the words of any title that has unescaped quotes and backslashes', () => {
    const separators = fc.array(fc.constantFrom('"', '\\', '\u0001', '\t', ' '), { maxLength: 6 });

    fc.assert(
      fc.property(separators, separators, (before, after) => {
        const titles = parseTitles(buildUnescapedBody(`A${before.join('')}B${after.join('')}`));

        expect(titles).toEqual(['Första', expect.stringMatching(/^A.*B/), 'Sista']);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns valid articles or throws a SourceError for any body', () => {
    const record = fc
      .dictionary(fc.constantFrom(...Object.keys(buildGdeltArticle())), fc.jsonValue())
      .map(buildGdeltArticle);
    const body = fc.oneof(
      fc.jsonValue(),
      fc.string().map(buildUnescapedBody),
      fc.record({ articles: fc.array(fc.oneof(record, fc.jsonValue())) }),
    );

    expect(() =>
      fc.assert(fc.property(body, isArticleListOrSourceError), PROPERTY_OPTIONS),
    ).not.toThrow();
  });
});
