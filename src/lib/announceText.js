import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `text`. Unless it is queued, a focus change on iOS interrupts it. */
export const announceText = (text) =>
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
    : AccessibilityInfo.announceForAccessibility(text);
