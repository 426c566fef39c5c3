import { act, render, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { WebView } from 'react-native-webview';

import { createFakeFileSystem } from '../dev/fakes/createFakeFileSystem';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedRecords } from '../dev/fakes/seedRecords';
import App from '../src/App';
import TestMapView from './fakes/TestMapView';

/** Monday 11 January 2027, 09:42 in Stockholm. */
export const TEST_TIME = '2027-01-11T08:42:00.000Z';

const SETTLE_STEP_MS = 10;
const SETTLE_STEP_COUNT = 5;

/** Advances the fake clock, and renders what the elapsed timers and promises change. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs pending work. Each step can render a component that starts more, such as a query. */
export const settleApp = async () => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
};

const createFakeAppState = () => {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    listener(true);
    return () => listeners.delete(listener);
  };
  return {
    appState: { subscribe },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
};

/**
 * Renders the whole app on fake timers and fake providers, and waits for its first data.
 *
 * @param {object} [options] Also the fields of FakeControls, and `config` and `latencyMs`.
 * @param {object | null} [options.seed] The records for seedRecords; null is a fresh install.
 * @param {string} [options.time] The start time of the fake clock.
 * @param {Map} [options.files] The initial content of the fake file system.
 * @param {(services: object) => object} [options.replaceServices] Returns services to replace.
 * @param {object} [options.nativeComponents] Native components to replace.
 */
export const renderApp = async ({
  seed = {},
  time = TEST_TIME,
  files = new Map(),
  replaceServices,
  nativeComponents,
  config,
  latencyMs,
  ...initialControls
} = {}) => {
  jest.useFakeTimers({ now: new Date(time) });
  const requests = [];
  const { appState, notifyListeners } = createFakeAppState();
  const appearance = { setTheme: jest.fn() };
  const linking = { openUrl: jest.fn(), openSettings: jest.fn(), shareLink: jest.fn() };
  const components = {
    MapView: TestMapView,
    PagerView,
    WebView,
    DateTimePicker: 'DateTimePicker',
    ...nativeComponents,
  };
  const createServices = (controlState) =>
    createFakeServices({
      fileSystem: createFakeFileSystem(files),
      appState,
      appearance,
      linking,
      config,
      latencyMs,
      initialControls: controlState,
      onRequest: (request) => requests.push({ ...request, sentAtMs: Date.now() }),
    });

  let controls;
  const launchApp = async (controlState) => {
    const fakes = createServices(controlState);
    ({ controls } = fakes);
    const services = { ...fakes.services, ...replaceServices?.(fakes.services) };
    render(<App services={services} nativeComponents={components} />);
    await settleApp();
  };

  if (seed) {
    await seedRecords(createServices().services, seed);
  }
  await launchApp(initialControls);

  return {
    files,
    appearance,
    linking,
    requests,
    getRequests: (sourceName) => requests.filter((request) => request.sourceName === sourceName),
    /** Changes fields of the FakeControls. */
    setControls: async (changes) => {
      await act(async () => controls.replace({ ...controls.getRawState(), ...changes }));
      await settleApp();
    },
    setForeground: async (isForeground) => {
      await act(async () => notifyListeners(isForeground));
      await settleApp();
    },
    /** Replaces the app with a new instance over the same files, after `afterMs`. */
    restart: async ({ afterMs = 0, ...changes } = {}) => {
      screen.unmount();
      await advanceTime(afterMs);
      await launchApp({ ...controls.getRawState(), ...changes });
    },
  };
};
