import { fireEvent, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';

import { settleApp } from '../../../../test/renderApp';
import { pressButton, selectPlace } from '../../../../test/userActions';
import {
  getPageIndicator,
  getPageText,
  performGesture,
  renderWeatherTab,
  swipeToPage,
  TWENTY_PLACE_NAMES,
} from '../../../../test/weatherActions';

const REDUCED_MOTION = { seed: { settings: { forceReducedMotion: true } } };

const getPager = () => screen.UNSAFE_getByType(PagerView);

it('requests only the visible card and its neighbour with 20 places', async () => {
  const app = await renderWeatherTab(TWENTY_PLACE_NAMES);

  expect(app.getRequests('weather')).toHaveLength(2);
});

it('requests one more forecast per page turn', async () => {
  const app = await renderWeatherTab(TWENTY_PLACE_NAMES);

  await swipeToPage(1);

  expect(app.getRequests('weather')).toHaveLength(3);
});

it('opens the card of an added place', async () => {
  await renderWeatherTab(['Åre']);

  await pressButton('Add a place');
  await selectPlace('Kiruna');

  expect(getPageText()).toBe('Kiruna, 3 of 3');
});

it('opens the existing card when a place is added twice', async () => {
  await renderWeatherTab(['Kiruna', 'Åre']);

  await pressButton('Add a place');
  await selectPlace('Kiruna');

  expect(getPageText()).toBe('Kiruna, 2 of 3');
});

it('turns the native pager when a screen reader adjusts the page indicator', async () => {
  await renderWeatherTab(['Kiruna']);
  const setPage = jest.spyOn(getPager().instance, 'setPageWithoutAnimation');

  fireEvent(getPageIndicator(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await settleApp();

  expect(setPage.mock.calls).toEqual([[1]]);
});

it('sends no command to the native pager after a swipe', async () => {
  await renderWeatherTab(['Kiruna']);
  const setPage = jest.spyOn(getPager().instance, 'setPageWithoutAnimation');

  await swipeToPage(1);

  expect(setPage).not.toHaveBeenCalled();
});

describe('with reduced motion', () => {
  it('mounts no pager', async () => {
    await renderWeatherTab(['Kiruna'], REDUCED_MOTION);

    expect(screen.UNSAFE_queryByType(PagerView)).toBeNull();
  });

  it('shows the next card after a fling', async () => {
    await renderWeatherTab(['Kiruna'], REDUCED_MOTION);

    await performGesture('fling 1');

    expect(screen.getByRole('heading', { name: 'Kiruna' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'My position' })).toBeNull();
  });

  it('stays on the first card after a fling backwards', async () => {
    await renderWeatherTab(['Kiruna'], REDUCED_MOTION);

    await performGesture('fling -1');

    expect(getPageText()).toBe('My position, 1 of 2');
  });
});
