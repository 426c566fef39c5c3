import PropTypes from 'prop-types';

import { Icon } from '../../components';
import { getWeatherIconName } from '../../domain/weatherConditions';

const SUN_COLORED_ICON_NAMES = ['weather-sunny', 'weather-night'];

/** The icon of an SMHI symbol, for use on a GradientCard. */
const ConditionIcon = ({ symbol = null, isDay, size }) => {
  const name = getWeatherIconName(symbol, isDay);
  const color = SUN_COLORED_ICON_NAMES.includes(name) ? 'brandSun' : 'onGradient';
  return <Icon name={name} size={size} color={color} />;
};

ConditionIcon.propTypes = {
  symbol: PropTypes.number,
  isDay: PropTypes.bool.isRequired,
  size: PropTypes.number.isRequired,
};

export default ConditionIcon;
