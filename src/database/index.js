import { createCacheEntries } from './cacheEntries';
import { createPlacesFile } from './places';
import { RECORDS_DIRECTORY } from './recordFile';
import { createSavedTripsFile } from './savedTrips';
import { createSettingsFile } from './settings';
import { createWeatherPlacesFile } from './weatherPlaces';

export { NewerFormatError } from './recordFile';

export const createDatabase = (fileSystem) => ({
  recordFiles: {
    settings: createSettingsFile(fileSystem),
    places: createPlacesFile(fileSystem),
    weatherPlaces: createWeatherPlacesFile(fileSystem),
    savedTrips: createSavedTripsFile(fileSystem),
  },
  deleteRecords: () => fileSystem.deleteDirectory(RECORDS_DIRECTORY),
  cacheEntries: createCacheEntries(fileSystem),
});
