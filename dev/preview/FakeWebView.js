import PropTypes from 'prop-types';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../src/components';
import { useIsOffline } from '../../src/hooks';

const LOAD_DURATION_MS = 1500;

/** Reports a page load without contacting the site. The load fails while the app is offline. */
const FakeWebView = ({ source, onLoadProgress, onError }) => {
  const isOffline = useIsOffline();
  const finishLoading = useEffectEvent(() =>
    isOffline ? onError() : onLoadProgress({ nativeEvent: { progress: 1 } }),
  );

  useEffect(() => {
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [source.uri]);

  return (
    <View style={styles.page}>
      <EmptyState icon="web" title="A phone shows the page here" description={source.uri} />
    </View>
  );
};

FakeWebView.propTypes = {
  source: PropTypes.shape({ uri: PropTypes.string.isRequired }).isRequired,
  onLoadProgress: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: 16 },
});

export default FakeWebView;
