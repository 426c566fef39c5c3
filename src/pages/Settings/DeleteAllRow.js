import { useState } from 'react';

import { DeleteAllDataDialog } from '../../components';
import { rowPropType } from './propTypes';
import SettingsRow from './SettingsRow';

const DeleteAllRow = ({ row }) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsRow row={row} actionColor="danger" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <DeleteAllDataDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
};

DeleteAllRow.propTypes = { row: rowPropType.isRequired };

export default DeleteAllRow;
