import { ListItem } from '@rneui/themed';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';

const ICONS_BY_ROLE = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

const OptionRow = ({ role, label, isChecked, onPress }) => (
  <ListItem
    Component={Touchable}
    role={role}
    label={label}
    isChecked={isChecked}
    onPress={onPress}
    pad={12}
    containerStyle={styles.row}
  >
    <Icon
      name={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'primary' : 'textSecondary'}
    />
    <ListItem.Content>
      <Text weight="medium">{label}</Text>
    </ListItem.Content>
  </ListItem>
);

OptionRow.propTypes = {
  role: PropTypes.oneOf(Object.keys(ICONS_BY_ROLE)).isRequired,
  label: PropTypes.string.isRequired,
  isChecked: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 12, backgroundColor: 'transparent' },
});

export default OptionRow;
