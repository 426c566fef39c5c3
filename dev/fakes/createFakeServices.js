import { Store } from 'pullstate';

import { version } from '../../package.json';
import { delay } from '../../src/lib/delay';
import { createHttpClient } from '../../src/lib/httpClient';
import { createSources } from '../../src/sources';
import { createGazetteer } from '../../src/sources/geocode/gazetteer';
import { createFakeAdapter } from './createFakeAdapter';
import { createFakeLocation } from './createFakeLocation';
import { createFakePush } from './createFakePush';
import { getSourceName, handleProviderRequest } from './handleProviderRequest';
import { withFailureModes } from './withFailureModes';

/**
 * @typedef {object} FakeControls The state that the fakes follow. It can change at any time.
 * @property {boolean | null} isConnected
 * @property {string} locationMode One of LOCATION_MODES.
 * @property {string} devicePlaceName
 * @property {Record<string, string | object>} modes By source name, and for `linking`; 'ok' if absent.
 */
const DEFAULT_CONTROLS = {
  isConnected: true,
  locationMode: 'granted',
  devicePlaceName: 'Göteborg',
  modes: {},
};

const FAKE_SOURCE_CONFIG = {
  trafikverketApiKey: 'demo',
  marketsUrl: 'https://query1.finance.yahoo.com/v7/finance/spark',
  userAgent: `Utkik/${version}`,
  requestIntervalScale: 0,
};

/**
 * Returns `services` for <App>, with the real sources over fake providers, and `controls`, the store
 * of FakeControls that switches them. `onRequest` receives each FakeRequest with its `sourceName`.
 */
export const createFakeServices = ({
  fileSystem,
  appState,
  appearance,
  linking,
  initialControls,
  config,
  latencyMs = 0,
  onRequest,
}) => {
  const controls = new Store({ ...DEFAULT_CONTROLS, ...initialControls });
  const gazetteer = createGazetteer();
  const getMode = (name) => controls.getRawState().modes[name] ?? 'ok';

  const handleRequest = async (request) => {
    const sourceName = getSourceName(request);
    onRequest?.({ ...request, sourceName });
    const mode = controls.getRawState().isConnected === false ? 'offline' : getMode(sourceName);
    if (latencyMs > 0) {
      await delay(latencyMs);
    }
    return handleProviderRequest(request, { mode, gazetteer });
  };

  const sources = createSources({
    httpClient: createHttpClient({ adapter: createFakeAdapter(handleRequest) }),
    config: { ...FAKE_SOURCE_CONFIG, ...config },
  });

  const services = {
    sources: {
      ...sources,
      geocode: withFailureModes(sources.geocode, () => getMode('geocode')),
      routing: withFailureModes(sources.routing, () => getMode('routing')),
      push: createFakePush(),
    },
    fileSystem,
    appState,
    appearance,
    linking: withFailureModes(linking, () => getMode('linking')),
    location: createFakeLocation(controls, gazetteer),
    connectivity: {
      subscribe: (listener) => {
        listener(controls.getRawState().isConnected);
        return controls.subscribe((state) => state.isConnected, listener);
      },
    },
    appVersion: version,
  };

  return { services, controls };
};
