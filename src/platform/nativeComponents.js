import DateTimePicker from '@react-native-community/datetimepicker';
import PagerView from 'react-native-pager-view';
import { WebView } from 'react-native-webview';

import { createMapView } from './createMapView';

/** `MapView` is null on Android without a map key, where mounting the native map would crash. */
export const createNativeComponents = ({ hasGoogleMapsKey }) => ({
  MapView: createMapView({ hasGoogleMapsKey }),
  PagerView,
  WebView,
  DateTimePicker,
});
