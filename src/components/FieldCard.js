import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '../lib/formatters';
import Card from './Card';
import RowList from './RowList';
import Text from './Text';

/** A card of labelled values. A field without a value is left out. */
const FieldCard = ({ fields }) => (
  <Card>
    <RowList>
      {fields
        .filter((field) => field.value)
        .map(({ label, value }) => (
          <View key={label} accessible aria-label={joinLabels(label, value)} style={styles.field}>
            <Text color="textSecondary">{label}</Text>
            <Text weight="semibold" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </RowList>
  </Card>
);

FieldCard.propTypes = {
  fields: PropTypes.arrayOf(
    PropTypes.shape({ label: PropTypes.string.isRequired, value: PropTypes.string }),
  ).isRequired,
};

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps to the line below it.
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 11,
  },
  value: { maxWidth: '100%' },
});

export default FieldCard;
