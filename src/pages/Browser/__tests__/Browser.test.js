import { act, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { buildGdeltArticle } from '../../../../test/fixtures/news';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const URL = 'http://www.bladet.example/artikel';
const TITLE = 'Ny bro öppnar';

const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;

const openBrowser = async () => {
  const articles = [buildGdeltArticle({ url: URL, title: TITLE })];
  const app = await renderApp({ modes: { news: { body: { articles } } } });
  await pressButton(new RegExp(TITLE));
  await pressButton('Read on bladet.example');
  return app;
};

it('loads the page over https in incognito mode', async () => {
  await openBrowser();

  expect(getWebViewProps()).toMatchObject({
    incognito: true,
    source: { uri: 'https://www.bladet.example/artikel' },
  });
});

it.each(['tel:0701740605', 'intent://app', 'file:///data/records', 'data:text/html,page'])(
  'does not follow a link to %s',
  async (url) => {
    await openBrowser();

    expect(getWebViewProps().onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false);
  },
);

it('shows progress until the page has loaded', async () => {
  await openBrowser();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  act(() => getWebViewProps().onLoadProgress({ nativeEvent: { progress: 1 } }));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('loads the page again at Retry after a failure', async () => {
  await openBrowser();
  act(() => getWebViewProps().onError());
  expect(screen.getByText("Couldn't open the page")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shares the title and the link', async () => {
  const app = await openBrowser();

  await pressButton('Share');

  expect(app.linking.shareLink).toHaveBeenCalledWith({ title: TITLE, url: URL });
});

it('opens the link in the system browser', async () => {
  const app = await openBrowser();

  await pressButton('Open in browser');

  expect(app.linking.openUrl).toHaveBeenCalledWith(URL);
});

it('says when no browser opens', async () => {
  const app = await openBrowser();
  app.linking.openUrl.mockRejectedValue(new Error('No activity'));

  await pressButton('Open in browser');

  expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
});
