import PropTypes from 'prop-types';

/** A row of settingsConfig.js. */
export const rowPropType = PropTypes.shape({
  name: PropTypes.string.isRequired,
  icon: PropTypes.string,
  valueKey: PropTypes.string,
  screenName: PropTypes.string,
  options: PropTypes.arrayOf(PropTypes.shape({ labelKey: PropTypes.string })),
  isChecked: PropTypes.func,
  toggleOption: PropTypes.func,
});
