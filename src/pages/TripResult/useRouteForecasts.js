import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildQueryOptions, defineForecastQuery, toSourceQuery, useServices } from '../../hooks';

/**
 * Returns `{ queries, forecasts }`, each with one item per sample. `forecasts` keeps its identity
 * until one of them changes.
 */
export const useRouteForecasts = (samples) => {
  const { weather } = useServices().sources;
  const isFocused = useIsFocused();

  const options = useMemo(() => {
    const definitions = samples.map((sample) => defineForecastQuery(weather, sample));
    // The last two samples can round to one point, and `useQueries` needs distinct keys.
    const hashes = definitions.map(({ queryKey }) => hashKey(queryKey));
    const distinctHashes = [...new Set(hashes)];
    const resultIndexes = hashes.map((hash) => distinctHashes.indexOf(hash));
    return {
      queries: distinctHashes.map((hash) =>
        buildQueryOptions(definitions[hashes.indexOf(hash)], isFocused),
      ),
      combine: (results) => {
        const queries = resultIndexes.map((index) => toSourceQuery(results[index]));
        return { queries, forecasts: queries.map(({ data }) => data) };
      },
    };
  }, [samples, weather, isFocused]);

  return useQueries(options);
};
