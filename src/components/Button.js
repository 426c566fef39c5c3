import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '../hooks';
import { RADIUS } from '../theme';
import Icon from './Icon';
import { stylePropType } from './propTypes';
import Text from './Text';
import Touchable from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', content: 'text' },
  danger: { background: 'danger', content: 'onPrimary' },
  onGradient: { background: 'onGradient', content: 'brandNavy' },
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon = undefined,
  isDisabled = false,
  isBusy = false,
  style = undefined,
}) => {
  const { colors } = useAppTheme();
  const { background, content } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      isBusy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text variant="cardTitle" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

Button.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  variant: PropTypes.oneOf(Object.keys(COLORS_BY_VARIANT)),
  icon: PropTypes.string,
  isDisabled: PropTypes.bool,
  isBusy: PropTypes.bool,
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
