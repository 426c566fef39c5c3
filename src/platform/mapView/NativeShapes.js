import PropTypes from 'prop-types';
import { memo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { toCoordinate } from './coordinates';
import {
  AREA_OUTLINE_WIDTH,
  getAreaFillColor,
  getAreaOutlineColor,
  POLYLINE_WIDTH,
} from '../../components/mapAppearance';
import { mapShapePropTypes } from '../../components/mapViewPropTypes';

const NativeShapes = ({ polygons = [], circles = [], polylines = [], dashLength }) => (
  <>
    {polygons.map(({ id, points, holes = [], color }) => (
      <Polygon
        key={id}
        coordinates={points.map(toCoordinate)}
        holes={holes.map((hole) => hole.map(toCoordinate))}
        fillColor={getAreaFillColor(color)}
        strokeColor={getAreaOutlineColor(color)}
        strokeWidth={AREA_OUTLINE_WIDTH}
      />
    ))}
    {circles.map((circle) => (
      <Circle
        key={circle.id}
        center={toCoordinate(circle)}
        radius={circle.radiusM}
        fillColor={getAreaFillColor(circle.color)}
        strokeColor={getAreaOutlineColor(circle.color)}
        strokeWidth={AREA_OUTLINE_WIDTH}
      />
    ))}
    {polylines.map(({ id, points, color, isDashed }) => (
      <Polyline
        key={id}
        coordinates={points.map(toCoordinate)}
        strokeColor={color}
        strokeWidth={POLYLINE_WIDTH}
        // Android replaces the dashes of a line with round caps by dots.
        lineCap={isDashed ? 'butt' : 'round'}
        lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
      />
    ))}
  </>
);

NativeShapes.propTypes = { ...mapShapePropTypes, dashLength: PropTypes.number.isRequired };

export default memo(NativeShapes);
