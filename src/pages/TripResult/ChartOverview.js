import PropTypes from 'prop-types';
import { Animated, StyleSheet, View } from 'react-native';

import { weatherSamplesPropType } from '../../components/trip/propTypes';
import { useAppTheme } from '../../hooks';
import { getTemperatureColor } from '../../theme';

const MIN_HEIGHT = 4;
const MAX_HEIGHT = 18;
const FRAME_MARGIN = 4;

/** The whole route in miniature, with a frame around the part that the scrolling chart shows. */
const ChartOverview = ({ samples, levels, scrollX, viewportWidth, contentWidth }) => {
  const { colors } = useAppTheme();
  const visibleShare = viewportWidth / contentWidth;
  const translateX = scrollX.interpolate({
    inputRange: [0, contentWidth - viewportWidth],
    outputRange: [0, viewportWidth * (1 - visibleShare)],
    extrapolate: 'clamp',
  });

  return (
    <View aria-hidden style={styles.overview}>
      {samples.map(({ routeDistanceM, hour }, index) => (
        <View
          key={routeDistanceM}
          style={[
            styles.bar,
            {
              height: MIN_HEIGHT + (levels[index] ?? 0) * (MAX_HEIGHT - MIN_HEIGHT),
              backgroundColor:
                levels[index] === null ? colors.noForecast : getTemperatureColor(hour.tempC),
            },
          ]}
        />
      ))}
      <Animated.View
        style={[
          styles.frame,
          {
            width: viewportWidth * visibleShare + 2 * FRAME_MARGIN,
            borderColor: colors.textSecondary,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
};

ChartOverview.propTypes = {
  samples: weatherSamplesPropType.isRequired,
  levels: PropTypes.arrayOf(PropTypes.number).isRequired,
  scrollX: PropTypes.instanceOf(Animated.Value).isRequired,
  viewportWidth: PropTypes.number.isRequired,
  contentWidth: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  overview: {
    height: MAX_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
    marginTop: 16,
    marginBottom: FRAME_MARGIN,
  },
  bar: { flex: 1, borderRadius: 1.5 },
  frame: {
    position: 'absolute',
    top: -FRAME_MARGIN,
    bottom: -FRAME_MARGIN,
    left: -FRAME_MARGIN,
    borderWidth: 1.5,
    borderRadius: 6,
  },
});

export default ChartOverview;
