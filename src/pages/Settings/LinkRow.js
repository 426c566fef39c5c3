import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { rowPropType } from './propTypes';
import SettingsRow from './SettingsRow';

const LinkRow = ({ row, value = undefined }) => {
  const navigation = useNavigation();
  return (
    <SettingsRow row={row} value={value} onPress={() => navigation.navigate(row.screenName)} />
  );
};

LinkRow.propTypes = { row: rowPropType.isRequired, value: PropTypes.string };

export default LinkRow;
