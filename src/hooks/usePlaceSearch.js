import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';

const SUGGESTED_NAMES = ['Stockholm', 'Göteborg', 'Malmö', 'Uppsala', 'Umeå', 'Luleå'];

const findSuggestions = async (geocode) =>
  (
    await Promise.all(SUGGESTED_NAMES.map((name) => geocode.searchPlaces(name, { limit: 1 })))
  ).flat();

/**
 * Returns `{ query, places, hasFailed }` for the latest finished search; `places` is null before the
 * first. A blank `query` gives suggestions. Typed text is kept out of the query cache on purpose.
 */
export const usePlaceSearch = (query, area) => {
  const { geocode } = useServices().sources;
  const [result, setResult] = useState({ query: '', places: null, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    const finishSearch = (places, hasFailed) =>
      isCurrent && setResult({ query, places, hasFailed });
    const search = query === '' ? findSuggestions(geocode) : geocode.searchPlaces(query, { area });
    search.then(
      (places) => finishSearch(places, false),
      () => finishSearch([], true),
    );
    return () => {
      isCurrent = false;
    };
  }, [geocode, query, area]);

  return result;
};
