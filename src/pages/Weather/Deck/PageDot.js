import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components';
import { useAppTheme } from '../../../hooks';

const PageDot = ({ isPosition, isSelected }) => {
  const { colors } = useAppTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  return isPosition ? (
    <Icon name="navigation-variant" size={14} color={color} />
  ) : (
    <View
      style={[
        styles.dot,
        isSelected ? styles.selected : styles.unselected,
        { backgroundColor: colors[color] },
      ]}
    />
  );
};

PageDot.propTypes = {
  isPosition: PropTypes.bool.isRequired,
  isSelected: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  dot: { height: 6, borderRadius: 3 },
  selected: { width: 18 },
  unselected: { width: 6, opacity: 0.5 },
});

export default memo(PageDot);
