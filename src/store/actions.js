import PQueue from 'p-queue';

import { createLocationActions } from './location';
import { deleteSavedTrip, saveTrip, updateSavedTrip } from './savedTrips';
import { setHomePlace, updateSettings } from './settings';
import { createStorageActions } from './storage';
import {
  addWeatherPlace,
  deleteWeatherPlace,
  moveWeatherPlace,
  renameWeatherPlace,
} from './weatherPlaces';

/** Returns every function that changes a store. Those that write a file reject when it fails. */
export const createActions = ({ stores, database, queryClient, services }) => {
  const records = {
    get: (recordType) => stores[recordType].getRawState(),
    // The file is written first, so the interface never shows an edit that a restart would lose.
    save: async (recordType, data) => {
      await database.recordFiles[recordType].save(data);
      stores[recordType].replace(data);
    },
  };

  // Edits run one at a time, so the second of a double tap sees the result of the first.
  const editQueue = new PQueue({ concurrency: 1 });
  const serializeEdit =
    (editRecords) =>
    (...args) =>
      editQueue.add(() => editRecords(records, ...args));

  const storageActions = createStorageActions({ stores, database, queryClient });

  return {
    ...createLocationActions({ stores, services }),
    ...storageActions,
    loadRecords: serializeEdit(storageActions.loadRecords),
    deleteAllData: serializeEdit(storageActions.deleteAllData),
    updateSettings: serializeEdit(updateSettings),
    setHomePlace: serializeEdit(setHomePlace),
    addWeatherPlace: serializeEdit(addWeatherPlace),
    renameWeatherPlace: serializeEdit(renameWeatherPlace),
    moveWeatherPlace: serializeEdit(moveWeatherPlace),
    deleteWeatherPlace: serializeEdit(deleteWeatherPlace),
    saveTrip: serializeEdit(saveTrip),
    updateSavedTrip: serializeEdit(updateSavedTrip),
    deleteSavedTrip: serializeEdit(deleteSavedTrip),
  };
};
