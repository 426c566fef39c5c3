import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import BaseMap from './BaseMap';
import { cameraPropType, sizePropType } from './propTypes';
import Shapes from './Shapes';
import { colorSchemePropType, mapShapePropTypes } from '../../../src/components/mapViewPropTypes';

const OVERSCAN = 160;

/**
 * Draws the base map and the shapes for `settledCamera`, with a margin around the view. Rebuilding
 * the paths takes longer than a frame, so a movement only transforms the drawing towards `camera`.
 */
const Canvas = ({ camera, settledCamera, size, colorScheme, polygons, circles, polylines }) => {
  const canvasSize = useMemo(
    () => ({ width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN }),
    [size],
  );
  const transform = [
    { translateX: (settledCamera.x - camera.x) * camera.scale },
    { translateY: (settledCamera.y - camera.y) * camera.scale },
    { scale: camera.scale / settledCamera.scale },
  ];

  return (
    <View aria-hidden style={[styles.canvas, canvasSize, { transform }]}>
      <Svg width={canvasSize.width} height={canvasSize.height}>
        <BaseMap camera={settledCamera} size={canvasSize} colorScheme={colorScheme} />
        <Shapes
          camera={settledCamera}
          size={canvasSize}
          polygons={polygons}
          circles={circles}
          polylines={polylines}
        />
      </Svg>
    </View>
  );
};

Canvas.propTypes = {
  ...mapShapePropTypes,
  camera: cameraPropType.isRequired,
  settledCamera: cameraPropType.isRequired,
  size: sizePropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
};

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERSCAN, left: -OVERSCAN, pointerEvents: 'none' },
});

export default Canvas;
