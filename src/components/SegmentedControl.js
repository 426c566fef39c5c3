import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';
import TabList from './TabList';
import Text from './Text';
import Touchable from './Touchable';

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

const SegmentedControl = ({ options, value, onChange }) => {
  const { colors } = useAppTheme();
  return (
    <TabList style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.surfaceSelected }]}
            >
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
};

SegmentedControl.propTypes = {
  options: PropTypes.arrayOf(
    PropTypes.shape({ value: valuePropType.isRequired, label: PropTypes.string.isRequired }),
  ).isRequired,
  value: valuePropType.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 14 },
  // The segments share the free space, so a long label takes its width from the short ones.
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 11,
  },
});

export default SegmentedControl;
