import { createTheme } from '@rneui/themed';

import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from './colors';

// rneui components use `white` as their background and `black` as their text colour.
const addSharedColors = (colors) => ({
  ...colors,
  ...FIXED_COLORS,
  white: colors.surface,
  black: colors.text,
  error: colors.danger,
});

/** @param {'light' | 'dark'} mode */
export const createAppTheme = (mode, typography) =>
  createTheme({
    mode,
    typography,
    lightColors: addSharedColors(LIGHT_COLORS),
    darkColors: addSharedColors(DARK_COLORS),
  });
