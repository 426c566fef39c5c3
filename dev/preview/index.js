import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import App from '../../src/App';
import { createLocalization } from '../../src/lib/i18n';
import { appState } from '../../src/platform/appState';
import { linking } from '../../src/platform/linking';
import DevMenu from '../DevMenu';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeServices } from '../fakes/createFakeServices';
import FakeMapView from '../fakes/FakeMapView';
import { seedRecords } from '../fakes/seedRecords';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakePagerView from './FakePagerView';
import FakeWebView from './FakeWebView';
import { scaleTypography } from './scaleTypography';

// scripts/screenshots sets `previewScenario` before the page loads; docs/development.md lists its fields.
const scenario = globalThis.previewScenario;
const { seed, files = {}, fontScale = 1, hasMap = true, ...serviceOptions } = scenario ?? {};

const fileSystem = createFakeFileSystem();
const { services, controls } = createFakeServices({
  fileSystem,
  appState,
  appearance: { setTheme: () => {} },
  linking,
  ...serviceOptions,
});
const typography = scaleTypography(fontScale);
const nativeComponents = {
  MapView: hasMap ? FakeMapView : null,
  PagerView: FakePagerView,
  WebView: FakeWebView,
  DateTimePicker: FakeDateTimePicker,
};

globalThis.preview = { controls, createLocalization };

const prepareStorage = async () => {
  if (seed) {
    await seedRecords(services, seed);
  }
  await Promise.all(Object.entries(files).map(([path, text]) => fileSystem.writeText(path, text)));
};

const Root = () => {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    prepareStorage().then(() => setIsPrepared(true));
  }, []);

  return (
    <>
      {isPrepared && (
        <App services={services} nativeComponents={nativeComponents} typography={typography} />
      )}
      {!scenario && <DevMenu controls={controls} />}
    </>
  );
};

registerRootComponent(Root);
