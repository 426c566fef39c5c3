import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../hooks';
import { SPACING } from '../theme';
import Text from './Text';

/** The large title of a tab. `children` are the controls at its end. */
const TabHeader = ({ title, children = undefined }) => {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.header, isStacked && styles.wrappingHeader]}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      <View style={[styles.controls, !isStacked && styles.inlineControls]}>{children}</View>
    </View>
  );
};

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
  // With large text, controls that do not fit beside the title move to the line below it.
  wrappingHeader: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  inlineControls: { flex: 1 },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
});

export default TabHeader;
