import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './src/App';
import { createHttpClient } from './src/lib/httpClient';
import {
  appearance,
  appState,
  connectivity,
  createFileSystem,
  createNativeComponents,
  linking,
  location,
  readConfig,
} from './src/platform';
import { createSources } from './src/sources';

const config = readConfig();
const nativeComponents = createNativeComponents(config);
const services = {
  sources: createSources({ httpClient: createHttpClient(), config }),
  fileSystem: createFileSystem('utkik'),
  location,
  connectivity,
  appState,
  appearance,
  linking,
  appVersion: config.appVersion,
};

const Root = () => <App services={services} nativeComponents={nativeComponents} />;

preventAutoHideAsync();
registerRootComponent(Root);
