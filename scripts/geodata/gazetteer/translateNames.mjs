import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mo } from 'gettext-parser';

const LANGUAGES = ['sv', 'en', 'da', 'fi'];
const DISPLAY_LANGUAGE_BY_COUNTRY = { DK: 'da', FI: 'fi' };
// The English catalogue otherwise only removes diacritics ("Malmo") or has obsolete names ("Amoy").
const ENGLISH_NAMES = { Göteborg: 'Gothenburg', København: 'Copenhagen' };
const MUNICIPALITY_SUFFIX = / (kommune?|stad)$/i;

const readCatalogue = (localeDirectory, language) =>
  mo.parse(readFileSync(path.join(localeDirectory, language, 'LC_MESSAGES', 'geonames.mo')))
    .translations[''];

/** Sets `name`, `englishName` and `aliases` from the gettext catalogues of libgeonames. */
export const translateNames = (places, localeDirectory) => {
  const catalogues = Object.fromEntries(
    LANGUAGES.map((language) => [language, readCatalogue(localeDirectory, language)]),
  );

  const findTranslation = ({ id }, language) => {
    const translation = catalogues[language]?.[id]?.msgstr[0];
    // Some entries name the municipality ("Glostrup Kommune") or lack their capital ("imatra").
    const isUsable = /^\p{Lu}/u.test(translation ?? '') && !MUNICIPALITY_SUFFIX.test(translation);
    return isUsable ? translation : undefined;
  };

  return places.map((place) => {
    const name =
      findTranslation(place, DISPLAY_LANGUAGE_BY_COUNTRY[place.countryCode]) ?? place.name;
    const aliases = [place.name, findTranslation(place, 'sv'), findTranslation(place, 'en')];
    return {
      ...place,
      name,
      englishName: ENGLISH_NAMES[name],
      aliases: [...place.aliases, ...aliases.filter(Boolean)],
    };
  });
};
