import PropTypes from 'prop-types';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { weatherSamplesPropType } from '../../components/trip/propTypes';
import { useAppTheme } from '../../hooks';
import { getTemperatureColor } from '../../theme';

const MIN_HEIGHT = 4;
const MAX_HEIGHT = 18;
const BAR_GAP = 1;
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

  // One path per colour, because a long route has about 100 bars.
  const columnWidth = viewportWidth / samples.length;
  const pathByColor = {};
  levels.forEach((level, index) => {
    const color =
      level === null ? colors.noForecast : getTemperatureColor(samples[index].hour.tempC);
    const height = MIN_HEIGHT + (level ?? 0) * (MAX_HEIGHT - MIN_HEIGHT);
    const barPath = `M${(index + 0.5) * columnWidth} ${MAX_HEIGHT}v${-height}`;
    pathByColor[color] = (pathByColor[color] ?? '') + barPath;
  });

  return (
    <View aria-hidden style={styles.overview}>
      <Svg width={viewportWidth} height={MAX_HEIGHT}>
        {Object.entries(pathByColor).map(([color, path]) => (
          <Path key={color} d={path} stroke={color} strokeWidth={columnWidth - BAR_GAP} />
        ))}
      </Svg>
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
  overview: { marginTop: 16, marginBottom: FRAME_MARGIN },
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
