import { normalizeSearchText } from '../lib/text';

// These apply to normalized text: "E 4", "E4:an", "Väg 84", "rv84" and "länsväg 503" are roads.
const ROAD_PATTERN = /\b(?:(e)|(?:riks|lans|europa)?vag(?:en)?|rv|lv|road) ?(\d+)(?: ?an\b)?/g;
const ROAD_PREFIX_BEFORE_E_ROAD_PATTERN = /\b(?:vag|road) (?=e ?\d)/g;
const NUMBER_PATTERN = /\b\d+\b/g;

// Normalized text has no "#", so a delimited term matches only as a whole: #84# is not in #848#.
const toExactTerm = (value) => `#${value}#`;

const listRoadTerms = (text) =>
  [...text.matchAll(ROAD_PATTERN)].flatMap(([, prefix = '', number]) => [
    toExactTerm(prefix + number),
    toExactTerm(number),
  ]);

/**
 * Returns the text that `createSearchFilter` matches, from the `fields` of one item. A number in a
 * query matches road numbers only, unless `includesAllNumbers` is set.
 */
export const buildSearchText = (fields, { includesAllNumbers = false } = {}) => {
  const texts = fields.filter(Boolean).map(normalizeSearchText);
  const numbers = includesAllNumbers ? (texts.join(' ').match(NUMBER_PATTERN) ?? []) : [];
  return [...texts, ...texts.flatMap(listRoadTerms), ...numbers.map(toExactTerm)].join(' ');
};

const parseTerms = (query) =>
  normalizeSearchText(query)
    .replace(ROAD_PREFIX_BEFORE_E_ROAD_PATTERN, '')
    .replace(ROAD_PATTERN, (match, prefix, number) => `${prefix ?? ''}${number} `)
    .split(' ')
    .filter(Boolean)
    .map((word) => (/^e?\d+$/.test(word) ? toExactTerm(word) : word));

/** Returns a predicate: every word of `query` is in the search text, also inside a compound. */
export const createSearchFilter = (query) => {
  const terms = parseTerms(query);
  return (searchText) => terms.every((term) => searchText.includes(term));
};
