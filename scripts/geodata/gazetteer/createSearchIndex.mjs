import { normalizeSearchText } from '../../../src/lib/text.js';
import { MATCH_KIND } from '../../../src/sources/geocode/matchKind.js';

const IRREGULAR_GENITIVES = { Falun: 'Falu' };

/** People write a municipality with and without the genitive: "Göteborgs kommun", "Mora kommun". */
const listMunicipalityTitles = (name) => [
  `${name} kommun`,
  `${name}s kommun`,
  `${IRREGULAR_GENITIVES[name] ?? name} kommun`,
  `${name} stad`,
  `${name}s stad`,
];

/** Returns the spellings of `name` on other keyboards: "Malmoe", "Nästved", "Ålborg". */
const listAlternativeSpellings = (name) => [
  name.replace(/å/gi, 'aa').replace(/ä/gi, 'ae').replace(/[öø]/gi, 'oe'),
  name.replace(/æ/gi, 'ä'),
  name.replace(/^Aa/, 'Å'),
  name.replace(/^(Saint|Sankt)\b/, 'St'),
];

const listLaterWordKeys = (key) => [...key.matchAll(/ /g)].map(({ index }) => key.slice(index + 1));

/** Returns `[key, matchKind, matchedName]` for each way to find a place, best first. */
const listSearchTerms = (place, municipalityName) => {
  const aliases = municipalityName ? [municipalityName, ...place.aliases] : place.aliases;
  const titles = municipalityName ? listMunicipalityTitles(municipalityName) : [];
  const titleKind = municipalityName === place.name ? MATCH_KIND.name : MATCH_KIND.alias;
  return [
    [normalizeSearchText(place.name), MATCH_KIND.name, place.name],
    ...aliases.map((alias) => [normalizeSearchText(alias), MATCH_KIND.alias, alias]),
    ...listAlternativeSpellings(place.name).map((spelling) => [
      normalizeSearchText(spelling),
      MATCH_KIND.alias,
      place.name,
    ]),
    ...titles.map((title) => [normalizeSearchText(title), titleKind, municipalityName]),
    ...[place.name, ...aliases].flatMap((name) =>
      listLaterWordKeys(normalizeSearchText(name)).map((key) => [key, MATCH_KIND.laterWord, name]),
    ),
  ];
};

/** Returns the SearchEntry list of `places`, sorted by key in code unit order for binary search. */
export const createSearchIndex = (places, municipalities) => {
  const municipalityNameBySeat = new Map(municipalities.map(({ seat, name }) => [seat, name]));
  return places
    .flatMap((place, rowIndex) =>
      listSearchTerms(place, municipalityNameBySeat.get(place))
        .filter(([key], index, terms) => terms.findIndex((term) => term[0] === key) === index)
        .map(([key, matchKind, matchedName]) =>
          matchedName === place.name
            ? [key, rowIndex, matchKind]
            : [key, rowIndex, matchKind, matchedName],
        ),
    )
    .sort(([firstKey], [secondKey]) => Number(firstKey > secondKey) - Number(firstKey < secondKey));
};
