import { handleNewsRequest } from '../../../../dev/fakes/providers/news';
import { createTestNewsSource, findTestPlace } from '../../../../test/fakes/createTestNewsSource';
import { buildGdeltBody, GDELT_RATE_LIMIT_TEXT, readQuery } from '../../../../test/fixtures/news';
import { delay } from '../../../lib/delay';
import { HOUR_MS, MINUTE_MS } from '../../../lib/durations';

const NATIONAL = { scope: 'national' };
const REAL_INTERVALS = { requestIntervalScale: 1 };

const buildLocalOptions = (...names) => ({ scope: 'local', places: names.map(findTestPlace) });
const captureError = (promise) => promise.catch((error) => error);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('responses', () => {
  it('resolves `{}` to no articles', async () => {
    const { news } = createTestNewsSource(() => ({ body: {} }));

    expect(await news.fetchArticles(NATIONAL)).toEqual([]);
  });

  it('drops Swedish outlets from the international scope', async () => {
    const body = buildGdeltBody(['From Sweden', 'From Germany']);
    body.articles[1].sourcecountry = 'Germany';
    const { news } = createTestNewsSource(() => ({ body }));

    const articles = await news.fetchArticles({ scope: 'international' });

    expect(articles).toMatchObject([{ title: 'From Germany', scope: 'international' }]);
  });

  it.each([
    ['rate_limited', 'status 429', { status: 429, body: GDELT_RATE_LIMIT_TEXT }],
    ['rate_limited', 'the rate limit text', { body: GDELT_RATE_LIMIT_TEXT }],
    ['rate_limited', 'the rate limit text in HTML', { body: `<p>${GDELT_RATE_LIMIT_TEXT}</p>` }],
    ['invalid_query', 'another text', { body: 'A keyword was too common.\n' }],
    ['invalid_response', 'an HTML page', { body: '<html><body>Maintenance</body></html>' }],
    ['invalid_response', 'an empty body', { body: '' }],
    ['invalid_response', 'truncated JSON', { body: '{"articles":[{"url":"https://a.example' }],
    ['invalid_response', 'an object without articles', { body: { error: 'Overload' } }],
    ['invalid_response', 'only malformed records', { body: { articles: [{}, null] } }],
    ['http', 'status 500', { status: 500 }],
    ['offline', 'no connection', { failure: 'offline' }],
  ])('rejects with %s after one request for %s', async (code, description, response) => {
    const { news, requests } = createTestNewsSource(() => response);

    await expect(news.fetchArticles(NATIONAL)).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(1);
  });
});

describe('requests', () => {
  it('sends the User-Agent of the config', async () => {
    const { news, requests } = createTestNewsSource(() => ({ body: {} }));

    await news.fetchArticles(NATIONAL);

    expect(requests[0].headers['User-Agent']).toBe('Utkik/test');
  });

  it('sends nothing for the local scope without places', async () => {
    const { news, requests } = createTestNewsSource(() => ({ body: {} }));

    expect(await news.fetchArticles({ scope: 'local', places: [] })).toEqual([]);
    expect(requests).toEqual([]);
  });

  it('replaces a rejected query with its ASCII form and does not send it again', async () => {
    const { news, requests } = createTestNewsSource((request) => ({
      body: readQuery(request).includes('ö') ? 'Illegal character.' : buildGdeltBody(['Ny bro']),
    }));

    await news.fetchArticles(buildLocalOptions('Malmö'));
    await news.fetchArticles(buildLocalOptions('Malmö'));

    expect(requests.map(readQuery)).toEqual([
      '(Malmö OR Malmo) sourcelang:swedish',
      'Malmo sourcelang:swedish',
      'Malmo sourcelang:swedish',
    ]);
  });

  it('times out after 45 s', async () => {
    const { news } = createTestNewsSource(() => new Promise(() => {}));
    const startMs = Date.now();

    const error = captureError(news.fetchArticles(NATIONAL));
    await jest.runAllTimersAsync();

    expect(await error).toMatchObject({ code: 'timeout' });
    expect(Date.now() - startMs).toBe(45_000);
  });
});

describe('the queue', () => {
  it('waits 6 s after a response before the next request', async () => {
    const startMs = Date.now();
    const sendTimesMs = [];
    const { news } = createTestNewsSource(async () => {
      sendTimesMs.push(Date.now() - startMs);
      await delay(10_000);
      return { body: {} };
    }, REAL_INTERVALS);

    news.fetchArticles(NATIONAL);
    news.fetchArticles({ scope: 'international' });
    await jest.runAllTimersAsync();

    expect(sendTimesMs).toEqual([0, 16_000]);
  });

  it('sends the newest waiting request first', async () => {
    const { news, requests } = createTestNewsSource(() => ({ body: {} }), REAL_INTERVALS);

    ['Lund', 'Ystad', 'Kiruna'].forEach((name) => news.fetchArticles(buildLocalOptions(name)));
    await jest.runAllTimersAsync();

    const keywords = requests.map((request) => readQuery(request).split(' ')[0]);
    expect(keywords).toEqual(['Lund', 'Kiruna', 'Ystad']);
  });

  it('does not send a request that is cancelled while it waits', async () => {
    const { news, requests } = createTestNewsSource(() => ({ body: {} }), REAL_INTERVALS);
    const controller = new AbortController();
    await news.fetchArticles(NATIONAL);

    const error = captureError(news.fetchArticles({ ...NATIONAL, signal: controller.signal }));
    controller.abort();
    await jest.runAllTimersAsync();

    expect(await error).toMatchObject({ code: 'cancelled' });
    expect(requests).toHaveLength(1);
  });

  it('sends nothing for a minute after the rate limit text', async () => {
    const response = { body: GDELT_RATE_LIMIT_TEXT };
    const { news, requests } = createTestNewsSource(() => response, REAL_INTERVALS);
    const retryAtMs = Date.now() + MINUTE_MS;
    await captureError(news.fetchArticles(NATIONAL));
    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);

    const error = await captureError(news.fetchArticles({ scope: 'international' }));

    expect(error).toMatchObject({ code: 'rate_limited', retryAtMs });
    expect(requests).toHaveLength(1);
  });
});

describe('the fake provider', () => {
  it.each([
    ['a Swedish town', buildLocalOptions('Umeå')],
    ['a foreign city', buildLocalOptions('Paris')],
    ['a route', buildLocalOptions('Stockholm', 'Uppsala')],
    ['Sweden', NATIONAL],
    ['the world', { scope: 'international' }],
  ])('serves at least 20 articles for %s', async (description, options) => {
    const { news } = createTestNewsSource(handleNewsRequest);

    expect((await news.fetchArticles(options)).length).toBeGreaterThanOrEqual(20);
  });

  it('names the requested town in every local title', async () => {
    const { news } = createTestNewsSource(handleNewsRequest);

    const articles = await news.fetchArticles(buildLocalOptions('Göteborg'));

    expect(articles.filter(({ title }) => !title.includes('Göteborg'))).toEqual([]);
  });

  it('keeps an article unchanged as the clock advances', async () => {
    const { news } = createTestNewsSource(handleNewsRequest);
    const [article] = await news.fetchArticles(NATIONAL);

    jest.advanceTimersByTime(2 * HOUR_MS);

    expect(await news.fetchArticles(NATIONAL)).toContainEqual(article);
  });
});
