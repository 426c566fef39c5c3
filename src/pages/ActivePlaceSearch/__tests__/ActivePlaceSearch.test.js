import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, settleApp } from '../../../../test/renderApp';
import { pressButton, selectPlace, typeSearchText } from '../../../../test/userActions';

const queryChip = (placeName) =>
  screen.queryByRole('button', { name: `${placeName}, change place` });

const openSearch = async (options) => {
  const app = await renderApp(options);
  await pressButton(/, change place$/);
  return app;
};

it('overrides the active place', async () => {
  await openSearch();

  await selectPlace('Malmö');

  expect(queryChip('Malmö')).toBeOnTheScreen();
});

it('drops the override at the next launch', async () => {
  const app = await openSearch();
  await selectPlace('Malmö');

  await app.restart();

  expect(queryChip('Göteborg')).toBeOnTheScreen();
});

it('drops the override at "Use my position"', async () => {
  await openSearch();
  await selectPlace('Malmö');

  await pressButton('Malmö, change place');
  await pressButton('Use my position');

  expect(queryChip('Göteborg')).toBeOnTheScreen();
});

it('selects the first match when the search is submitted', async () => {
  await openSearch();

  await typeSearchText(' ARE ');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await settleApp();

  expect(queryChip('Åre')).toBeOnTheScreen();
});

it('shows the exonym that matched', async () => {
  await openSearch();

  await typeSearchText('köpenhamn');

  expect(screen.getByText('Köpenhamn · Denmark')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await openSearch();

  await typeSearchText('xyzzy');

  expect(screen.getByText('No place called “xyzzy”')).toBeOnTheScreen();
});

it('says when the search fails', async () => {
  const app = await openSearch();
  await app.setControls({ modes: { geocode: 'error' } });

  await typeSearchText('Lund');

  expect(screen.getByText("Couldn't search")).toBeOnTheScreen();
});

it('is disabled offline, with a notice', async () => {
  await openSearch({ isConnected: false });

  expect(screen.getByText('Search is off while you are offline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Stockholm,/ })).toBeNull();
});

it('offers the system settings when location can no longer be requested', async () => {
  const app = await openSearch({ locationMode: 'denied', seed: { homePlaceName: 'Lund' } });

  await pressButton('Allow location in Settings');

  expect(app.linking.openSettings).toHaveBeenCalledTimes(1);
});
