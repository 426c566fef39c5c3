import * as Location from 'expo-location';

import { HOUR_MS } from '../lib/durations';

const toPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });
const toPoint = (position) =>
  position && { lat: position.coords.latitude, lon: position.coords.longitude };

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getLastKnownPoint: async () =>
    toPoint(await Location.getLastKnownPositionAsync({ maxAge: 24 * HOUR_MS })),
  getCurrentPoint: async () =>
    toPoint(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // On Android the dialog would reopen at every return to the foreground.
        mayShowUserSettingsDialog: false,
      }),
    ),
};
