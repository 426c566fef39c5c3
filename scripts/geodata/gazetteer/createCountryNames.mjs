const LANGUAGES = ['en', 'sv'];

/** Returns `{ SE: { en, sv }, ... }` for the countries of `places`. Hermes lacks DisplayNames. */
export const createCountryNames = (places) => {
  const countryCodes = [...new Set(places.map(({ countryCode }) => countryCode))].sort();
  const translateCountry = (countryCode) =>
    Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        new Intl.DisplayNames(language, { type: 'region' }).of(countryCode),
      ]),
    );
  return Object.fromEntries(countryCodes.map((code) => [code, translateCountry(code)]));
};
