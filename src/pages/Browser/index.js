import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';

import { createRoutePropType, PageLayout, StackHeader } from '../../components';
import { useNativeComponents } from '../../hooks';
import { getDomain, isWebUrl } from '../../lib/text';
import BrowserToolbar from './BrowserToolbar';
import LoadFailure from './LoadFailure';
import LoadProgress from './LoadProgress';

// WebView passes a URL outside its whitelist to the system, which could open any app.
// Every origin is whitelisted so that `shouldLoadRequest` alone decides.
const ALL_ORIGINS = ['*'];
const EMPTY_HISTORY = { canGoBack: false, canGoForward: false };

const shouldLoadRequest = ({ url, isTopFrame }) =>
  isWebUrl(url) || (isTopFrame === false && url.startsWith('about:'));

// iOS and Android refuse cleartext pages, and 8% of GDELT's links are written with http.
const toSecureUrl = (url) => url.replace(/^http:/i, 'https:');

// Other statuses come with a page that the user can act on, such as a paywall or a bot check.
const isFailureStatus = (statusCode) => [404, 410].includes(statusCode) || statusCode >= 500;

const BrowserPage = ({ route }) => {
  const { url, title } = route.params;
  const { WebView } = useNativeComponents();
  const webViewRef = useRef(null);
  const [sourceUrl, setSourceUrl] = useState(url);
  const [currentUrl, setCurrentUrl] = useState(url);
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { canGoBack, canGoForward } = hasFailed ? EMPTY_HISTORY : history;

  // Android's back button steps through the history before it closes the screen.
  useEffect(() => {
    if (!canGoBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  const handleNavigationStateChange = (state) => {
    setHistory({ canGoBack: state.canGoBack, canGoForward: state.canGoForward });
    if (isWebUrl(state.url)) {
      setCurrentUrl(state.url);
    }
  };

  const showFailure = () => setHasFailed(true);

  const handleHttpError = ({ nativeEvent }) => {
    if (isFailureStatus(nativeEvent.statusCode)) {
      // Android reports the status before the navigation.
      setCurrentUrl(nativeEvent.url);
      showFailure();
    }
  };

  const reloadPage = () => {
    setSourceUrl(currentUrl);
    setHistory(EMPTY_HISTORY);
    setProgress(0);
    setHasFailed(false);
  };

  return (
    <PageLayout hasOfflineBanner={false}>
      <StackHeader title={getDomain(currentUrl)} dismissal="close" />
      {hasFailed ? (
        <LoadFailure onRetry={reloadPage} />
      ) : (
        <>
          <LoadProgress progress={progress} />
          <WebView
            ref={webViewRef}
            incognito
            source={{ uri: toSecureUrl(sourceUrl) }}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={shouldLoadRequest}
            onOpenWindow={({ nativeEvent }) =>
              isWebUrl(nativeEvent.targetUrl) && setSourceUrl(nativeEvent.targetUrl)
            }
            onNavigationStateChange={handleNavigationStateChange}
            onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
            onError={showFailure}
            onHttpError={handleHttpError}
            onContentProcessDidTerminate={showFailure}
            onRenderProcessGone={showFailure}
            mediaCapturePermissionGrantType="deny"
            allowsInlineMediaPlayback
          />
        </>
      )}
      <BrowserToolbar
        url={currentUrl}
        title={toSecureUrl(currentUrl) === toSecureUrl(url) ? title : getDomain(currentUrl)}
        onGoBack={canGoBack ? () => webViewRef.current.goBack() : undefined}
        onGoForward={canGoForward ? () => webViewRef.current.goForward() : undefined}
      />
    </PageLayout>
  );
};

BrowserPage.propTypes = {
  route: createRoutePropType({
    url: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
  }).isRequired,
};

export default BrowserPage;
