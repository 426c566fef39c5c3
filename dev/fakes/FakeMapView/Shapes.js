import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { projectPoint, toWorldPosition } from './camera';
import { formatPath } from './paths';
import { cameraPropType, sizePropType } from './propTypes';
import {
  AREA_OUTLINE_WIDTH,
  getAreaFillColor,
  getAreaOutlineColor,
  POLYLINE_WIDTH,
} from '../../../src/components/mapAppearance';
import { mapShapePropTypes } from '../../../src/components/mapViewPropTypes';
import { getRegionAround } from '../../../src/domain/mapRegion';

const DASH_PATTERN = [4, 8];

const Shapes = ({ polygons = [], circles = [], polylines = [], camera, size }) => {
  const formatPoints = (lines) =>
    formatPath(
      lines.map((points) => points.map(toWorldPosition)),
      camera,
      size,
    );

  return (
    <>
      {polygons.map(({ id, points, holes = [], color }) => (
        <Path
          key={id}
          d={formatPoints([points, ...holes].map((ring) => [...ring, ring[0]]))}
          fill={getAreaFillColor(color)}
          fillRule="evenodd"
          stroke={getAreaOutlineColor(color)}
          strokeWidth={AREA_OUTLINE_WIDTH}
        />
      ))}
      {circles.map((circle) => {
        const center = projectPoint(circle, camera, size);
        const diameter = (getRegionAround(circle, circle.radiusM).lonDelta / 360) * camera.scale;
        return (
          <Circle
            key={circle.id}
            cx={center.x}
            cy={center.y}
            r={diameter / 2}
            fill={getAreaFillColor(circle.color)}
            stroke={getAreaOutlineColor(circle.color)}
            strokeWidth={AREA_OUTLINE_WIDTH}
          />
        );
      })}
      {polylines.map(({ id, points, color, isDashed }) => (
        <Path
          key={id}
          d={formatPoints([points])}
          fill="none"
          stroke={color}
          strokeWidth={POLYLINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
    </>
  );
};

Shapes.propTypes = {
  ...mapShapePropTypes,
  camera: cameraPropType.isRequired,
  size: sizePropType.isRequired,
};

export default memo(Shapes);
