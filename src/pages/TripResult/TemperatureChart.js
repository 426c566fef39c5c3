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

const getColumnKey = (_, index) => `${index}`;

/** The bars with their towns and passing times. Only those near the viewport are rendered. */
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

  const getColumnLayout = (_, index) => ({
    index,
    length: columnWidth,
    offset: SPACING.card + index * columnWidth,
  });

  const renderColumn = ({ item: level, index }) => {
    const { town, passingTimeMs, hour } = samples[index];
    const label = labels.find((item) => item.index === index);
    return (
      <View style={{ width: columnWidth }}>
        <TemperatureBar
          town={town}
          passingTimeMs={passingTimeMs}
          hour={hour}
          level={level}
          isLoading={!forecastQueries[index].data && !forecastQueries[index].errorCode}
          width={columnWidth}
        />
        {label && (
          <TownLabel
            name={town.name}
            passingTimeMs={passingTimeMs}
            departAtMs={samples[0].passingTimeMs}
            width={labelWidth}
            marginLeft={label.left - index * columnWidth}
            textAlign={label.textAlign}
          />
        )}
      </View>
    );
  };

  return (
    <View style={styles.chart}>
      <Animated.FlatList
        horizontal
        // Animated searches each prop for animated values, and `samples` holds every forecast.
        data={levels}
        keyExtractor={getColumnKey}
        renderItem={renderColumn}
        getItemLayout={getColumnLayout}
        initialNumToRender={Math.ceil((viewportWidth + SPACING.card) / columnWidth)}
        windowSize={5}
        // A label is wider than its column, and Android would detach it while it is still visible.
        removeClippedSubviews={false}
        scrollEnabled={isScrollable}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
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
  list: { marginHorizontal: -SPACING.card },
  content: { paddingHorizontal: SPACING.card },
});

export default TemperatureChart;
