import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { getFillColor } from '../theme';
import Icon from './Icon';
import { stylePropType } from './propTypes';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A pill-shaped control; a checkbox when `isChecked` is given. `appearance` sets how `color` is
 * used: for the icon only (`surface`), as a light fill (`tinted`) or as the background (`solid`).
 */
const Chip = ({
  onPress,
  text = undefined,
  label = text,
  icon = undefined,
  trailingIcon = undefined,
  color = 'primary',
  appearance = 'surface',
  isChecked = undefined,
  pillStyle = undefined,
}) => {
  const { colors } = useAppTheme();
  const { backgroundColor, textColor, iconColor } = {
    surface: { backgroundColor: colors.surface, textColor: 'text', iconColor: color },
    tinted: { backgroundColor: getFillColor(colors[color]), textColor: color, iconColor: color },
    solid: { backgroundColor: colors[color], textColor: 'onPrimary', iconColor: 'onPrimary' },
  }[appearance];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      label={label}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }, pillStyle]}>
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        {text && (
          <Text variant="control" color={textColor} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={textColor} />}
      </View>
    </Touchable>
  );
};

Chip.propTypes = {
  text: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  label: PropTypes.string,
  icon: PropTypes.string,
  trailingIcon: PropTypes.string,
  color: PropTypes.string,
  appearance: PropTypes.oneOf(['surface', 'tinted', 'solid']),
  isChecked: PropTypes.bool,
  pillStyle: stylePropType,
};

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 19,
  },
  text: { flexShrink: 1 },
});

export default Chip;
