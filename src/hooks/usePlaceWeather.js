import { findCurrentHour, getPrecipitationTotalMm } from '../domain/forecast';
import { isDaylight } from '../domain/sun';
import { MINUTE_MS } from '../lib/durations';
import { useForecast } from './sourceQueries';
import { useClockValue } from './useClock';

/** The span of the hourly strip, the comparison chart and `precipTotalMm`. */
export const FORECAST_HOUR_COUNT = 24;

const HALF_HOUR_MS = 30 * MINUTE_MS;

// The current entry changes at half past and the day at midnight, so the middle of the half hour
// gives the same results as the clock with 2 renders an hour instead of 60.
const getHalfHourMidpointMs = (nowMs) => nowMs - (nowMs % HALF_HOUR_MS) + HALF_HOUR_MS / 2;

/** Returns the forecast of `place`. `hours` is empty and `currentHour` null until it has loaded. */
export const usePlaceWeather = (place) => {
  const query = useForecast(place);
  const nowMs = useClockValue(getHalfHourMidpointMs);
  const isDay = useClockValue((clockMs) => isDaylight(place, clockMs));
  const hours = query.data?.hours ?? [];
  const currentHour = findCurrentHour(hours, nowMs);
  const precipTotalMm = getPrecipitationTotalMm(hours, nowMs, FORECAST_HOUR_COUNT);
  return { query, hours, nowMs, isDay, currentHour, precipTotalMm };
};
