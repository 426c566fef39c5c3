import { selectionAsync } from 'expo-haptics';
import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme';
import { stylePropType } from './propTypes';

const SELECTION_ROLES = ['tab', 'radio', 'checkbox', 'switch'];

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
const Touchable = ({
  label,
  onPress,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  isSelected = undefined,
  isChecked = undefined,
  isExpanded = undefined,
  style = undefined,
  children,
}) => {
  const handlePress = () => {
    if (SELECTION_ROLES.includes(role)) {
      selectionAsync();
    }
    onPress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
};

Touchable.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  role: PropTypes.oneOf(['button', 'link', 'menuitem', ...SELECTION_ROLES]),
  isDisabled: PropTypes.bool,
  isBusy: PropTypes.bool,
  isSelected: PropTypes.bool,
  isChecked: PropTypes.bool,
  isExpanded: PropTypes.bool,
  style: stylePropType,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
