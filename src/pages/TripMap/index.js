import { StyleSheet, View } from 'react-native';

import { createRoutePropType, PageLayout, StackHeader } from '../../components';
import { routeItemsPropType, tripPropType } from '../../components/trip/propTypes';
import RouteMap from '../../components/trip/RouteMap';
import { getTripTitle } from '../../components/trip/tripAppearance';

/** The route on a map that pans and zooms. A marker opens its detail. */
const TripMapPage = ({ route }) => {
  const { trip, items } = route.params;
  return (
    <PageLayout hasOfflineBanner={false}>
      <StackHeader title={getTripTitle(trip)} />
      <View style={styles.map}>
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
