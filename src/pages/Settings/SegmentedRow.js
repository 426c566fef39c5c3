import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components';
import { rowPropType } from './propTypes';
import { useSettingField } from './useSettingField';

const SegmentedRow = ({ row }) => {
  const { value, options, updateValue } = useSettingField(row);
  return (
    <View style={styles.row}>
      <SegmentedControl
        options={options}
        value={value}
        onChange={(nextValue) => updateValue(() => nextValue)}
      />
    </View>
  );
};

SegmentedRow.propTypes = { row: rowPropType.isRequired };

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});

export default SegmentedRow;
