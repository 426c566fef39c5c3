import { AppState } from 'react-native';

import { appState } from '../appState';

const recordNotifications = (states) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const notifications = [];
  appState.subscribe((isForeground) => notifications.push(isForeground));
  const [, emitState] = addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return notifications;
};

it('reports each move to the background and back once', () => {
  expect(recordNotifications(['inactive', 'background', 'active'])).toEqual([true, false, true]);
});

it('reports no change while a system prompt covers the app', () => {
  expect(recordNotifications(['inactive', 'active'])).toEqual([true]);
});
