const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;

const MAPS_APPS = {
  ios: {
    baseUrl: 'https://maps.apple.com/?dirflg=d',
    originParameter: 'saddr',
    destinationParameter: 'daddr',
  },
  android: {
    baseUrl: 'https://www.google.com/maps/dir/?api=1&travelmode=driving',
    originParameter: 'origin',
    destinationParameter: 'destination',
  },
};

/**
 * Returns the URL that opens driving directions in the platform's maps app. Without `from`, the
 * maps app starts at the device's position.
 * @param {'ios' | 'android'} platform
 */
export const createNavigationUrl = (platform, { from, to }) => {
  const { baseUrl, originParameter, destinationParameter } = MAPS_APPS[platform];
  const originQuery = from ? `&${originParameter}=${formatCoordinates(from)}` : '';
  return `${baseUrl}${originQuery}&${destinationParameter}=${formatCoordinates(to)}`;
};
