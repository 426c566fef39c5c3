import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { getFillColor, RADIUS } from '../theme';
import Icon from './Icon';

const IconBadge = ({ icon, color = 'textSecondary', size = 38 }) => {
  const { colors } = useAppTheme();
  const backgroundColor = getFillColor(colors[color]);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
};

IconBadge.propTypes = {
  icon: PropTypes.string.isRequired,
  color: PropTypes.string,
  size: PropTypes.number,
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
});

export default IconBadge;
