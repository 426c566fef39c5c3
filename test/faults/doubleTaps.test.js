import { act, fireEvent, screen } from '@testing-library/react-native';

import { STACK_SCREENS } from '../../src/navigation/screens';
import { renderApp, settleApp } from '../renderApp';
import { getStepControl, openPath, SCREEN_PATHS } from '../screenPaths';
import { openTripTab, planTrip, selectEndpoint } from '../tripActions';
import { pressButton, pressTab, typeSearchText } from '../userActions';

/** Both presses arrive before the screen has rendered the result of the first. */
const pressTwice = async (element) => {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await settleApp();
};

const pressButtonTwice = (name) => pressTwice(screen.getAllByRole('button', { name })[0]);

const countOpenScreens = () => screen.UNSAFE_getByType('RNSScreenStack').children.length;

const readRecords = (app, recordType) =>
  JSON.parse(app.files.get(`records/${recordType}.json`).text).data;

describe.each(STACK_SCREENS.map(({ name }) => name))('%s', (screenName) => {
  const { steps, options } = SCREEN_PATHS[screenName];

  it('opens once', async () => {
    await openPath({ steps: steps.slice(0, -1), options });
    const screenCount = countOpenScreens();

    await pressTwice(getStepControl(steps.at(-1)));

    expect(countOpenScreens()).toBe(screenCount + 1);
  });

  it('closes without the screen below it', async () => {
    await openPath({ steps, options });
    const screenCount = countOpenScreens();

    await pressButtonTwice(/^(Back|Close|Cancel)$/);

    expect(countOpenScreens()).toBe(screenCount - 1);
  });
});

it('stores one home place in onboarding', async () => {
  const app = await openPath(SCREEN_PATHS.OnboardingPlaceSearch);

  await pressButtonTwice(/^Malmö,/);

  expect(readRecords(app, 'places')).toHaveLength(1);
});

it('returns to Settings after a home place is selected', async () => {
  await openPath(SCREEN_PATHS.HomePlaceSearch);

  await pressButtonTwice(/^Malmö,/);

  expect(screen.getByRole('button', { name: 'Home place, Malmö' })).toBeOnTheScreen();
});

it('adds one weather place', async () => {
  const app = await renderApp();
  await pressTab('Weather');
  await pressButton('Add a place');
  await typeSearchText('Kiruna');

  await pressButtonTwice(/^Kiruna,/);

  expect(readRecords(app, 'weatherPlaces')).toHaveLength(1);
});

it('opens one trip result at Plan', async () => {
  await openTripTab();
  await selectEndpoint('To', 'Uppsala');

  await pressButtonTwice('Plan');

  expect(countOpenScreens()).toBe(2);
});

it('saves one trip', async () => {
  const app = await planTrip();

  await pressButtonTwice('Save trip');

  expect(readRecords(app, 'savedTrips')).toHaveLength(1);
});

it('opens the maps app once', async () => {
  const app = await planTrip();

  await pressButtonTwice('Navigate');

  expect(app.linking.openUrl).toHaveBeenCalledTimes(1);
});

it('opens one share sheet', async () => {
  const app = await openPath(SCREEN_PATHS.ArticleDetail);

  await pressButtonTwice('Share');

  expect(app.linking.shareLink).toHaveBeenCalledTimes(1);
});

it('deletes all data and shows onboarding', async () => {
  const app = await openPath(SCREEN_PATHS.Settings);
  await pressButton('Delete all my data');

  await pressButtonTwice('Delete everything');

  expect(app.files.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
