import PropTypes from 'prop-types';
import { Text as NativeText } from 'react-native';

import { useAppTheme } from '../hooks';
import { FONT_FAMILIES, TYPOGRAPHY } from '../theme';
import { stylePropType } from './propTypes';

/** `color` is the name of a theme colour. Nested text needs the `variant` of its parent. */
const Text = ({
  variant = 'body',
  color = 'text',
  weight = undefined,
  role = undefined,
  numberOfLines = undefined,
  isSelectable = false,
  style = undefined,
  children = undefined,
}) => {
  const { colors, typography } = useAppTheme();
  const { fontSize, lineHeight, maxFontScale, weight: defaultWeight } = typography[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  return (
    <NativeText
      role={role}
      numberOfLines={numberOfLines}
      selectable={isSelectable}
      maxFontSizeMultiplier={maxFontScale}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color] }, style]}
    >
      {children}
    </NativeText>
  );
};

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPOGRAPHY)),
  color: PropTypes.string,
  weight: PropTypes.oneOf(Object.keys(FONT_FAMILIES)),
  role: PropTypes.oneOf(['heading', 'alert']),
  numberOfLines: PropTypes.number,
  isSelectable: PropTypes.bool,
  style: stylePropType,
  children: PropTypes.node,
};

export default Text;
