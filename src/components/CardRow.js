import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { RADIUS, SPACING } from '../theme';
import Divider from './Divider';

/** One item of a virtualized list, drawn so that consecutive items form a Card. */
const CardRow = ({ isFirst, isLast, children }) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
};

CardRow.propTypes = {
  isFirst: PropTypes.bool.isRequired,
  isLast: PropTypes.bool.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
  first: { paddingTop: 4, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    paddingBottom: 4,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default CardRow;
