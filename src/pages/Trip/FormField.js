import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { joinLabels } from '../../lib/formatters';

/** A row of the trip form that opens a picker. `children` are the controls at its end. */
const FormField = ({
  icon,
  label,
  value,
  onPress,
  isPlaceholder = false,
  error = undefined,
  children = undefined,
}) => (
  <View style={styles.row}>
    <Touchable label={joinLabels(label, value, error)} onPress={onPress} style={styles.field}>
      <Icon name={icon} size={22} color={error ? 'danger' : 'primary'} />
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text
          variant="cardTitle"
          weight={isPlaceholder ? 'regular' : 'semibold'}
          color={isPlaceholder ? 'textSecondary' : 'text'}
        >
          {value}
        </Text>
        {error && (
          <Text variant="caption" color="danger">
            {error}
          </Text>
        )}
      </View>
    </Touchable>
    {children}
  </View>
);

FormField.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  isPlaceholder: PropTypes.bool,
  error: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 1 },
});

export default FormField;
