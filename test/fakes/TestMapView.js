import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { mapViewPropTypes } from '../../src/components/mapViewPropTypes';

/**
 * A MapView without graphics. Markers are buttons with their labels. Shapes have the test ids
 * `map-polyline`, `map-circle` and `map-polygon`, and their data in the `shape` prop. The element
 * `map-view` takes the events `regionChange` and `press`.
 */
const TestMapView = ({
  initialRegion,
  markers = [],
  polylines = [],
  circles = [],
  polygons = [],
  colorScheme,
  onMarkerPress,
  onPress,
  onRegionChange,
  style,
  ref,
}) => {
  useImperativeHandle(ref, () => ({ moveToRegion: (region) => onRegionChange?.(region) }));

  const renderShapes = (shapes, testID) =>
    shapes.map((shape) => <View key={shape.id} testID={testID} shape={shape} />);

  return (
    <View
      testID="map-view"
      style={style}
      initialRegion={initialRegion}
      colorScheme={colorScheme}
      onPress={onPress}
      onRegionChange={onRegionChange}
    >
      {renderShapes(polygons, 'map-polygon')}
      {renderShapes(circles, 'map-circle')}
      {renderShapes(polylines, 'map-polyline')}
      {markers.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
};

TestMapView.propTypes = mapViewPropTypes;

export default TestMapView;
