/** What a key of the search index is the normalized form of. A lower value ranks higher. */
export const MATCH_KIND = { name: 0, alias: 1, laterWord: 2 };
