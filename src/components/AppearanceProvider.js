import { ThemeProvider } from '@rneui/themed';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { LocalizationContext, useServices, useSetting } from '../hooks';
import { createLocalization, resolveLanguage } from '../lib/i18n';
import { createAppTheme } from '../theme';
import { typographyPropType } from './propTypes';

/** Provides the theme and the language that follow from Settings and the device. */
const AppearanceProvider = ({ typography, children }) => {
  const themeSetting = useSetting('theme');
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = themeSetting === 'system' ? systemMode : themeSetting;
  const theme = useMemo(() => createAppTheme(mode, typography), [mode, typography]);

  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(useSetting('language'), deviceLanguages);
  const localization = useMemo(() => createLocalization(language), [language]);

  const { appearance } = useServices();
  useEffect(() => {
    appearance.setTheme(themeSetting);
  }, [appearance, themeSetting]);

  // The root view is visible during screen transitions and behind the keyboard.
  const { background } = theme[`${mode}Colors`];
  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </ThemeProvider>
  );
};

AppearanceProvider.propTypes = {
  typography: typographyPropType.isRequired,
  children: PropTypes.node.isRequired,
};

export default AppearanceProvider;
