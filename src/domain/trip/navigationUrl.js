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
 * Returns the URL that opens driving directions in `mapsApp`. Without `from`, the
 * maps app starts at the device's position.
 * @param {'apple' | 'google'} mapsApp
 */
export const createNavigationUrl = (mapsApp, { from, to }) => {
  const { baseUrl, originParameter, destinationParameter } = MAPS_APPS[mapsApp];
  const originQuery = from ? `&${originParameter}=${formatCoordinates(from)}` : '';
  return `${baseUrl}${originQuery}&${destinationParameter}=${formatCoordinates(to)}`;
};
