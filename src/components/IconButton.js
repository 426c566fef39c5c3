import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../hooks';
import { MIN_TARGET_SIZE } from '../theme';
import Icon from './Icon';
import { stylePropType } from './propTypes';
import Touchable from './Touchable';

/** A round button. `background` is the name of a theme colour, or null for none. */
const IconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  isDisabled = false,
  style = undefined,
}) => {
  const { colors } = useAppTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
};

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: PropTypes.string,
  background: PropTypes.string,
  isDisabled: PropTypes.bool,
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: MIN_TARGET_SIZE / 2 },
});

export default IconButton;
