import PropTypes from 'prop-types';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DARK_COLORS, MIN_TARGET_SIZE } from '../../src/theme';

const OptionRow = ({ title, options, value, onChange }) => (
  <View style={styles.row}>
    <Text style={styles.title}>{title}</Text>
    <View style={styles.options}>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={`${title}: ${option}`}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.selectedOption]}
        >
          <Text style={option === value ? styles.selectedText : styles.text}>{option}</Text>
        </Pressable>
      ))}
    </View>
  </View>
);

OptionRow.propTypes = {
  title: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.string).isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { gap: 6 },
  title: { color: DARK_COLORS.textSecondary, fontWeight: '600' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: DARK_COLORS.surfaceVariant,
  },
  selectedOption: { backgroundColor: DARK_COLORS.primary },
  text: { color: DARK_COLORS.text },
  selectedText: { color: DARK_COLORS.onPrimary },
});

export default OptionRow;
