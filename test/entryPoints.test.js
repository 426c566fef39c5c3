import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { settleApp } from './renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.config') }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

// Onboarding sends no request, so the production entry contacts no provider here.
it.each(['../index', '../dev/index'])('%s starts at onboarding', async (entryPath) => {
  jest.useFakeTimers();
  jest.requireActual(entryPath);
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);
  await settleApp();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
