import { useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { panCamera, zoomCamera } from './camera';
import Canvas from './Canvas';
import Markers from './Markers';
import TownLabels from './TownLabels';
import { useCamera } from './useCamera';
import { MAP_PALETTES } from '../../../src/components/mapAppearance';
import { mapViewPropTypes } from '../../../src/components/mapViewPropTypes';

const NO_MARKERS = [];
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

/** A MapView that needs no map provider, for Expo Go and the browser. */
const FakeMapView = ({
  initialRegion,
  markers = NO_MARKERS,
  polylines,
  circles,
  polygons,
  colorScheme,
  isInteractive = true,
  onMarkerPress,
  onPress,
  onRegionChange,
  style,
  ref,
}) => {
  const [size, setSize] = useState(null);
  const { camera, settledCamera, updateCamera, moveToRegion } = useCamera({
    initialRegion,
    size,
    onRegionChange,
  });
  useImperativeHandle(ref, () => ({ moveToRegion }));

  const zoomAt = (factor, focus) =>
    updateCamera((previous) => zoomCamera(previous, factor, focus, size));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        updateCamera((previous) => panCamera(previous, changeX, changeY)),
      ),
    Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, { x: focalX, y: focalY })),
  );

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A hidden tab has an empty layout, for which no camera exists.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };

  const handleWheel = ({ currentTarget, clientX, clientY, deltaY }) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoomAt(2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL), { x: clientX - left, y: clientY - top });
  };

  // A browser ends a drag with a click on the element where the drag began.
  const isMoving = camera !== settledCamera;

  return (
    <View
      testID="map-view"
      onLayout={handleLayout}
      style={[
        styles.container,
        { backgroundColor: MAP_PALETTES[colorScheme].water },
        !isInteractive && styles.inert,
        style,
      ]}
    >
      {camera && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} onWheel={handleWheel}>
            <Canvas
              camera={camera}
              settledCamera={settledCamera}
              size={size}
              colorScheme={colorScheme}
              polygons={polygons}
              circles={circles}
              polylines={polylines}
            />
            <TownLabels
              markers={markers}
              camera={camera}
              settledCamera={settledCamera}
              size={size}
              colorScheme={colorScheme}
            />
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => !isMoving && onPress?.()}
            />
            <Markers
              markers={markers}
              camera={camera}
              size={size}
              colorScheme={colorScheme}
              onPress={onMarkerPress && ((id) => !isMoving && onMarkerPress(id))}
            />
          </View>
        </GestureDetector>
      )}
    </View>
  );
};

FakeMapView.propTypes = mapViewPropTypes;

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});

export default FakeMapView;
