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

it('mounts the native pager at the page of a restored place', async () => {
  await renderWeatherTab(['Åre', 'Kiruna']);
  await swipeToPage(1);
  await pressButton('Options for Åre');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(getPager().props.initialPage).toBe(1);
});

it('opens the existing card when a place is added twice', async () => {
  await renderWeatherTab(['Kiruna', 'Åre']);

  await pressButton('Add a place');
  await selectPlace('Kiruna');

  expect(getPageText()).toBe('Kiruna, 2 of 3');
});

it('turns the native pager when a screen reader adjusts the page indicator', async () => {
  await renderWeatherTab(['Kiruna']);

  fireEvent(getPageIndicator(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await settleApp();

  expect(getPager().props.initialPage).toBe(1);
});

it('keeps the native pager mounted during a swipe', async () => {
  await renderWeatherTab(['Kiruna']);
  const { instance } = getPager();

  await swipeToPage(1);

  expect(getPager().instance === instance).toBe(true);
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
