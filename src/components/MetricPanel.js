import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme, useFontScale, useIsStackedLayout } from '../hooks';
import { joinLabels } from '../lib/formatters';
import { RADIUS } from '../theme';
import Icon from './Icon';
import { stylePropType } from './propTypes';
import Text from './Text';

// On a narrower screen, three columns fit only without their icons.
const MIN_ICON_WIDTH = 340;

/** Labelled values side by side, for use on a GradientCard. */
const MetricPanel = ({ metrics }) => {
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const isWide = useWindowDimensions().width / useFontScale() >= MIN_ICON_WIDTH;

  return (
    <View
      style={[
        styles.panel,
        !isStacked && styles.columns,
        { backgroundColor: colors.gradientPanel },
      ]}
    >
      {metrics.map(({ label, value, icon, iconStyle }) => (
        <View
          key={label}
          accessible
          aria-label={joinLabels(label, value)}
          style={isStacked ? styles.stackedMetric : styles.metric}
        >
          <Text variant="label" color="onGradientSecondary">
            {label}
          </Text>
          <View style={styles.value}>
            {isWide && <Icon name={icon} size={15} color="onGradient" style={iconStyle} />}
            <Text variant="control" color="onGradient">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};

MetricPanel.propTypes = {
  metrics: PropTypes.arrayOf(
    PropTypes.shape({
      label: PropTypes.string.isRequired,
      value: PropTypes.string.isRequired,
      icon: PropTypes.string.isRequired,
      iconStyle: stylePropType,
    }),
  ).isRequired,
};

const styles = StyleSheet.create({
  panel: { gap: 4, paddingHorizontal: 6, paddingVertical: 10, borderRadius: RADIUS.button },
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  metric: { alignItems: 'center', gap: 3 },
  stackedMetric: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

export default MetricPanel;
