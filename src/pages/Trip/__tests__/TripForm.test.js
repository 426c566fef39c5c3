import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, settleApp } from '../../../../test/renderApp';
import { openTripTab, pressPlan, selectEndpoint } from '../../../../test/tripActions';
import { pressButton, pressTab } from '../../../../test/userActions';
import { MINUTE_MS } from '../../../lib/durations';

const getField = (name) => screen.getByRole('button', { name });

const getPicker = () => screen.UNSAFE_getByType('DateTimePicker');

const selectDeparture = async (time) => {
  await pressButton(/^Departure/);
  for (const mode of Platform.select({ ios: ['datetime'], android: ['date', 'time'] })) {
    expect(getPicker().props).toMatchObject({ mode, timeZoneName: 'Europe/Stockholm' });
    fireEvent(getPicker(), 'valueChange', {}, new Date(time));
    await settleApp();
  }
};

it('starts from the device position', async () => {
  await openTripTab();

  expect(getField('From, My position · Stockholm')).toBeOnTheScreen();
});

it('starts from the home place when location is denied', async () => {
  await openTripTab({ locationMode: 'denied', seed: { homePlaceName: 'Umeå' } });

  expect(getField('From, Home · Umeå')).toBeOnTheScreen();
});

it('swaps From and To', async () => {
  await openTripTab();
  await selectEndpoint('To', 'Uppsala');

  await pressButton('Swap From and To');

  expect(getField('From, Uppsala')).toBeOnTheScreen();
  expect(getField('To, My position · Stockholm')).toBeOnTheScreen();
});

it('keeps both selected places across a tab switch', async () => {
  await openTripTab();
  await selectEndpoint('From', 'Gävle');
  await selectEndpoint('To', 'Uppsala');

  await pressTab('Now');
  await pressTab('Trip');

  expect(getField('From, Gävle')).toBeOnTheScreen();
  expect(getField('To, Uppsala')).toBeOnTheScreen();
});

it('asks for a missing destination', async () => {
  await openTripTab();

  await pressPlan();

  expect(getField(/^To, .*Choose a place to plan the trip$/)).toBeOnTheScreen();
});

it('rejects a destination within 500 m', async () => {
  await openTripTab();
  await selectEndpoint('From', 'Uppsala');
  await selectEndpoint('To', 'Uppsala');

  await pressPlan();

  expect(screen.getByText('From and To must be more than 500 m apart')).toBeOnTheScreen();
});

it('rejects a device position outside the region', async () => {
  await openTripTab({ devicePlaceName: 'Berlin' });

  await pressPlan();

  expect(getField(/^From, .*Trips cover Sweden, Norway, Denmark and Finland$/)).toBeOnTheScreen();
});

it('removes an error when its field is corrected', async () => {
  await openTripTab();
  await pressPlan();

  await selectEndpoint('To', 'Uppsala');

  expect(getField('To, Uppsala')).toBeOnTheScreen();
});

it('plans for the selected departure in Stockholm time', async () => {
  await openTripTab();
  await selectEndpoint('To', 'Uppsala');
  await selectDeparture('2027-01-12T07:00:00Z');

  await pressPlan();

  expect(screen.getByText('Departure: Tomorrow 08:00')).toBeOnTheScreen();
});

it('rejects a departure that has passed since it was selected', async () => {
  await openTripTab();
  await selectEndpoint('To', 'Uppsala');
  await selectDeparture('2027-01-11T08:45:00Z');
  await advanceTime(5 * MINUTE_MS);

  await pressPlan();

  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

it('resets the departure to now', async () => {
  await openTripTab();
  await selectDeparture('2027-01-12T07:00:00Z');

  await pressButton('Leave now');

  expect(getField('Departure, Now')).toBeOnTheScreen();
});

it("keeps the picker's callbacks across a clock tick, which would reopen Android's dialog", async () => {
  await openTripTab();
  await pressButton(/^Departure/);
  const { onValueChange, onDismiss, value } = getPicker().props;

  await advanceTime(MINUTE_MS);

  expect(getPicker().props).toMatchObject({ onValueChange, onDismiss, value });
});
