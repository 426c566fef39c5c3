import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the values that app.config.js read from the environment at build time. */
export const readConfig = () => {
  const { name, version, extra } = Constants.expoConfig;
  return {
    appVersion: version,
    userAgent: `${name}/${version}`,
    trafikverketApiKey: extra.trafikverketApiKey,
    marketsUrl: extra.marketsUrl,
    // Expo Go contains its own native map and ignores the project's keys.
    hasGoogleMapsKey: extra.hasGoogleMapsKey[Platform.OS] && !isRunningInExpoGo(),
  };
};
