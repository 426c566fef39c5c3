import PropTypes from 'prop-types';

import { MAP_LAYERS } from '../../domain/mapItems';

export const mapItemPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  layer: PropTypes.oneOf(MAP_LAYERS).isRequired,
  lat: PropTypes.number.isRequired,
  lon: PropTypes.number.isRequired,
  startMs: PropTypes.number.isRequired,
  record: PropTypes.shape({}).isRequired,
  distanceM: PropTypes.number,
});

export const mapItemsPropType = PropTypes.arrayOf(mapItemPropType);

export const mapFilterPropType = PropTypes.shape({
  layers: PropTypes.objectOf(PropTypes.bool).isRequired,
  hiddenTypes: PropTypes.arrayOf(PropTypes.string).isRequired,
  windowH: PropTypes.number.isRequired,
  isChanged: PropTypes.bool.isRequired,
  toggleLayer: PropTypes.func.isRequired,
  showAllLayers: PropTypes.func.isRequired,
  toggleType: PropTypes.func.isRequired,
  setWindowH: PropTypes.func.isRequired,
  resetFilter: PropTypes.func.isRequired,
});

export const noticePropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  icon: PropTypes.string,
  color: PropTypes.string,
  title: PropTypes.string,
  actionLabel: PropTypes.string,
  onPress: PropTypes.func,
});
