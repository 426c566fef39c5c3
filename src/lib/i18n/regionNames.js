import countryNames from '../../assets/countryNames.json';

// GDELT names an article's language in English.
const LANGUAGE_BY_ENGLISH_NAME = new Map([
  ['Swedish', { code: 'SV', sv: 'Svenska' }],
  ['English', { code: 'EN', sv: 'Engelska' }],
  ['Norwegian', { code: 'NO', sv: 'Norska' }],
  ['Danish', { code: 'DA', sv: 'Danska' }],
  ['Finnish', { code: 'FI', sv: 'Finska' }],
  ['German', { code: 'DE', sv: 'Tyska' }],
  ['French', { code: 'FR', sv: 'Franska' }],
  ['Spanish', { code: 'ES', sv: 'Spanska' }],
]);

/** Returns the two-letter code of a language, or its name when it is not listed. */
export const getLanguageCode = (englishName) =>
  LANGUAGE_BY_ENGLISH_NAME.get(englishName)?.code ?? englishName;

export const translateLanguageName = (englishName, language) =>
  LANGUAGE_BY_ENGLISH_NAME.get(englishName)?.[language] ?? englishName;

export const getCountryName = (countryCode, language) =>
  countryNames[countryCode]?.[language] ?? countryCode;

export const translateCountryName = (englishName, language) =>
  Object.values(countryNames).find(({ en }) => en === englishName)?.[language] ?? englishName;

/** Returns "Stockholm" for "Stockholms län". "Västra Götalands län" is the genitive too. */
export const shortenCountyName = (county) => county.replace(/s? län$/, '');
