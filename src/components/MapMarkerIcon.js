import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getMarkerDiameter, getMarkerFrameSize, MAP_PALETTES } from './mapAppearance';
import { colorSchemePropType, markerPropType } from './mapViewPropTypes';

const ICON_SIZE_RATIO = 0.52;
const COUNT_FONT_SIZE_RATIO = 0.36;

const getCircleStyle = (diameter) => ({
  width: diameter,
  height: diameter,
  borderRadius: diameter / 2,
});

/**
 * The native maps copy this view into a bitmap, which needs a root of a fixed size that is not
 * flattened. For the same reason the count does not follow the font scale.
 */
const MapMarkerIcon = ({ marker, colorScheme, onLayout = undefined }) => {
  const { color, contentColor, icon, count, isSelected } = marker;
  const diameter = getMarkerDiameter(marker);

  return (
    <View
      collapsable={false}
      onLayout={onLayout}
      style={[
        styles.centered,
        getCircleStyle(getMarkerFrameSize(marker)),
        isSelected && { backgroundColor: `${color}47` },
      ]}
    >
      <View
        style={[
          styles.centered,
          styles.disc,
          getCircleStyle(diameter),
          { backgroundColor: color, borderColor: MAP_PALETTES[colorScheme].markerOutline },
        ]}
      >
        {count > 0 && (
          <Text
            allowFontScaling={false}
            style={[
              styles.count,
              { color: contentColor, fontSize: Math.round(diameter * COUNT_FONT_SIZE_RATIO) },
            ]}
          >
            {count}
          </Text>
        )}
        {!count && icon && (
          <MaterialDesignIcons
            name={icon}
            color={contentColor}
            size={Math.round(diameter * ICON_SIZE_RATIO)}
          />
        )}
      </View>
    </View>
  );
};

MapMarkerIcon.propTypes = {
  marker: markerPropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
  onLayout: PropTypes.func,
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderWidth: 2, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' },
  count: { fontFamily: 'Inter_700Bold', includeFontPadding: false },
});

export default memo(MapMarkerIcon);
