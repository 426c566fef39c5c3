import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { getFillColor, RADIUS } from '../theme';
import Icon from './Icon';

/** An icon in `color` on a light fill, or in `iconColor` on a solid fill of `color`. */
const IconBadge = ({ icon, color = 'textSecondary', iconColor = undefined, size = 38 }) => {
  const { colors } = useAppTheme();
  const backgroundColor = iconColor ? colors[color] : getFillColor(colors[color]);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.55} color={iconColor ?? color} />
    </View>
  );
};

IconBadge.propTypes = {
  icon: PropTypes.string.isRequired,
  color: PropTypes.string,
  iconColor: PropTypes.string,
  size: PropTypes.number,
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
});

export default IconBadge;
