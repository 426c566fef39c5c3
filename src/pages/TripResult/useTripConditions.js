import { useMemo } from 'react';

import { matchIncidents, matchPoliceEvents, matchWarnings } from '../../domain/trip/routeMatching';
import { combineForecastStatuses, getSourceStatus } from '../../domain/trip/sourceStatus';
import {
  REFRESH_INTERVALS_MS,
  useNow,
  usePoliceEvents,
  useTrafficIncidents,
  useWeatherWarnings,
} from '../../hooks';
import { useRouteForecasts } from './useRouteForecasts';

/** Loads the sources of the risk. Returns their `queries`, the TripConditions and `isLoading`. */
export const useTripConditions = (plan) => {
  const nowMs = useNow();
  const trafficQuery = useTrafficIncidents(plan.circles);
  const policeQuery = usePoliceEvents();
  const warningsQuery = useWeatherWarnings();
  const { queries: forecastQueries, forecasts } = useRouteForecasts(plan.weatherSamples);

  const incidents = useMemo(
    () => matchIncidents(trafficQuery.data?.incidents ?? [], plan),
    [trafficQuery.data, plan],
  );
  const policeEvents = useMemo(
    () => matchPoliceEvents(policeQuery.data ?? [], plan),
    [policeQuery.data, plan],
  );
  const warnings = useMemo(
    () => matchWarnings(warningsQuery.data ?? [], plan),
    [warningsQuery.data, plan],
  );

  const getWeatherStatus = (query) => getSourceStatus(query, REFRESH_INTERVALS_MS.weather, nowMs);
  const traffic = getSourceStatus(trafficQuery, REFRESH_INTERVALS_MS.traffic, nowMs);
  const police = getSourceStatus(policeQuery, REFRESH_INTERVALS_MS.police, nowMs);
  const weather = combineForecastStatuses(forecastQueries.map(getWeatherStatus));
  const warningsStatus = getWeatherStatus(warningsQuery);

  const conditions = useMemo(
    () => ({
      incidents,
      policeEvents,
      warnings,
      forecasts,
      sourceStatuses: { traffic, police, weather, warnings: warningsStatus },
    }),
    [incidents, policeEvents, warnings, forecasts, traffic, police, weather, warningsStatus],
  );

  return {
    conditions,
    isLoading: Object.values(conditions.sourceStatuses).includes('loading'),
    queries: { trafficQuery, policeQuery, warningsQuery, forecastQueries },
  };
};
