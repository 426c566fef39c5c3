import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from '../src/App';
import {
  appearance,
  appState,
  createFileSystem,
  createNativeComponents,
  linking,
  readConfig,
} from '../src/platform';
import DevMenu from './DevMenu';
import { createFakeServices } from './fakes/createFakeServices';
import FakeMapView from './fakes/FakeMapView';

const { services, controls } = createFakeServices({
  // A directory of its own keeps demo data out of a live build's cache on the same phone.
  fileSystem: createFileSystem('utkik-demo'),
  appState,
  appearance,
  linking,
  latencyMs: 150,
});

const realComponents = createNativeComponents(readConfig());
// Google Maps does not work in Expo Go, and on Android it needs a key.
const hasNativeMap = realComponents.MapView !== null && !isRunningInExpoGo();
const nativeComponents = hasNativeMap
  ? realComponents
  : { ...realComponents, MapView: FakeMapView };

const Root = () => (
  <>
    <App services={services} nativeComponents={nativeComponents} />
    <DevMenu controls={controls} />
  </>
);

preventAutoHideAsync();
registerRootComponent(Root);
