import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import IconBadge from './IconBadge';
import Text from './Text';

/** A centred message that replaces a screen's content. `children` are its buttons. */
const EmptyState = ({
  icon,
  title,
  description = undefined,
  color = 'primary',
  children = undefined,
}) => (
  <View style={styles.container}>
    <IconBadge icon={icon} color={color} size={56} />
    <Text variant="cardTitle" role="heading" style={styles.title}>
      {title}
    </Text>
    {description && (
      <Text color="textSecondary" style={styles.description}>
        {description}
      </Text>
    )}
    {children && <View style={styles.buttons}>{children}</View>}
  </View>
);

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  description: PropTypes.string,
  color: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 12, paddingVertical: 28 },
  title: { alignSelf: 'stretch', marginTop: 16, textAlign: 'center' },
  description: { alignSelf: 'stretch', marginTop: 4, textAlign: 'center' },
  buttons: { alignSelf: 'stretch', gap: 10, marginTop: 20 },
});

export default EmptyState;
