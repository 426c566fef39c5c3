import { createFakeFileSystem } from '../../../dev/fakes/createFakeFileSystem';
import { delay } from '../../lib/delay';
import { SECOND_MS } from '../../lib/durations';
import { createGeocodeSource } from '../../sources/geocode';
import { createGazetteer } from '../../sources/geocode/gazetteer';
import { createAppContext } from '../appContext';

const SOLNA = { lat: 59.36, lon: 18 };
const UPPSALA = { lat: 59.8585, lon: 17.639 };
const GRANTED = { isGranted: true, canAskAgain: true };
const DENIED = { isGranted: false, canAskAgain: false };

/** By default the last known position is Solna, and the current one, Uppsala, takes a second. */
const createLocationStore = (overrides) => {
  const location = {
    getPermission: async () => GRANTED,
    requestPermission: async () => GRANTED,
    getLastKnownPoint: async () => SOLNA,
    getCurrentPoint: () => delay(SECOND_MS).then(() => UPPSALA),
    ...overrides,
  };
  const sources = { geocode: createGeocodeSource({ gazetteer: createGazetteer() }) };
  const { actions, stores } = createAppContext({
    services: { fileSystem: createFakeFileSystem(), location, sources },
  });
  return { actions, location, getState: () => stores.location.getRawState() };
};

beforeEach(() => {
  jest.useFakeTimers();
});

it('resolves to the last known position without waiting for the current one', async () => {
  const { actions } = createLocationStore();

  expect(await actions.refreshDevicePlace()).toMatchObject({ devicePlace: { name: 'Solna' } });
});

it('replaces the last known position with the current one', async () => {
  const { actions, getState } = createLocationStore();
  await actions.refreshDevicePlace();

  await jest.runAllTimersAsync();

  expect(getState().devicePlace).toMatchObject({ name: 'Uppsala', ...UPPSALA });
});

it('ignores a position that arrives after the permission is revoked', async () => {
  const { actions, location, getState } = createLocationStore();
  await actions.refreshDevicePlace();
  location.getPermission = async () => DENIED;
  await actions.refreshDevicePlace();

  await jest.runAllTimersAsync();

  expect(getState()).toMatchObject({ status: 'denied', devicePlace: null });
});

it('stays denied when a request from before the revocation times out', async () => {
  const { actions, location, getState } = createLocationStore({
    getLastKnownPoint: async () => null,
    getCurrentPoint: () => new Promise(() => {}),
  });
  actions.refreshDevicePlace();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  location.getPermission = async () => DENIED;
  await actions.refreshDevicePlace();

  await jest.runAllTimersAsync();

  expect(getState().status).toBe('denied');
});

it('ignores a position that arrives after all data is deleted', async () => {
  const { actions, getState } = createLocationStore();
  await actions.refreshDevicePlace();
  await actions.deleteAllData();

  await jest.runAllTimersAsync();

  expect(getState().devicePlace).toBeNull();
});

// Android reports a return to the foreground when its permission prompt closes.
it('resolves a request to its position when a refresh starts during it', async () => {
  const { actions } = createLocationStore({ getLastKnownPoint: async () => null });

  const request = actions.requestDevicePlace();
  actions.refreshDevicePlace();
  await jest.runAllTimersAsync();

  expect(await request).toMatchObject({ devicePlace: { name: 'Uppsala' } });
});
