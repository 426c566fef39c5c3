import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

const Footnote = ({ text, icon = 'information-outline' }) => (
  <View style={styles.footnote}>
    <Icon name={icon} size={16} color="textSecondary" />
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </Text>
  </View>
);

Footnote.propTypes = { text: PropTypes.string.isRequired, icon: PropTypes.string };

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
  text: { flex: 1 },
});

export default Footnote;
