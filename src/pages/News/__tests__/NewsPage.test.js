import { screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { buildGdeltArticle, buildGdeltBody, readQuery } from '../../../../test/fixtures/news';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { pressButton, pressTab, pullToRefresh, selectPlace } from '../../../../test/userActions';
import { MINUTE_MS, SECOND_MS } from '../../../lib/durations';

const ARTICLE_LABEL = /\.example, /;

const openNews = async (options) => {
  const app = await renderApp(options);
  await pressTab('News');
  return app;
};

const serveArticles = (seenDateByTitle) => ({
  modes: {
    news: {
      body: {
        articles: Object.entries(seenDateByTitle).map(([title, seendate]) =>
          buildGdeltArticle({ title, seendate, url: `https://dagsbladet.example/${seendate}` }),
        ),
      },
    },
  },
});
const ONE_ARTICLE = serveArticles({ 'Ny bro': '20270111T083000Z' });

const changePlace = async (placeName) => {
  await pressButton(/change place$/);
  await selectPlace(placeName);
};

describe('the list', () => {
  it('shows the title, domain, time and language of an article', async () => {
    await openNews(ONE_ARTICLE);

    expect(screen.getByRole('button', { name: /^Ny bro/ })).toHaveTextContent(
      'Ny brodagsbladet.example · 12 min agoSV',
    );
  });

  it("groups the articles after the latest by Stockholm's date", async () => {
    await openNews(
      serveArticles({
        Senaste: '20270111T083000Z',
        'Efter midnatt': '20270110T231500Z',
        'Före midnatt': '20270110T224500Z',
        'I lördags': '20270109T120000Z',
      }),
    );

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['News', 'Latest', 'Today', 'Yesterday', '9 Jan']);
  });

  it('mounts only the first rows of a long list', async () => {
    const titles = Array.from({ length: 75 }, (title, index) => `Rubrik ${index}`);

    await openNews({ modes: { news: { body: buildGdeltBody(titles) } } });

    expect(screen.getAllByRole('button', { name: ARTICLE_LABEL }).length).toBeLessThan(25);
  });

  it('opens an article in the in-app browser', async () => {
    await openNews(ONE_ARTICLE);

    await pressButton(/^Ny bro/);

    expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({
      uri: 'https://dagsbladet.example/20270111T083000Z',
    });
  });

  it('shows new articles after pull-to-refresh', async () => {
    const app = await openNews(ONE_ARTICLE);
    await app.setControls(serveArticles({ 'Ny skola': '20270111T083000Z' }));

    await pullToRefresh();

    expect(screen.getByText('Ny skola')).toBeOnTheScreen();
  });
});

describe('the scope', () => {
  it.each([
    ['National', /^sourcecountry:sweden/],
    ['International', /^\(domainis:/],
  ])('%s loads its own list', async (scopeLabel, queryPattern) => {
    const app = await openNews();

    await pressTab(scopeLabel);

    expect(readQuery(app.getRequests('news').at(-1))).toMatch(queryPattern);
    expect(screen.getAllByRole('button', { name: ARTICLE_LABEL })).not.toHaveLength(0);
  });

  it('follows "Show all" on Now each time', async () => {
    await renderApp();
    await pressTab('World');
    await pressButton('Show all, World news');
    await pressTab('Local');
    await pressTab('Now');

    await pressButton('Show all, World news');

    expect(screen.getByRole('tab', { name: 'International' })).toBeSelected();
  });

  it('becomes Local when another place is chosen', async () => {
    await openNews();
    await pressTab('National');

    await changePlace('Malmö');

    expect(screen.getByRole('tab', { name: 'Local' })).toBeSelected();
  });

  it('stays selected after a visit to another tab', async () => {
    await openNews();
    await pressTab('International');

    await pressTab('Now');
    await pressTab('News');

    expect(screen.getByRole('tab', { name: 'International' })).toBeSelected();
  });
});

describe('the place', () => {
  it("never shows an earlier place's articles under the new name", async () => {
    await openNews({ latencyMs: 10 * SECOND_MS });
    await advanceTime(10 * SECOND_MS);

    await changePlace('Malmö');
    await advanceTime(5 * SECOND_MS);
    await changePlace('Umeå');
    await advanceTime(6 * SECOND_MS);

    expect(screen.getByText('News from Umeå')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ARTICLE_LABEL })).toBeNull();
  });

  it('has its own list for each town of a municipality', async () => {
    const app = await openNews({ devicePlaceName: 'Kiruna' });

    await changePlace('Abisko');

    expect(readQuery(app.getRequests('news').at(-1))).toContain('Abisko');
  });

  it('can be a city abroad', async () => {
    await openNews();

    await changePlace('Paris');

    expect(screen.getAllByRole('button', { name: /Paris.*, English$/ })).not.toHaveLength(0);
  });

  it('returns to the device position with "Use my position"', async () => {
    await openNews();
    await changePlace('Malmö');

    await pressButton(/change place$/);
    await pressButton('Use my position');

    expect(screen.getAllByRole('button', { name: /Göteborg.*\.example/ })).not.toHaveLength(0);
  });

  it('is requested when there is neither a position nor a home place', async () => {
    await openNews({ locationMode: 'denied' });

    expect(screen.getByRole('heading', { name: 'Where are you?' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that it waits for GDELT', async () => {
    await openNews({ modes: { news: 'hang' } });

    expect(screen.getByText(/^Waiting for GDELT/)).toBeOnTheScreen();
  });

  it('keeps the cached list while a refresh waits', async () => {
    const app = await openNews(ONE_ARTICLE);
    await app.setControls({ modes: { news: 'hang' } });

    await pullToRefresh();

    expect(screen.getByText('just now, updating…')).toBeOnTheScreen();
    expect(screen.getByText('Ny bro')).toBeOnTheScreen();
  });

  it('loads by itself at the announced time after a rate limit', async () => {
    const config = { requestIntervalScale: 1 };
    const app = await openNews({ modes: { news: 'throttled' }, config });
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('GDELT is busy. Utkik tries again at 09:43.')).toBeOnTheScreen();
    await app.setControls(ONE_ARTICLE);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Ny bro')).toBeOnTheScreen();
  });

  it('loads with Retry after a failure', async () => {
    const app = await openNews({ modes: { news: 'error' } });
    await app.setControls(ONE_ARTICLE);

    await pressButton(/^Couldn't load – Retry/);

    expect(screen.getByText('Ny bro')).toBeOnTheScreen();
  });

  it.each([
    ['status 500', 'error'],
    ['`{}`', { body: {} }],
  ])('keeps the cached list and offers Retry after %s', async (description, mode) => {
    const app = await openNews(ONE_ARTICLE);
    await app.setControls({ modes: { news: mode } });

    await pullToRefresh();

    expect(screen.getByText('Ny bro')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Couldn't load – Retry/ })).toBeOnTheScreen();
  });

  it('does not repeat a rejected query automatically', async () => {
    const modes = { news: { body: 'A keyword was too common.' } };
    const app = await openNews({ modes, devicePlaceName: 'Lund' });

    await advanceTime(25 * MINUTE_MS);

    expect(app.getRequests('news')).toHaveLength(1);
  });

  it('offers the national list for a town without articles', async () => {
    await openNews({ devicePlaceName: 'Dorotea' });
    expect(screen.getByText(/^GDELT found nothing about Dorotea/)).toBeOnTheScreen();

    await pressButton('Show national news');

    expect(screen.getByRole('tab', { name: 'National' })).toBeSelected();
  });

  it('shows the cached list under the banner when reopened offline', async () => {
    const app = await openNews(ONE_ARTICLE);

    await app.restart({ afterMs: 30 * MINUTE_MS, isConnected: false });
    await pressTab('News');

    expect(screen.getByText('Offline – showing data from 09:42')).toBeOnTheScreen();
    expect(screen.getByText('Ny bro')).toBeOnTheScreen();
  });

  it('says that it is offline when there is no cache', async () => {
    await openNews({ isConnected: false });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
