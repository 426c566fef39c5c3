import { createLocalization, resolveLanguage } from '../i18n';
import * as namespaces from '../i18n/translations';

/** Returns the sorted placeholder names of each text, by key. */
const listPlaceholders = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[`${prefix}${key}`, [...new Set(text.match(/%\{\w+\}/g))].sort()]]
      : listPlaceholders(text, `${prefix}${key}.`),
  );

it.each(Object.entries(namespaces))(
  'has the same keys and placeholders in both languages of %s',
  (name, { en, sv }) => {
    expect(Object.fromEntries(listPlaceholders(sv))).toEqual(
      Object.fromEntries(listPlaceholders(en)),
    );
  },
);

it.each([
  ['system', ['sv', 'en'], 'sv'],
  ['system', ['fi', 'sv'], 'sv'],
  ['system', ['de'], 'en'],
  ['en', ['sv'], 'en'],
])('resolves the setting %s on a device with %j to %s', (setting, deviceLanguages, expected) => {
  expect(resolveLanguage(setting, deviceLanguages)).toBe(expected);
});

it('inserts a value with replacement patterns as plain text', () => {
  const { translate } = createLocalization('en');

  expect(translate('location.changePlace', { place: '$& <b>' })).toBe('$& <b>, change place');
});
