import fc from 'fast-check';

import { handleMarketsRequest } from '../../../../dev/fakes/providers/markets';
import { createTestHttpClient, TEST_CONFIG } from '../../../../test/fakes/createTestHttpClient';
import { buildSparkBody, buildSparkResult } from '../../../../test/fixtures/markets';
import SourceError from '../../SourceError';
import { createMarketsSource } from '..';

const SYMBOLS = ['^OMX', '^GSPC', 'BTC-USD'];

const createSource = (handleRequest, configOverrides) => {
  const { httpClient, requests } = createTestHttpClient(handleRequest);
  const config = { ...TEST_CONFIG, ...configOverrides };
  return { markets: createMarketsSource({ httpClient, config }), requests };
};

const fetchQuotes = (body) => createSource(() => ({ body })).markets.fetchQuotes(SYMBOLS);

const fetchQuote = async (overrides) =>
  (await fetchQuotes(buildSparkBody([buildSparkResult(overrides)])))[0];

describe('quotes', () => {
  it('maps a result to a MarketQuote', async () => {
    expect(await fetchQuote()).toEqual({
      symbol: '^OMX',
      label: 'OMXS30',
      price: 2550,
      changePct: expect.closeTo(2),
      currency: 'SEK',
      asOf: '2027-03-04T10:15:00.000Z',
      series: [2500, 2520, 2550],
    });
  });

  it.each([
    [-1.5, { regularMarketChangePercent: -1.5 }],
    [0, { regularMarketChangePercent: 0 }],
    [2, { previousClose: 2500, chartPreviousClose: 2040 }],
    [25, { previousClose: undefined, chartPreviousClose: 2040 }],
    [25, { previousClose: 0, chartPreviousClose: 2040 }],
  ])('has a change of %d percent for %j', async (expectedChangePct, meta) => {
    expect((await fetchQuote(meta)).changePct).toBeCloseTo(expectedChangePct);
  });

  it.each([0, null, undefined])('has no change for a previous close of %s', async (value) => {
    expect(await fetchQuote({ previousClose: value })).toMatchObject({
      price: 2550,
      changePct: null,
    });
  });

  it('drops null and 0 from the series and keeps the price', async () => {
    expect(await fetchQuote({ close: [2500, 0, 2510, null] })).toMatchObject({
      price: 2550,
      series: [2500, 2510],
    });
  });

  it('has an empty series before the market opens', async () => {
    expect((await fetchQuote({ close: null })).series).toEqual([]);
  });

  it('matches reordered results by symbol when one is missing', async () => {
    const body = buildSparkBody([
      buildSparkResult({ symbol: 'BTC-USD', regularMarketPrice: 90_000 }),
      buildSparkResult({ symbol: '^OMX' }),
    ]);

    expect(await fetchQuotes(body)).toMatchObject([
      { label: 'OMXS30', price: 2550 },
      { label: 'Bitcoin', price: 90_000 },
    ]);
  });

  it('skips a result without a price', async () => {
    const body = buildSparkBody([
      buildSparkResult({ symbol: '^OMX', regularMarketPrice: null }),
      buildSparkResult({ symbol: '^GSPC' }),
    ]);

    expect(await fetchQuotes(body)).toMatchObject([{ symbol: '^GSPC' }]);
  });

  it('resolves to finite numbers or rejects with a SourceError for any body', async () => {
    const keys = ['close', 'currency', 'regularMarketPrice', 'regularMarketTime', 'previousClose'];
    const result = fc.oneof(
      fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()).map(buildSparkResult),
      fc.record({ symbol: fc.constant('^OMX'), response: fc.jsonValue() }),
      fc.jsonValue(),
    );
    const body = fc.oneof(fc.jsonValue(), fc.array(result).map(buildSparkBody));
    const isFiniteQuote = ({ price, changePct, asOf, series }) =>
      [price, changePct ?? 0, Date.parse(asOf), ...series].every(Number.isFinite);

    await fc.assert(
      fc.asyncProperty(body, async (value) => {
        const isValid = await fetchQuotes(value).then(
          (quotes) => quotes.every(isFiniteQuote),
          (error) => error instanceof SourceError,
        );

        expect(isValid).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('requests', () => {
  it('asks the configured URL for one day of all symbols', async () => {
    const marketsUrl = 'https://quotes.example/spark';
    const { markets, requests } = createSource(handleMarketsRequest, { marketsUrl });

    await markets.fetchQuotes(SYMBOLS);

    expect(requests).toMatchObject([
      {
        url: `${marketsUrl}?symbols=%5EOMX,%5EGSPC,BTC-USD&range=1d&interval=5m`,
        headers: { 'User-Agent': 'Utkik/test' },
      },
    ]);
  });

  it('sends nothing for no symbols', async () => {
    const { markets, requests } = createSource(handleMarketsRequest);

    expect(await markets.fetchQuotes([])).toEqual([]);
    expect(requests).toEqual([]);
  });

  it.each([
    ['invalid_response', 'status 200 with HTML', { body: '<html>Consent</html>' }],
    ['invalid_response', 'no results', { body: buildSparkBody([]) }],
    ['rate_limited', 'status 429', { status: 429, body: 'Too Many Requests' }],
    ['http', 'status 500', { status: 500 }],
    ['timeout', 'a timeout', { failure: 'timeout' }],
  ])('rejects with %s for %s', async (code, description, response) => {
    const { markets } = createSource(() => response);

    await expect(markets.fetchQuotes(SYMBOLS)).rejects.toMatchObject({ code });
  });

  it('sends nothing during the backoff after status 429', async () => {
    jest.useFakeTimers();
    const { markets, requests } = createSource(() => ({ status: 429 }), {
      requestIntervalScale: 1,
    });

    const results = Promise.allSettled([
      markets.fetchQuotes(SYMBOLS),
      markets.fetchQuotes(SYMBOLS),
    ]);
    await jest.runAllTimersAsync();
    await results;

    expect(requests).toHaveLength(1);
  });
});

describe('the fake provider', () => {
  it('serves each ticker with a series that ends at its price', async () => {
    const quotes = await createSource(handleMarketsRequest).markets.fetchQuotes(SYMBOLS);

    expect(quotes.map(({ symbol, series }) => [symbol, series.at(-1)])).toEqual(
      SYMBOLS.map((symbol, index) => [symbol, quotes[index].price]),
    );
  });
});
