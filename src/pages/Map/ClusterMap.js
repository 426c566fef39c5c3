import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AREA_RADIUS_M } from '../../components';
import { regionPropType } from '../../components/mapViewPropTypes';
import { createClusterIndex } from '../../domain/mapClusters';
import { getItemPrecision, sortClusterItems } from '../../domain/mapItems';
import { getRegionRevealingPoint } from '../../domain/mapRegion';
import { useAppTheme, useNativeComponents } from '../../hooks';
import { mapItemsPropType } from './propTypes';
import { useMapMarkers } from './useMapMarkers';

/** Returns the circle of the area that the position of `items` stands for, when it is not exact. */
const createAreaCircles = ({ cluster, items }, colors) => {
  const item = items.find(getItemPrecision);
  if (!item) {
    return [];
  }
  const radiusM = AREA_RADIUS_M[getItemPrecision(item)];
  const color = colors[cluster.layer ?? 'textSecondary'];
  return [{ id: item.id, lat: item.lat, lon: item.lon, radiusM, color }];
};

const ClusterMap = ({ items, camera, selection = undefined, onSelect, onDeselect }) => {
  const { MapView } = useNativeComponents();
  const { colors, mode } = useAppTheme();
  const { width } = useWindowDimensions();
  const { mapKey, mapRef, initialRegion, region, setRegion, moveToRegion } = camera;

  const index = useMemo(() => createClusterIndex(items), [items]);
  const clusters = useMemo(() => index.findClusters(region, width), [index, region, width]);
  const markers = useMapMarkers(clusters, selection?.cluster);
  const circles = useMemo(
    () => (selection ? createAreaCircles(selection, colors) : []),
    [selection, colors],
  );

  const selectCluster = (cluster) => {
    const kind = cluster.count === 1 ? 'item' : 'cluster';
    onSelect({ kind, cluster, items: sortClusterItems(index.listClusterItems(cluster)) });
    // Google Maps for iOS centres every pressed marker, where the sheet can cover it.
    moveToRegion(getRegionRevealingPoint(cluster, region));
  };

  const handleMarkerPress = (markerId) => {
    const cluster = clusters.find(({ id }) => id === markerId);
    // The dot at the device position is no cluster.
    if (!cluster) {
      return;
    }
    const expansionRegion = index.getExpansionRegion(cluster);
    if (expansionRegion) {
      onDeselect();
      moveToRegion(expansionRegion);
    } else {
      selectCluster(cluster);
    }
  };

  return (
    <MapView
      key={mapKey}
      ref={mapRef}
      initialRegion={initialRegion}
      markers={markers}
      circles={circles}
      colorScheme={mode}
      onMarkerPress={handleMarkerPress}
      onPress={onDeselect}
      onRegionChange={setRegion}
      style={StyleSheet.absoluteFill}
    />
  );
};

ClusterMap.propTypes = {
  items: mapItemsPropType.isRequired,
  camera: PropTypes.shape({
    mapKey: PropTypes.string,
    mapRef: PropTypes.shape({}).isRequired,
    initialRegion: regionPropType.isRequired,
    region: regionPropType.isRequired,
    setRegion: PropTypes.func.isRequired,
    moveToRegion: PropTypes.func.isRequired,
  }).isRequired,
  selection: PropTypes.shape({ cluster: PropTypes.shape({}), items: mapItemsPropType }),
  onSelect: PropTypes.func.isRequired,
  onDeselect: PropTypes.func.isRequired,
};

export default ClusterMap;
