import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton, pressTab } from '../../../../test/userActions';
import { getPageText, renderWeatherTab, swipeToPage } from '../../../../test/weatherActions';

const LENGTH_ERROR = 'A name must have 1–60 characters';

const openMenu = async () => {
  const app = await renderWeatherTab(['Åre', 'Kiruna', 'Malmö']);
  await swipeToPage(2);
  await pressButton('Options for Kiruna');
  return app;
};

const typeName = async (name) => {
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
};

const saveName = async (name) => {
  await typeName(name);
  await pressButton('Save');
};

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

it('stores a trimmed name', async () => {
  const app = await openMenu();

  await saveName('  Stugan ');
  await app.restart();
  await pressTab('Weather');
  await swipeToPage(2);

  expect(getPageText()).toBe('Stugan, 3 of 4');
});

it('accepts a name of 60 characters', async () => {
  await openMenu();

  await saveName('å'.repeat(60));

  expect(screen.getByRole('heading', { name: 'å'.repeat(60) })).toBeOnTheScreen();
});

it('reports a name of 61 characters while it is typed', async () => {
  await openMenu();

  await typeName('å'.repeat(61));

  expect(screen.getByText(LENGTH_ERROR)).toBeOnTheScreen();
});

it('rejects a blank name and keeps the form open', async () => {
  await openMenu();

  await saveName('   ');

  expect(screen.getByText(LENGTH_ERROR)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('asks before the back button discards a typed name', async () => {
  await openMenu();
  await typeName('Stugan');

  pressAndroidBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stugan');
});

it('keeps a typed name when the back button is pressed twice', async () => {
  await openMenu();
  await typeName('Stugan');

  pressAndroidBack();
  pressAndroidBack();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stugan');
});

it('shows the previous card after a delete', async () => {
  await openMenu();

  await pressButton('Delete');

  expect(getPageText()).toBe('Åre, 2 of 3');
});

it('restores the name and the index of a deleted place on Undo', async () => {
  await openMenu();
  await saveName('Stugan');
  await pressButton('Options for Stugan');
  await pressButton('Delete');

  await pressButton(/, Undo$/);

  expect(getPageText()).toBe('Stugan, 3 of 4');
});

it('keeps the card selected when it is moved', async () => {
  await openMenu();

  await pressButton('Reorder');
  await pressButton('Move Kiruna up');
  await pressButton('Back');

  expect(getPageText()).toBe('Kiruna, 2 of 4');
});
