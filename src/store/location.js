import { getDistanceM } from '../domain/distance';
import { pickPlaceFields } from '../domain/places';

export const POSITION_TIMEOUT_MS = 10_000;
// A smaller change is position noise, and would reload every local card for nothing.
const MIN_MOVEMENT_M = 250;

const rejectOnTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result in ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const createLocationActions = ({ stores, services }) => {
  const { location, sources } = services;
  const getState = () => stores.location.getRawState();
  const updateState = (changes) => stores.location.replace({ ...getState(), ...changes });

  const setDevicePoint = async (point) => {
    const { devicePlace } = getState();
    if (!devicePlace || getDistanceM(devicePlace, point) >= MIN_MOVEMENT_M) {
      const nearestPlace = await sources.geocode.findNearestPlace(point);
      const place = { ...pickPlaceFields({ ...nearestPlace, ...point }), kind: 'gps' };
      updateState({ status: 'located', devicePlace: place });
    }
  };

  const markRequestFailed = () =>
    updateState({ status: getState().devicePlace ? 'located' : 'unavailable' });

  const readCurrentPoint = async () => {
    const point = await rejectOnTimeout(location.getCurrentPoint(), POSITION_TIMEOUT_MS).catch(
      () => null,
    );
    // During the request, a revocation sets `denied` and "Delete all my data" sets `pending`.
    if (['denied', 'pending'].includes(getState().status)) {
      return;
    }
    if (point) {
      await setDevicePoint(point);
    } else {
      markRequestFailed();
    }
  };

  const locateDevice = async (getPermission) => {
    try {
      const { isGranted, canAskAgain } = await getPermission();
      if (!isGranted) {
        updateState({ status: 'denied', canAskAgain, devicePlace: null });
        return getState();
      }
      const lastKnownPoint = await location.getLastKnownPoint();
      if (lastKnownPoint) {
        await setDevicePoint(lastKnownPoint);
        // The last known position stays in use when no newer one arrives.
        readCurrentPoint().catch(markRequestFailed);
      } else {
        updateState({ status: getState().devicePlace ? 'located' : 'locating' });
        await readCurrentPoint();
      }
    } catch {
      markRequestFailed();
    }
    return getState();
  };

  return {
    /** Updates the device position without a permission prompt. Resolves to the location state. */
    refreshDevicePlace: () => locateDevice(location.getPermission),
    /** The same, but prompts for the permission when the system allows it. */
    requestDevicePlace: () => locateDevice(location.requestPermission),
    setOverridePlace: (place) =>
      updateState({ overridePlace: place && { ...pickPlaceFields(place), kind: 'search' } }),
  };
};
