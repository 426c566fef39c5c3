import { Store } from 'pullstate';

import { DEFAULT_SETTINGS } from '../domain/settings';

/** The initial state of the stores that hold the user's data. "Delete all my data" restores it. */
export const INITIAL_USER_STATE = {
  settings: DEFAULT_SETTINGS,
  places: [],
  weatherPlaces: [],
  savedTrips: [],
  location: {
    // 'pending' until the permission is known, then 'locating', 'located', 'denied' or 'unavailable'.
    status: 'pending',
    canAskAgain: true,
    devicePlace: null,
    // The place from the location chip. It lasts until "Use my position" or the next launch.
    overridePlace: null,
  },
};

export const createStores = () => ({
  settings: new Store(INITIAL_USER_STATE.settings),
  places: new Store(INITIAL_USER_STATE.places),
  weatherPlaces: new Store(INITIAL_USER_STATE.weatherPlaces),
  savedTrips: new Store(INITIAL_USER_STATE.savedTrips),
  location: new Store(INITIAL_USER_STATE.location),
  storage: new Store({
    // 'loading', 'ready', 'unreadable' or 'newerFormat'.
    status: 'loading',
    // 'intact', 'restored' or 'lost'; see createRecordFile.
    integrity: 'intact',
  }),
  system: new Store({ isOffline: false, isMotionReduced: false }),
  clock: new Store({ nowMs: Date.now() }),
});
