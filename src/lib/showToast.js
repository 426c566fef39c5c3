import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/**
 * Shows `message` in ToastHost and announces it to a screen reader.
 *
 * @param {{ type?: 'info' | 'success' | 'error', action?: { label: string, onPress: Function } }} options
 */
export const showToast = (message, { type = 'info', action } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
};
