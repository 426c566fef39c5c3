import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

import { announceText } from './announceText';
import { joinLabels } from './formatters';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// A screen reader's user must first move the focus to the toast.
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

const getActionDurationMs = async () =>
  (await AccessibilityInfo.isScreenReaderEnabled())
    ? SCREEN_READER_ACTION_DURATION_MS
    : ACTION_DURATION_MS;

/**
 * Shows `message` in ToastHost and announces it to a screen reader.
 *
 * @param {{ type?: 'info' | 'success' | 'error', action?: { label: string, onPress: Function } }} options
 */
export const showToast = async (message, { type = 'info', action } = {}) => {
  announceText(joinLabels(message, action?.label));
  const visibilityTime = action ? await getActionDurationMs() : DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
};
