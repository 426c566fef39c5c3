import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import PropTypes from 'prop-types';

import { useAppTheme } from '../hooks';
import { stylePropType } from './propTypes';

/** A decorative Material Design icon. `color` is the name of a theme colour. */
const Icon = ({ name, size = 20, color = 'text', style = undefined }) => {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
};

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
  style: stylePropType,
};

export default Icon;
