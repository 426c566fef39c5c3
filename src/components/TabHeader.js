import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import Text from './Text';

/** The large title of a tab. `children` are the controls at its end. */
const TabHeader = ({ title, children = undefined }) => (
  <View style={styles.header}>
    <Text variant="screenTitle" role="heading">
      {title}
    </Text>
    <View style={styles.controls}>{children}</View>
  </View>
);

TabHeader.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 8,
  },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
});

export default TabHeader;
