import countryNames from '../../assets/countryNames.json';
import { isInNordicRegion, isInSweden } from '../../domain/countries';
import { normalizeSearchText } from '../../lib/text';
import { COLUMN, loadRowTables, loadSearchIndexes, toPlace } from './gazetteerData';
import { MATCH_KIND } from './matchKind';
import { sliceSortedRange } from './sliceSortedRange';
import { toNameKey } from './toNameKey';

const MATCH_RANK = { exactWithDiacritics: 0, exactName: 1, exactAlias: 2, prefix: 3, laterWord: 4 };
const REGION_RANK = { sweden: 0, nordic: 1, world: 2 };
const DIACRITIC = /[\u00c0-\u024f]/;
const MAX_NAME_WORD_COUNT = 6;

const getRegionRank = (place) => {
  if (isInSweden(place)) {
    return REGION_RANK.sweden;
  }
  return isInNordicRegion(place) ? REGION_RANK.nordic : REGION_RANK.world;
};

const getMatchRank = ({ isWholeKey, matchKind, matchedName }, query) => {
  if (matchKind === MATCH_KIND.laterWord) {
    return MATCH_RANK.laterWord;
  }
  if (!isWholeKey) {
    return MATCH_RANK.prefix;
  }
  // Typed diacritics rank Håbo above Habo. Their absence says nothing: "Malmo" means Malmö.
  if (DIACRITIC.test(matchedName) && toNameKey(query).startsWith(toNameKey(matchedName))) {
    return MATCH_RANK.exactWithDiacritics;
  }
  return matchKind === MATCH_KIND.name ? MATCH_RANK.exactName : MATCH_RANK.exactAlias;
};

// This runs for a thousand entries on the first keystroke, where array destructuring is slow.
const toMatch = (entry, rows, key, query) => {
  const row = rows[entry[1]];
  const matchedName = entry[3] ?? row[COLUMN.name];
  const isWholeKey = entry[0] === key;
  return {
    row,
    matchedName,
    isWholeKey,
    matchRank: getMatchRank({ isWholeKey, matchKind: entry[2], matchedName }, query),
    regionRank: getRegionRank({ countryCode: row[COLUMN.countryCode] }),
    population: row[COLUMN.population],
  };
};

/** Returns a match for each index entry whose key starts with `key`. */
const findMatches = (key, query) => {
  const rowTables = loadRowTables();
  return loadSearchIndexes().flatMap((searchIndex, tableIndex) =>
    sliceSortedRange(searchIndex, key, `${key}\uffff`).map((entry) =>
      toMatch(entry, rowTables[tableIndex], key, query),
    ),
  );
};

const matchesQualifier = ({ municipality, county, countryCode }, qualifierWords) => {
  const { en, sv } = countryNames[countryCode];
  const swedishRegions = municipality ? `${municipality} ${municipality}s kommun ${county}` : '';
  const description = ` ${normalizeSearchText(`${swedishRegions} ${countryCode} ${en} ${sv}`)}`;
  return qualifierWords.every((word) => description.includes(` ${word}`));
};

/** Reads `words` as a whole name and then its municipality, county or country: "Mora, Dalarna". */
const findQualifiedMatches = (words, query) =>
  words
    .slice(1, MAX_NAME_WORD_COUNT + 1)
    .flatMap((_, index) =>
      findMatches(words.slice(0, index + 1).join(' '), query).filter(
        ({ row, isWholeKey }) =>
          isWholeKey && matchesQualifier(toPlace(row), words.slice(index + 1)),
      ),
    );

const compareMatches = (first, second) =>
  first.matchRank - second.matchRank ||
  first.regionRank - second.regionRank ||
  second.population - first.population;

const selectBestMatches = (matches, limit) => {
  const sortedMatches = [...matches].sort(compareMatches);
  const matchByRow = new Map();
  for (let index = 0; index < sortedMatches.length && matchByRow.size < limit; index += 1) {
    const match = sortedMatches[index];
    if (!matchByRow.has(match.row)) {
      matchByRow.set(match.row, match);
    }
  }
  return [...matchByRow.values()];
};

/**
 * Returns the places whose name or alias has a word that starts with `query`. Exact matches rank
 * first, then Sweden before the Nordic region before the world, then the larger population.
 *
 * @param {string} query
 * @param {{ area?: 'world' | 'nordic', limit?: number }} [options]
 * @returns {(import('./gazetteerData').GazetteerPlace & { matchedName: string })[]}
 */
export const searchPlaces = (query, { area = 'world', limit = 30 } = {}) => {
  const key = normalizeSearchText(query);
  if (!key) {
    return [];
  }
  const nameMatches = findMatches(key, query);
  const matches =
    nameMatches.length > 0 ? nameMatches : findQualifiedMatches(key.split(' '), query);
  const areaMatches =
    area === 'nordic'
      ? matches.filter(({ regionRank }) => regionRank !== REGION_RANK.world)
      : matches;
  return selectBestMatches(areaMatches, limit).map(({ row, matchedName }) => ({
    ...toPlace(row),
    matchedName,
  }));
};
