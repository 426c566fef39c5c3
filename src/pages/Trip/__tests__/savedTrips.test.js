import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, settleApp } from '../../../../test/renderApp';
import {
  buildTrafficMode,
  openTripTab,
  planTrip,
  SEVERE_ACCIDENT,
} from '../../../../test/tripActions';
import { pressButton, pressControl, pressTab } from '../../../../test/userActions';
import { HOUR_MS, MINUTE_MS } from '../../../lib/durations';
import SourceError from '../../../sources/SourceError';

const UPPSALA_MIN_LAT = 59.85;
const OLD_TRIP = {
  fromName: 'Stockholm',
  toName: 'Uppsala',
  risk: 'high',
  departAt: '2027-01-08T08:00:00.000Z',
  assessedAt: '2027-01-08T07:20:00.000Z',
};

const getTripRows = (name = /^Stockholm → Uppsala/) => screen.queryAllByRole('button', { name });

const openSavedTrip = async () => {
  await pressButton(/^Stockholm → Uppsala/);
  await settleApp();
};

it('shows a saved trip offline after a restart, with its reasons and their time', async () => {
  const app = await planTrip({ modes: { traffic: buildTrafficMode(SEVERE_ACCIDENT) } });
  await pressButton('Save trip');

  await app.restart({ afterMs: 2 * HOUR_MS, isConnected: false });
  await pressTab('Trip');
  await openSavedTrip();

  expect(screen.getByText('Medium risk')).toBeOnTheScreen();
  expect(screen.getByText('E4 · Accident near Märsta (+2)')).toBeOnTheScreen();
  expect(screen.getByText('Assessed: Today 09:42')).toBeOnTheScreen();
});

it('saves once on a double tap', async () => {
  await planTrip();
  const saveButton = screen.getByRole('button', { name: 'Save trip' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await settleApp();
  await pressButton('Back');

  expect(getTripRows()).toHaveLength(1);
});

it('saves another departure as another trip', async () => {
  await planTrip();
  await pressButton('Save trip');

  await pressControl('radio', /^12:00/);
  await pressButton('Save trip');
  await pressButton('Back');

  expect(getTripRows()).toHaveLength(2);
});

it('lists an incomplete risk as a lower bound', async () => {
  await planTrip({ modes: { traffic: 'error' } });

  await pressButton('Save trip');
  await pressButton('Back');

  expect(getTripRows(/Low risk or higher$/)).toHaveLength(1);
});

it('refuses the 51st trip', async () => {
  const trips = Array.from({ length: 50 }, (_, index) => ({
    ...OLD_TRIP,
    departAt: new Date(Date.parse(OLD_TRIP.departAt) + index * HOUR_MS).toISOString(),
  }));
  await planTrip({ seed: { trips } });

  await pressButton('Save trip');

  expect(screen.getByText('Maximum 50 trips')).toBeOnTheScreen();
});

it('assesses a reopened trip from now when its departure has passed', async () => {
  await openTripTab({ seed: { trips: [OLD_TRIP] } });

  await openSavedTrip();

  expect(screen.getByRole('radio', { name: /^Now, Low risk/, checked: true })).toBeOnTheScreen();
});

it('stores the new risk of a reopened trip', async () => {
  await openTripTab({ seed: { trips: [OLD_TRIP] } });

  await openSavedTrip();
  await pressButton('Back');

  expect(getTripRows(/assessed just now, Low risk$/)).toHaveLength(1);
});

it('keeps the stored risk when a source fails for a reopened trip', async () => {
  await openTripTab({ seed: { trips: [OLD_TRIP] }, modes: { traffic: 'error' } });

  await openSavedTrip();
  await pressButton('Back');

  expect(getTripRows(/assessed 8 Jan 08:20, High risk$/)).toHaveLength(1);
});

it('keeps the stored risk when one forecast fails for a reopened trip', async () => {
  const replaceServices = ({ sources }) => {
    const fetchForecast = (point, options) =>
      point.lat > UPPSALA_MIN_LAT
        ? Promise.reject(new SourceError('timeout', 'SMHI did not respond'))
        : sources.weather.fetchForecast(point, options);
    return { sources: { ...sources, weather: { ...sources.weather, fetchForecast } } };
  };
  await openTripTab({ seed: { trips: [OLD_TRIP] }, replaceServices });

  await openSavedTrip();
  await pressButton('Back');

  expect(getTripRows(/High risk$/)).toHaveLength(1);
});

it('raises a stored Low although a source fails for a reopened trip', async () => {
  const modes = { police: 'error', traffic: buildTrafficMode(SEVERE_ACCIDENT) };
  await openTripTab({ seed: { trips: [{ ...OLD_TRIP, risk: 'low' }] }, modes });

  await openSavedTrip();
  await pressButton('Back');

  expect(getTripRows(/Medium risk or higher$/)).toHaveLength(1);
});

it('keeps the assessment time current while an unchanged trip is open', async () => {
  await planTrip();
  await pressButton('Save trip');

  await advanceTime(3 * MINUTE_MS);
  await pressButton('Back');

  expect(getTripRows(/assessed just now/)).toHaveLength(1);
});

it('lists a departure that is in the future', async () => {
  await openTripTab({ seed: { trips: [{ ...OLD_TRIP, departAt: '2027-01-12T07:00:00.000Z' }] } });

  expect(screen.getByText('Departure: Tomorrow 08:00')).toBeOnTheScreen();
});

it('deletes a trip after a confirmation', async () => {
  await openTripTab({ seed: { trips: [OLD_TRIP] } });

  await pressButton('Delete Stockholm → Uppsala');
  await pressButton('Delete');

  expect(screen.getByText('No saved trips')).toBeOnTheScreen();
});
