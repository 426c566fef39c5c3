import countryNames from '../../assets/countryNames.json';
import { isInNordicRegion, isInSweden } from '../../domain/countries';
import { normalizeSearchText } from '../../lib/text';
import { COLUMN, loadRowTables, loadSearchIndexes, toPlace } from './gazetteerData';
import { MATCH_KIND } from './matchKind';
import { sliceSortedRange } from './sliceSortedRange';

const MATCH_RANK = { exactSpelling: 0, exactName: 1, exactAlias: 2, prefix: 3, laterWord: 4 };
const REGION_RANK = { sweden: 0, nordic: 1, world: 2 };

const getRegionRank = (place) => {
  if (isInSweden(place)) {
    return REGION_RANK.sweden;
  }
  return isInNordicRegion(place) ? REGION_RANK.nordic : REGION_RANK.world;
};

const getMatchRank = (isWholeKey, matchKind) => {
  if (matchKind === MATCH_KIND.laterWord) {
    return MATCH_RANK.laterWord;
  }
  if (!isWholeKey) {
    return MATCH_RANK.prefix;
  }
  return matchKind === MATCH_KIND.name ? MATCH_RANK.exactName : MATCH_RANK.exactAlias;
};

const findMatches = (queryKey) => {
  const rowTables = loadRowTables();
  return loadSearchIndexes().flatMap((searchIndex, tableIndex) =>
    sliceSortedRange(searchIndex, queryKey, `${queryKey}\uffff`).map((entry) => {
      const row = rowTables[tableIndex][entry[1]];
      return {
        row,
        matchedName: entry[3] ?? row[COLUMN.name],
        matchRank: getMatchRank(entry[0] === queryKey, entry[2]),
        regionRank: getRegionRank({ countryCode: row[COLUMN.countryCode] }),
      };
    }),
  );
};

const compareMatches = (first, second) =>
  first.matchRank - second.matchRank ||
  first.regionRank - second.regionRank ||
  second.row[COLUMN.population] - first.row[COLUMN.population];

const isDescribedBy = (place, qualifierWords) => {
  const names = [
    place.municipality,
    place.county,
    ...Object.values(countryNames[place.countryCode]),
  ];
  const description = ` ${normalizeSearchText(names.join(' '))}`;
  return qualifierWords.every((word) => description.includes(` ${word}`));
};

const findQualifiedMatches = (words, nameWordCount = words.length) => {
  if (nameWordCount === 0) {
    return [];
  }
  const qualifierWords = words.slice(nameWordCount);
  const matches = findMatches(words.slice(0, nameWordCount).join(' ')).filter(
    ({ row }) => qualifierWords.length === 0 || isDescribedBy(toPlace(row), qualifierWords),
  );
  return matches.length > 0 ? matches : findQualifiedMatches(words, nameWordCount - 1);
};

export const searchPlaces = (query, { area = 'world', limit = 30 } = {}) => {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const matches = findQualifiedMatches(words)
    .filter(({ regionRank }) => area === 'world' || regionRank !== REGION_RANK.world)
    .sort(compareMatches);
  const matchByRow = new Map();
  matches.forEach((match) => {
    if (matchByRow.size < limit && !matchByRow.has(match.row)) {
      matchByRow.set(match.row, match);
    }
  });
  return [...matchByRow.values()].map(({ row, matchedName }) => ({ ...toPlace(row), matchedName }));
};
