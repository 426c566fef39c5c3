import { useState } from 'react';

import OptionsDialog from './OptionsDialog';
import { rowPropType } from './propTypes';
import SettingsRow from './SettingsRow';
import { useSettingField } from './useSettingField';

const SingleChoiceRow = ({ row }) => {
  const { value, options, updateValue } = useSettingField(row);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const selectValue = (nextValue) => {
    setIsDialogOpen(false);
    updateValue(() => nextValue);
  };

  return (
    <>
      <SettingsRow
        row={row}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionsDialog
          row={row}
          options={options}
          isChecked={(optionValue) => optionValue === value}
          onSelect={selectValue}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

SingleChoiceRow.propTypes = { row: rowPropType.isRequired };

export default SingleChoiceRow;
