import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../hooks';
import OfflineBanner from './OfflineBanner';

/** The frame of a screen: background, top safe area and offline banner. */
const PageLayout = ({ hasOfflineBanner = true, children }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {hasOfflineBanner && <OfflineBanner />}
      {children}
    </View>
  );
};

PageLayout.propTypes = { hasOfflineBanner: PropTypes.bool, children: PropTypes.node.isRequired };

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default PageLayout;
