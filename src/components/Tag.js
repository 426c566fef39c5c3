import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import { getFillColor } from '../theme';
import Icon from './Icon';
import Text from './Text';

const Tag = ({ text, color = 'textSecondary', icon = undefined }) => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tag, { backgroundColor: getFillColor(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

Tag.propTypes = {
  text: PropTypes.string.isRequired,
  color: PropTypes.string,
  icon: PropTypes.string,
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
  },
  text: { flexShrink: 1 },
});

export default Tag;
