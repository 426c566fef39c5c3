const { version } = require('./package.json');

const BRAND_NAVY = '#0B2A63';
const IMAGES_DIRECTORY = './src/assets/images';
const LOCATION_PURPOSE = {
  en: 'Utkik uses your location to show what is near you, only while the app is open.',
  sv: 'Utkik använder din plats för att visa vad som händer nära dig, bara när appen är öppen.',
};

const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY, MARKETS_URL, TRAFIKVERKET_API_KEY } =
  process.env;

module.exports = {
  name: 'Utkik',
  slug: 'utkik',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES_DIRECTORY}/icon.png`,
  locales: { sv: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.sv } } },
  ios: {
    bundleIdentifier: 'se.utkik.app',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'se.utkik.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGES_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGES_DIRECTORY}/adaptive-icon-monochrome.png`,
      backgroundColor: BRAND_NAVY,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${IMAGES_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: BRAND_NAVY,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sv'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: {
    trafikverketApiKey: TRAFIKVERKET_API_KEY,
    marketsUrl: MARKETS_URL || 'https://query1.finance.yahoo.com/v7/finance/spark',
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
  },
};
