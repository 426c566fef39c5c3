import { Appearance } from 'react-native';

export const appearance = {
  /** Sets the colour scheme of system views: share sheet, pickers, scroll bars and web pages. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
