import PropTypes from 'prop-types';
import { memo, useEffect, useRef, useState } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './coordinates';
import { getMarkerZIndex } from '../../components/mapAppearance';
import MapMarkerIcon from '../../components/MapMarkerIcon';
import { colorSchemePropType, markerPropType } from '../../components/mapViewPropTypes';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Google Maps draws a marker from a bitmap of its child. With `tracksViewChanges` always on, the
 * marker flickers; with it off from the start, the bitmap can be blank. So it is on until the first
 * layout, and later changes call `redraw`.
 */
const NativeMarker = ({ marker, colorScheme, onPress }) => {
  const markerRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const { color, contentColor, icon, count, size, isSelected } = marker;

  useEffect(() => {
    if (hasLayout) {
      markerRef.current.redraw();
    }
  }, [hasLayout, colorScheme, color, contentColor, icon, count, size, isSelected]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(marker)}
      tracksViewChanges={!hasLayout}
      onPress={() => onPress(marker.id)}
    >
      <MapMarkerIcon
        marker={marker}
        colorScheme={colorScheme}
        onLayout={() => setHasLayout(true)}
      />
    </Marker>
  );
};

NativeMarker.propTypes = {
  marker: markerPropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default memo(NativeMarker);
