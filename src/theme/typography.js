// Android selects a custom font by family name only, so each weight is a family of its own.
export const FONT_FAMILIES = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** `maxFontScale` limits the system font scale for type that is already large or cannot wrap. */
export const TYPOGRAPHY = {
  temperatureLarge: { weight: 'light', fontSize: 84, lineHeight: 92, maxFontScale: 1.1 },
  temperature: { weight: 'light', fontSize: 56, lineHeight: 64, maxFontScale: 1.1 },
  display: { weight: 'bold', fontSize: 44, lineHeight: 52, maxFontScale: 1.2 },
  screenTitle: { weight: 'bold', fontSize: 30, lineHeight: 36, maxFontScale: 1.3 },
  heading: { weight: 'bold', fontSize: 22, lineHeight: 28, maxFontScale: 1.5 },
  cardTitle: { weight: 'semibold', fontSize: 17, lineHeight: 22, maxFontScale: 1.8 },
  headerTitle: { weight: 'semibold', fontSize: 17, lineHeight: 22, maxFontScale: 1.2 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 21, maxFontScale: 2 },
  control: { weight: 'semibold', fontSize: 14, lineHeight: 20, maxFontScale: 1.4 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 18, maxFontScale: 2 },
  label: { weight: 'semibold', fontSize: 12, lineHeight: 16, maxFontScale: 2 },
  tabLabel: { weight: 'semibold', fontSize: 11, lineHeight: 14, maxFontScale: 1.2 },
};
