import { I18n } from 'i18n-js';

import { createFormatters } from '../formatters';
import * as namespaces from './translations';

const LANGUAGES = ['en', 'sv'];

/** Returns the language for a Settings value; `system` is the first supported device language. */
export const resolveLanguage = (languageSetting, deviceLanguages) =>
  [languageSetting, ...deviceLanguages].find((language) => LANGUAGES.includes(language)) ?? 'en';

/** Returns `{ language, translate(key, values), formatters }`. A key is `<namespace>.<path>`. */
export const createLocalization = (language) => {
  const texts = Object.fromEntries(
    Object.entries(namespaces).map(([name, namespace]) => [name, namespace[language]]),
  );
  const i18n = new I18n({ [language]: texts }, { locale: language, missingBehavior: 'message' });
  const translate = (key, values) => i18n.t(key, values);
  return { language, translate, formatters: createFormatters(language, translate) };
};
