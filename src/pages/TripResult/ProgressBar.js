import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks';

const ProgressBar = ({ label, value, max }) => {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={value}
      aria-valuemax={max}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[styles.fill, { width: `${(100 * value) / max}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
};

ProgressBar.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 3 },
});

export default ProgressBar;
