import { getDistanceM } from '../distance';

// A device position differs between two readings, also when the device has not moved.
const MAX_START_OFFSET_M = 1000;

const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;

const MAPS_APPS = {
  apple: {
    baseUrl: 'https://maps.apple.com/?dirflg=d',
    originParameter: 'saddr',
    destinationParameter: 'daddr',
  },
  google: {
    baseUrl: 'https://www.google.com/maps/dir/?api=1&travelmode=driving',
    originParameter: 'origin',
    destinationParameter: 'destination',
  },
};

/**
 * Returns the URL that opens driving directions in `mapsApp`. It has no origin when
 * `devicePosition` is at `from`, because a maps app only previews a route from fixed coordinates.
 * @param {'apple' | 'google'} mapsApp
 */
export const createNavigationUrl = (mapsApp, { from, to }, devicePosition) => {
  const { baseUrl, originParameter, destinationParameter } = MAPS_APPS[mapsApp];
  const isAtStart = devicePosition && getDistanceM(devicePosition, from) <= MAX_START_OFFSET_M;
  const originQuery = isAtStart ? '' : `&${originParameter}=${formatCoordinates(from)}`;
  return `${baseUrl}${originQuery}&${destinationParameter}=${formatCoordinates(to)}`;
};
