import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

import { projectPoint } from './camera';
import { cameraPropType, sizePropType } from './propTypes';
import { getMarkerFrameSize, getMarkerZIndex } from '../../../src/components/mapAppearance';
import MapMarkerIcon from '../../../src/components/MapMarkerIcon';
import { colorSchemePropType, markerPropType } from '../../../src/components/mapViewPropTypes';

const Markers = ({ markers, camera, size, colorScheme, onPress = undefined }) =>
  markers.map((marker) => {
    const { x, y } = projectPoint(marker, camera, size);
    const offset = getMarkerFrameSize(marker) / 2;
    return (
      <Pressable
        key={marker.id}
        role={onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        onPress={() => onPress?.(marker.id)}
        style={({ pressed }) => [
          styles.marker,
          { left: x - offset, top: y - offset, zIndex: getMarkerZIndex(marker) },
          pressed && styles.pressed,
        ]}
      >
        <MapMarkerIcon marker={marker} colorScheme={colorScheme} />
      </Pressable>
    );
  });

Markers.propTypes = {
  markers: PropTypes.arrayOf(markerPropType).isRequired,
  camera: cameraPropType.isRequired,
  size: sizePropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  pressed: { opacity: 0.7 },
});

export default Markers;
