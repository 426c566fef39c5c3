import { createFakeFileSystem } from '../dev/fakes/createFakeFileSystem';
import { createAppContext, joinSavedTrips, joinWeatherPlaces } from '../src/store';

/** Loads the stores of a new app instance from `fileSystem`, without rendering. */
export const openRecords = async (fileSystem = createFakeFileSystem()) => {
  const { actions, stores } = createAppContext({ services: { fileSystem } });
  await actions.loadRecords();
  const getState = (storeName) => stores[storeName].getRawState();
  const listWeatherPlaces = () => joinWeatherPlaces(getState('weatherPlaces'), getState('places'));

  return {
    actions,
    fileSystem,
    getState,
    listWeatherPlaces,
    listWeatherNames: () => listWeatherPlaces().map(({ name }) => name),
    listSavedTrips: () => joinSavedTrips(getState('savedTrips'), getState('places')),
  };
};
