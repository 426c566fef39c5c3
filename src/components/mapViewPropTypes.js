import PropTypes from 'prop-types';

import { pointFields, pointPropType, stylePropType } from './propTypes';

const pointsPropType = PropTypes.arrayOf(pointPropType);
// A colour is #RRGGBB, so that a view can append the alpha channel of a fill.
const shapeFields = { id: PropTypes.string.isRequired, color: PropTypes.string.isRequired };

export const regionPropType = PropTypes.shape({
  ...pointFields,
  latDelta: PropTypes.number.isRequired,
  lonDelta: PropTypes.number.isRequired,
});

export const markerPropType = PropTypes.shape({
  ...shapeFields,
  ...pointFields,
  accessibilityLabel: PropTypes.string.isRequired,
  contentColor: PropTypes.string,
  icon: PropTypes.string,
  count: PropTypes.number,
  size: PropTypes.number,
  isSelected: PropTypes.bool,
});

export const colorSchemePropType = PropTypes.oneOf(['light', 'dark']);

export const mapShapePropTypes = {
  polylines: PropTypes.arrayOf(
    PropTypes.shape({
      ...shapeFields,
      points: pointsPropType.isRequired,
      isDashed: PropTypes.bool,
    }),
  ),
  circles: PropTypes.arrayOf(
    PropTypes.shape({ ...shapeFields, ...pointFields, radiusM: PropTypes.number.isRequired }),
  ),
  polygons: PropTypes.arrayOf(
    PropTypes.shape({
      ...shapeFields,
      points: pointsPropType.isRequired,
      holes: PropTypes.arrayOf(pointsPropType),
    }),
  ),
};

/** The props of every MapView implementation. docs/map.md describes them. */
export const mapViewPropTypes = {
  ...mapShapePropTypes,
  initialRegion: regionPropType.isRequired,
  markers: PropTypes.arrayOf(markerPropType),
  colorScheme: colorSchemePropType.isRequired,
  isInteractive: PropTypes.bool,
  onMarkerPress: PropTypes.func,
  onPress: PropTypes.func,
  onRegionChange: PropTypes.func,
  style: stylePropType,
  ref: PropTypes.shape({ current: PropTypes.shape({ moveToRegion: PropTypes.func }) }),
};
