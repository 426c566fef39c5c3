import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PagerView from 'react-native-pager-view';

import { renderApp, settleApp } from './renderApp';
import { pressTab } from './userActions';

export const TWENTY_PLACE_NAMES = [
  ...'Kiruna Åre Stockholm Malmö Oslo Umeå Luleå Visby Lund Falun'.split(' '),
  ...'Gävle Kalmar Borås Örebro Uppsala Karlstad Mora Ystad Växjö Piteå'.split(' '),
];

/** Renders the app with `weatherPlaceNames` saved and opens Weather. `options` are renderApp's. */
export const renderWeatherTab = async (weatherPlaceNames, { seed, ...options } = {}) => {
  const app = await renderApp({ ...options, seed: { weatherPlaceNames, ...seed } });
  await pressTab('Weather');
  return app;
};

/** Sends the event with which the native pager ends a swipe. */
export const swipeToPage = async (position) => {
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
  await settleApp();
};

export const performGesture = async (testId) => {
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
  await settleApp();
};

export const longPressCard = (name) => performGesture(`long press ${name}`);

export const getPageIndicator = () => screen.getByRole('adjustable', { name: 'Place' });

/** Returns the page indicator's value, such as "Kiruna, 2 of 3". */
export const getPageText = () => getPageIndicator().props['aria-valuetext'];
