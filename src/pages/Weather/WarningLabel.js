import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components';

/** Shows the result of useWarningText on a GradientCard. */
const WarningLabel = ({ text }) => (
  <View style={styles.row}>
    <Icon name="alert" size={15} color="onGradient" />
    <Text variant="label" color="onGradient" style={styles.text}>
      {text}
    </Text>
  </View>
);

WarningLabel.propTypes = { text: PropTypes.string.isRequired };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  text: { flex: 1 },
});

export default WarningLabel;
