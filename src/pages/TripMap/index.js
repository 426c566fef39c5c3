import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRoutePropType, PageLayout, StackHeader } from '../../components';
import { routeItemsPropType, tripPropType } from '../../components/trip/propTypes';
import RouteMap from '../../components/trip/RouteMap';
import { getTripTitle } from '../../components/trip/tripAppearance';

/** The route on a map that pans and zooms. A marker opens its detail. */
const TripMapPage = ({ route }) => {
  const { trip, items } = route.params;
  // The map provider's logo, at the map's bottom edge, must be clear of the navigation bar.
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <PageLayout hasOfflineBanner={false}>
      <StackHeader title={getTripTitle(trip)} />
      <View style={[styles.map, { marginBottom }]}>
        <RouteMap trip={trip} items={items} isInteractive />
      </View>
    </PageLayout>
  );
};

TripMapPage.propTypes = {
  route: createRoutePropType({
    trip: tripPropType.isRequired,
    items: routeItemsPropType.isRequired,
  }).isRequired,
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default TripMapPage;
