import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { settleApp } from './renderApp';

export const pressElement = async (element) => {
  fireEvent.press(element);
  await settleApp();
};

/** `name` is a control's label, or a RegExp. */
export const pressControl = (role, name) => pressElement(screen.getByRole(role, { name }));

export const pressButton = (name) => pressControl('button', name);

export const pressTab = (name) => pressControl('tab', name);

export const typeSearchText = async (text) => {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await settleApp();
};

/** On a place search screen, types `placeName` and presses the first result with that name. */
export const selectPlace = async (placeName) => {
  await typeSearchText(placeName);
  await pressElement(screen.getAllByRole('button', { name: new RegExp(`^${placeName},`) })[0]);
};

/** Pulls the list of the most recently mounted screen. */
export const pullToRefresh = async () => {
  await act(async () => {
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
  });
  await settleApp();
};
