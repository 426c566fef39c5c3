export const LOCATION_MODES = ['granted', 'undetermined', 'denied', 'timeout'];

/**
 * Returns a location service that follows `locationMode` and `devicePlaceName` of `controls`.
 * `undetermined` becomes `granted` at the prompt; `timeout` is granted but never gives a position.
 */
export const createFakeLocation = (controls, gazetteer) => {
  const getMode = () => controls.getRawState().locationMode;
  const getPermission = async () => ({
    isGranted: getMode() === 'granted' || getMode() === 'timeout',
    canAskAgain: getMode() !== 'denied',
  });
  const getPoint = () => {
    const [{ lat, lon }] = gazetteer.searchPlaces(controls.getRawState().devicePlaceName);
    return { lat, lon };
  };

  return {
    getPermission,
    requestPermission: async () => {
      if (getMode() === 'undetermined') {
        controls.update((state) => {
          state.locationMode = 'granted';
        });
      }
      return getPermission();
    },
    getLastKnownPoint: async () => (getMode() === 'timeout' ? null : getPoint()),
    getCurrentPoint: async () => (getMode() === 'timeout' ? new Promise(() => {}) : getPoint()),
  };
};
