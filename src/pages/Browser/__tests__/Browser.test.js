import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

import { buildGdeltArticle } from '../../../../test/fixtures/news';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const URL = 'http://www.bladet.example/artikel';
const TITLE = 'Ny bro öppnar';

const getWebViewProps = () => screen.UNSAFE_getByType(WebView).props;

const openBrowser = async (options) => {
  const articles = [buildGdeltArticle({ url: URL, title: TITLE })];
  const app = await renderApp({ modes: { news: { body: { articles } } }, ...options });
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

it.each([404, 410, 502])('shows a failure for status %i', async (statusCode) => {
  await openBrowser();

  act(() => getWebViewProps().onHttpError({ nativeEvent: { statusCode, url: URL } }));

  expect(screen.getByText("Couldn't open the page")).toBeOnTheScreen();
});

it("shows the site's own page for status 403", async () => {
  await openBrowser();

  act(() => getWebViewProps().onHttpError({ nativeEvent: { statusCode: 403, url: URL } }));

  expect(screen.queryByText("Couldn't open the page")).toBeNull();
});

describe('after a link was followed', () => {
  const followLink = async () => {
    const goBack = jest.fn();
    const TestWebView = ({ ref }) => useImperativeHandle(ref, () => ({ goBack }));
    await openBrowser({ nativeComponents: { WebView: TestWebView } });
    const { onNavigationStateChange } = screen.UNSAFE_getByType(TestWebView).props;
    act(() => onNavigationStateChange({ url: 'https://other.example/', canGoBack: true }));
    return goBack;
  };

  it('goes back in the history at "Previous page"', async () => {
    const goBack = await followLink();

    await pressButton('Previous page');

    expect(goBack).toHaveBeenCalledTimes(1);
  });

  it("goes back in the history at Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const goBack = await followLink();
    const [, latestListener] = addEventListener.mock.lastCall;

    act(() => {
      latestListener();
    });

    expect(goBack).toHaveBeenCalledTimes(1);
  });
});

it('keeps the title when the page reports its https URL', async () => {
  const app = await openBrowser();
  const secureUrl = getWebViewProps().source.uri;
  act(() => getWebViewProps().onNavigationStateChange({ url: secureUrl }));

  await pressButton('Share');

  expect(app.linking.shareLink).toHaveBeenCalledWith({ title: TITLE, url: secureUrl });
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
