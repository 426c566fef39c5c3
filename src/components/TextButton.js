import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { stylePropType } from './propTypes';
import Text from './Text';
import Touchable from './Touchable';

const TextButton = ({ label, onPress, color = 'primary', style = undefined }) => (
  <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
    <Text variant="control" color={color}>
      {label}
    </Text>
  </Touchable>
);

TextButton.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: PropTypes.string,
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

export default TextButton;
