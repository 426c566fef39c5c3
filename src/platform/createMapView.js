import { useCallback, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import { fromNativeRegion, toCornerCoordinates, toNativeRegion } from './mapView/coordinates';
import { createGoogleMapStyle } from './mapView/createGoogleMapStyle';
import NativeMarker from './mapView/NativeMarker';
import NativeShapes from './mapView/NativeShapes';
import { MAP_PALETTES } from '../components/mapAppearance';
import { mapViewPropTypes } from '../components/mapViewPropTypes';
import { METRES_PER_LATITUDE_DEGREE } from '../domain/distance';

const MOVE_DURATION_MS = 400;
const DASH_LENGTH = 6;
const DASHES_PER_REGION = 50;

/** Android measures dashes in pixels, Apple Maps in points, and Google Maps for iOS in metres. */
const getDashLength = (isGoogle, region) => {
  if (Platform.OS === 'android') {
    return PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);
  }
  return isGoogle
    ? (region.latDelta * METRES_PER_LATITUDE_DEGREE) / DASHES_PER_REGION
    : DASH_LENGTH;
};

/**
 * Returns the MapView component for this build: Google Maps with a key, else Apple Maps on iOS.
 * Returns null on Android without a key, where mounting the native map crashes the app.
 */
export const createMapView = ({ hasGoogleMapsKey }) => {
  if (Platform.OS === 'android' && !hasGoogleMapsKey) {
    return null;
  }

  const MapView = ({
    initialRegion,
    markers = [],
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
    const mapRef = useRef(null);
    const isReadyRef = useRef(false);
    const pendingRegionRef = useRef(null);
    const googleMapStyle = useMemo(
      () => (hasGoogleMapsKey ? createGoogleMapStyle(MAP_PALETTES[colorScheme]) : undefined),
      [colorScheme],
    );

    const moveToRegion = (region, { isAnimated }) => {
      if (!isReadyRef.current) {
        // The native map ignores camera commands until it is ready.
        pendingRegionRef.current = region;
      } else if (isAnimated) {
        mapRef.current.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS);
      } else {
        // Google Maps for iOS drops an `animateToRegion` of 0 ms while it centres a pressed marker.
        mapRef.current.fitToCoordinates(toCornerCoordinates(region), { animated: false });
      }
    };
    useImperativeHandle(ref, () => ({ moveToRegion }));

    // Android reports readiness again whenever the map's screen is reattached.
    const handleMapReady = () => {
      isReadyRef.current = true;
      if (pendingRegionRef.current) {
        moveToRegion(pendingRegionRef.current, { isAnimated: false });
        pendingRegionRef.current = null;
      }
    };

    // The markers receive a stable callback, so that a new `onMarkerPress` re-renders none of them.
    const onMarkerPressRef = useRef(onMarkerPress);
    useEffect(() => {
      onMarkerPressRef.current = onMarkerPress;
    }, [onMarkerPress]);
    const handleMarkerPress = useCallback((id) => onMarkerPressRef.current?.(id), []);

    const handlePress = ({ nativeEvent }) => {
      // The press event of a marker bubbles to the map.
      if (nativeEvent.action !== 'marker-press') {
        onPress?.();
      }
    };

    return (
      // No native marker exposes a label, so a screen reader would stop at each and read nothing.
      <View aria-hidden style={[style, !isInteractive && styles.inert]}>
        <NativeMapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          provider={hasGoogleMapsKey ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
          initialRegion={toNativeRegion(initialRegion)}
          // Android reads userInterfaceStyle only at mount, whereas a JSON style updates live.
          userInterfaceStyle={hasGoogleMapsKey ? 'light' : colorScheme}
          customMapStyle={googleMapStyle}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          // A region describes the viewport only while the map is flat and north is up.
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          toolbarEnabled={false}
          showsPointsOfInterests={false}
          onMapReady={handleMapReady}
          onPress={handlePress}
          onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
        >
          <NativeShapes
            polygons={polygons}
            circles={circles}
            polylines={polylines}
            dashLength={getDashLength(hasGoogleMapsKey, initialRegion)}
          />
          {markers.map((marker) => (
            <NativeMarker
              key={marker.id}
              marker={marker}
              colorScheme={colorScheme}
              onPress={handleMarkerPress}
            />
          ))}
        </NativeMapView>
      </View>
    );
  };
  MapView.propTypes = mapViewPropTypes;

  return MapView;
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
