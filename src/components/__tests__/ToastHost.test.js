import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressElement } from '../../../test/userActions';
import { SECOND_MS } from '../../lib/durations';
import { showToast } from '../../lib/showToast';

const showUndoToast = async ({ isScreenReaderEnabled = false } = {}) => {
  const onPress = jest.fn();
  await renderApp();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isScreenReaderEnabled);
  await act(() => showToast('Kiruna deleted', { action: { label: 'Undo', onPress } }));
  return onPress;
};

it('runs the action at a press on the message, where VoiceOver taps', async () => {
  const onPress = await showUndoToast();

  await pressElement(screen.getByText('Kiruna deleted'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides an action after 8 s', async () => {
  await showUndoToast();

  await advanceTime(8 * SECOND_MS);

  expect(screen.queryByText('Undo')).toBeNull();
});

it('keeps an action longer while a screen reader is on', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });

  await advanceTime(20 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Kiruna deleted, Undo' })).toBeOnTheScreen();
});
