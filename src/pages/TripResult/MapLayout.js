import PropTypes from 'prop-types';
import { cloneElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { routeItemsPropType, tripPropType } from '../../components/trip/propTypes';
import { getTripTitle } from '../../components/trip/tripAppearance';
import { useRefreshControl } from '../../hooks';
import { SPACING } from '../../theme';
import FadingHeader from './FadingHeader';
import MapPreview from './MapPreview';
import { useScrollOffset } from './useScrollOffset';

const MAP_HEIGHT_SHARE = 0.34;
const MAX_MAP_HEIGHT = 320;
// Selecting a departure resizes the risk above it, which would move the options under the finger.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/**
 * The map above a scrolling column of cards. The first visible child anchors the scroll position,
 * so each of `children` must keep its root view mounted.
 */
const MapLayout = ({ trip, items, children }) => {
  const refreshControl = useRefreshControl();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.min(useWindowDimensions().height * MAP_HEIGHT_SHARE, MAX_MAP_HEIGHT);
  const { offset: scrollY, handleScroll } = useScrollOffset('y');

  return (
    <View style={styles.page}>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        refreshControl={cloneElement(refreshControl, { progressViewOffset: insets.top })}
        contentContainerStyle={styles.content}
      >
        <MapPreview trip={trip} items={items} visibleHeight={mapHeight} />
        {children}
      </Animated.ScrollView>
      <FadingHeader title={getTripTitle(trip)} scrollY={scrollY} mapHeight={mapHeight} />
    </View>
  );
};

MapLayout.propTypes = {
  trip: tripPropType.isRequired,
  items: routeItemsPropType.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: SPACING.betweenCards, padding: SPACING.screen, paddingTop: 0 },
});

export default MapLayout;
