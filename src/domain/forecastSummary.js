import { HOUR_MS } from '../lib/durations';
import { findCurrentHour, selectNextHours } from './forecast';
import { getPrecipitationKind, isKnownSymbol } from './weatherConditions';

// The translations of the `…Continues` keys state this number.
const SUMMARY_HOUR_COUNT = 12;

/**
 * Returns the first change between dry and wet weather within 12 h as `{ key, time }`, such as
 * `snowUntil` or `rainFrom`. `time` is that of the first entry that differs, so it agrees with the
 * hourly strip. Without a change the key is `dryContinues`, `snowContinues` and so on.
 * Returns null when the forecast has too little data to tell.
 */
export const summarizeForecast = (hours, nowMs) => {
  const currentHour = findCurrentHour(hours, nowMs);
  if (!currentHour) {
    return null;
  }
  const nextHours = selectNextHours(hours, nowMs, SUMMARY_HOUR_COUNT);
  const currentKind = getPrecipitationKind(currentHour.symbol);
  const changedHour = nextHours.find(
    ({ symbol }) =>
      !isKnownSymbol(symbol) || Boolean(getPrecipitationKind(symbol)) !== Boolean(currentKind),
  );

  if (!changedHour) {
    const { time } = nextHours.at(-1);
    const isCovered =
      Date.parse(time) - Date.parse(currentHour.time) === SUMMARY_HOUR_COUNT * HOUR_MS;
    return isCovered ? { key: `${currentKind ?? 'dry'}Continues`, time } : null;
  }
  if (!isKnownSymbol(changedHour.symbol)) {
    return null;
  }
  const key = currentKind
    ? `${currentKind}Until`
    : `${getPrecipitationKind(changedHour.symbol)}From`;
  return { key, time: changedHour.time };
};
