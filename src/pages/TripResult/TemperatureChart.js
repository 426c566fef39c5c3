import PropTypes from 'prop-types';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sourceQueryPropType } from '../../components';
import { weatherSamplesPropType } from '../../components/trip/propTypes';
import { useFontScale } from '../../hooks';
import { SPACING } from '../../theme';
import { getBarLevels, layoutChart } from './chartLayout';
import ChartOverview from './ChartOverview';
import TemperatureBar from './TemperatureBar';
import TownLabel from './TownLabel';
import { useScrollOffset } from './useScrollOffset';

/** The bars with their towns and passing times. They scroll when they do not fit the card. */
const TemperatureChart = ({ samples, forecastQueries }) => {
  const viewportWidth = useWindowDimensions().width - 2 * (SPACING.screen + SPACING.card);
  const fontScale = useFontScale();
  const { offset: scrollX, handleScroll } = useScrollOffset('x');

  const levels = getBarLevels(samples);
  const { columnWidth, contentWidth, labelWidth, labels } = layoutChart({
    towns: samples.map(({ town }) => town),
    viewportWidth,
    fontScale,
  });
  const isScrollable = Math.round(contentWidth) > Math.round(viewportWidth);

  const renderLabel = ({ index, left, textAlign }, labelIndex) => {
    const { town, passingTimeMs } = samples[index];
    const marginLeft = labelIndex === 0 ? 0 : left - labels[labelIndex - 1].left - labelWidth;
    return (
      <TownLabel
        key={index}
        name={town.name}
        passingTimeMs={passingTimeMs}
        departAtMs={samples[0].passingTimeMs}
        width={labelWidth}
        marginLeft={marginLeft}
        textAlign={textAlign}
      />
    );
  };

  return (
    <View style={styles.chart}>
      <Animated.ScrollView
        horizontal
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.rows}>
          <View style={styles.row}>
            {samples.map(({ routeDistanceM, town, passingTimeMs, hour }, index) => (
              <TemperatureBar
                key={routeDistanceM}
                town={town}
                passingTimeMs={passingTimeMs}
                hour={hour}
                level={levels[index]}
                isLoading={!forecastQueries[index].data && !forecastQueries[index].errorCode}
                width={columnWidth}
              />
            ))}
          </View>
          <View aria-hidden style={styles.row}>
            {labels.map(renderLabel)}
          </View>
        </View>
      </Animated.ScrollView>
      {isScrollable && (
        <ChartOverview
          samples={samples}
          levels={levels}
          scrollX={scrollX}
          viewportWidth={viewportWidth}
          contentWidth={contentWidth}
        />
      )}
    </View>
  );
};

TemperatureChart.propTypes = {
  samples: weatherSamplesPropType.isRequired,
  forecastQueries: PropTypes.arrayOf(sourceQueryPropType).isRequired,
};

const styles = StyleSheet.create({
  chart: { paddingVertical: 12 },
  scrollView: { marginHorizontal: -SPACING.card },
  content: { paddingHorizontal: SPACING.card },
  rows: { gap: 6 },
  row: { flexDirection: 'row' },
});

export default TemperatureChart;
