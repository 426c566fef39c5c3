import { roundPoint } from '../domain/distance';
import { TICKERS } from '../domain/tickers';
import { MINUTE_MS } from '../lib/durations';
import SourceError from '../sources/SourceError';
import { useServices } from './useAppContext';
import { useSourceQuery } from './useSourceQuery';

// Each hook returns a SourceQuery and accepts `{ isEnabled }` as its last argument.

export const REFRESH_INTERVALS_MS = {
  police: 5 * MINUTE_MS,
  traffic: 5 * MINUTE_MS,
  news: 10 * MINUTE_MS,
  weather: 30 * MINUTE_MS,
  markets: 5 * MINUTE_MS,
};

export const usePoliceEvents = (options) => {
  const { police } = useServices().sources;
  return useSourceQuery({
    queryKey: ['police'],
    fetchData: ({ signal }) => police.fetchEvents({ signal }),
    refreshIntervalMs: REFRESH_INTERVALS_MS.police,
    ...options,
  });
};

/** `data` is `{ incidents, isComplete }`. Without `circles` the query is nationwide. */
export const useTrafficIncidents = (circles, options) => {
  const { traffic } = useServices().sources;
  return useSourceQuery({
    queryKey: ['traffic', circles ?? 'nationwide'],
    fetchData: ({ signal }) => traffic.fetchIncidents({ circles, signal }),
    refreshIntervalMs: REFRESH_INTERVALS_MS.traffic,
    ...options,
  });
};

/** `places` applies to the `local` scope: one place, or the towns along a route. */
export const useArticles = (scope, places, options) => {
  const { news } = useServices().sources;
  const fetchData = async ({ signal, cachedData, isVisible }) => {
    const articles = await news.fetchArticles({ scope, places, signal, isVisible });
    // GDELT sends the same empty object for "no match" and for "overloaded".
    if (articles.length === 0 && cachedData?.length > 0) {
      throw new SourceError('invalid_response', `GDELT returned no ${scope} articles`);
    }
    return articles;
  };
  const placeKeys = (places ?? []).map(
    (place) => `${place.name}, ${place.municipality ?? place.countryCode}`,
  );
  return useSourceQuery({
    queryKey: ['news', scope, placeKeys],
    fetchData,
    refreshIntervalMs: REFRESH_INTERVALS_MS.news,
    ...options,
  });
};

/** Returns the SourceQueryDefinition of one forecast. Points within about 1 km share it. */
export const defineForecastQuery = (weather, point) => ({
  queryKey: ['forecast', roundPoint(point)],
  fetchData: ({ signal }) => weather.fetchForecast(roundPoint(point), { signal }),
  refreshIntervalMs: REFRESH_INTERVALS_MS.weather,
});

/** `data` is `{ hours }`. */
export const useForecast = (point, options) =>
  useSourceQuery({ ...defineForecastQuery(useServices().sources.weather, point), ...options });

export const useWeatherWarnings = (options) => {
  const { weather } = useServices().sources;
  return useSourceQuery({
    queryKey: ['warnings'],
    fetchData: ({ signal }) => weather.fetchWarnings({ signal }),
    refreshIntervalMs: REFRESH_INTERVALS_MS.weather,
    ...options,
  });
};

/** Loads every ticker, so that a changed selection needs no request and is not disclosed. */
export const useQuotes = (options) => {
  const { markets } = useServices().sources;
  const symbols = TICKERS.map((ticker) => ticker.symbol);
  return useSourceQuery({
    queryKey: ['markets', symbols],
    fetchData: ({ signal }) => markets.fetchQuotes(symbols, { signal }),
    refreshIntervalMs: REFRESH_INTERVALS_MS.markets,
    ...options,
  });
};
