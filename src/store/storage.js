import { NewerFormatError } from '../database';
import { INITIAL_USER_STATE } from './stores';

export const createStorageActions = ({ stores, database, queryClient }) => {
  const loadRecords = async () => {
    try {
      const integrities = await Promise.all(
        Object.entries(database.recordFiles).map(async ([recordType, recordFile]) => {
          const { data, integrity } = await recordFile.load();
          stores[recordType].replace(data);
          return integrity;
        }),
      );
      const integrity = ['lost', 'restored'].find((value) => integrities.includes(value));
      stores.storage.replace({ status: 'ready', integrity: integrity ?? 'intact' });
    } catch (error) {
      const status = error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
      stores.storage.replace({ status, integrity: 'intact' });
    }
  };

  const markStorageReady = () => stores.storage.replace({ status: 'ready', integrity: 'intact' });

  // The persister writes nothing for a cancelled query, so a late response leaves no file.
  const deleteCacheFiles = async () => {
    await queryClient.cancelQueries();
    await database.cacheEntries.clear();
  };

  const clearCache = async () => {
    await deleteCacheFiles();
    queryClient.resetQueries();
  };

  const deleteAllData = async () => {
    await deleteCacheFiles();
    await database.deleteRecords();
    queryClient.clear();
    Object.entries(INITIAL_USER_STATE).forEach(([name, state]) => stores[name].replace(state));
    markStorageReady();
  };

  return {
    loadRecords,
    dismissIntegrityNotice: markStorageReady,
    getCacheSize: database.cacheEntries.getSize,
    clearCache,
    deleteAllData,
  };
};
