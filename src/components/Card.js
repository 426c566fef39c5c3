import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { RADIUS, SPACING } from '../theme';
import { stylePropType } from './propTypes';
import Text from './Text';

/** A surface for rows, which bring their own vertical padding. `accessory` follows the title. */
const Card = ({ title = undefined, accessory = undefined, style = undefined, children }) => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title && (
        <View style={styles.header}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
};

Card.propTypes = {
  title: PropTypes.string,
  accessory: PropTypes.node,
  style: stylePropType,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.card, paddingVertical: 4, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 11,
  },
  title: { flexShrink: 1 },
});

export default Card;
