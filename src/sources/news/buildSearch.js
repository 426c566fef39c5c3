import { buildTerms } from './queryTerms';

// The limit is undocumented; queries of 235 characters are known to fail.
const MAX_QUERY_LENGTH = 199;
const SWEDISH_FILTER = 'sourcelang:swedish';
const ENGLISH_FILTER = 'sourcelang:english';

// Without a list of outlets, the newest results are mostly from small local sites.
const INTERNATIONAL_DOMAINS = [
  'theguardian.com',
  'aljazeera.com',
  'bbc.co.uk',
  'bbc.com',
  'dw.com',
  'euronews.com',
];

// GDELT rejects parentheses around a single term.
const formatQuery = (terms, filter) => {
  const distinctTerms = [...new Set(terms)];
  const group = distinctTerms.join(' OR ');
  return distinctTerms.length > 1 ? `(${group}) ${filter}` : `${group} ${filter}`;
};

const isWithinLimit = (query) => query.length <= MAX_QUERY_LENGTH;

/** Returns the query with the longest prefix of `terms` that is within the length limit. */
const fitQuery = (terms, filter) =>
  terms
    .map((term, index) => formatQuery(terms.slice(0, index + 1), filter))
    .findLast(isWithinLimit);

/** Returns the terms of the first name list that has a valid term: "Ed" alone is too short. */
const findTerms = (nameLists, options) =>
  nameLists.map((names) => buildTerms(names, options)).find((terms) => terms.length > 0) ?? [];

const buildTownQuery = (town, options) =>
  fitQuery(
    findTerms([[...town.ownNames, ...town.municipalityNames], [town.regionName]], options),
    town.isSwedish ? SWEDISH_FILTER : ENGLISH_FILTER,
  );

/** Returns `count` evenly spaced items, the first and the last included. */
const sampleEvenly = (items, count) =>
  Array.from(
    { length: count },
    (item, index) => items[Math.round((index * (items.length - 1)) / (count - 1))],
  );

/** Drops towns evenly along the route until the query is within the length limit. */
const buildRouteSearch = (routeTowns, options) => {
  const entries = routeTowns.map((town) => ({
    town,
    terms: findTerms([town.ownNames, town.municipalityNames, [town.regionName]], options),
  }));
  const listTerms = (count) => sampleEvenly(entries, count).flatMap(({ terms }) => terms);
  let townCount = entries.length;
  while (townCount > 2 && !isWithinLimit(formatQuery(listTerms(townCount), SWEDISH_FILTER))) {
    townCount -= 1;
  }
  return {
    query: fitQuery(listTerms(townCount), SWEDISH_FILTER),
    towns: sampleEvenly(routeTowns, townCount),
  };
};

/**
 * Returns `{ query, timespan, maxrecords, towns }`, where `towns` are those that the query names.
 * Every timespan is at least 3 days, because GDELT's indexing can stall for over 2 days.
 *
 * @param {'local' | 'national' | 'international'} scope
 * @param {import('./resolveTown').Town[]} towns For `local`: one town, or the towns of a route.
 */
export const buildSearch = (scope, towns, options = { isAsciiOnly: false }) => {
  if (scope === 'local') {
    return towns.length === 1
      ? { query: buildTownQuery(towns[0], options), timespan: '7d', maxrecords: 50, towns }
      : { ...buildRouteSearch(towns, options), timespan: '7d', maxrecords: 100 };
  }
  const domainTerms = INTERNATIONAL_DOMAINS.map((domain) => `domainis:${domain}`);
  const query =
    scope === 'national'
      ? `sourcecountry:sweden ${SWEDISH_FILTER}`
      : formatQuery(domainTerms, ENGLISH_FILTER);
  return { query, timespan: '3d', maxrecords: 75, towns: [] };
};
