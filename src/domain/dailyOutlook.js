import { HOUR_MS } from '../lib/durations';
import { toStockholmTime } from '../lib/stockholmTime';
import { findNearestEntry, getTemperatureRange, selectNextHours } from './forecast';
import { getPrecipitationKind } from './weatherConditions';

const OUTLOOK_DAY_COUNT = 10;
const MIN_WET_DAY_MM = 0.5;
// The series can end just after midnight, and one night temperature is not a day's range.
const MIN_ENTRIES_PER_DAY = 2;

const getIntervalMidpointMs = ({ time, intervalHours }) =>
  Date.parse(time) - (intervalHours * HOUR_MS) / 2;

const sumPrecipitationMm = (hours) => {
  const amounts = hours.map(({ precipMm }) => precipMm).filter((precipMm) => precipMm !== null);
  return amounts.length > 0 ? amounts.reduce((sum, precipMm) => sum + precipMm) : null;
};

const findWettestHour = (hours) =>
  hours
    .filter(({ symbol }) => getPrecipitationKind(symbol))
    .sort((first, second) => second.precipMm - first.precipMm)[0];

const summarizeDay = (hours, dayStart, isToday) => {
  const startMs = dayStart.valueOf();
  const endMs = dayStart.clone().add(1, 'day').valueOf();
  const noonMs = dayStart.clone().hour(12).valueOf();
  const isInDay = (timeMs) => timeMs >= startMs && timeMs < endMs;

  // After 23:30 the current entry is that of midnight, and today has no other.
  const dayHours = hours.filter(({ time }) =>
    isToday ? Date.parse(time) <= endMs : isInDay(Date.parse(time)),
  );
  const range = getTemperatureRange(dayHours.map(({ tempC }) => tempC));
  if (!range || (!isToday && dayHours.length < MIN_ENTRIES_PER_DAY)) {
    return null;
  }
  // An interval that spans midnight counts towards the day that holds most of it.
  const intervals = hours.filter((hour) => isInDay(getIntervalMidpointMs(hour)));
  const precipMm = sumPrecipitationMm(intervals);
  const wettestHour = precipMm >= MIN_WET_DAY_MM ? findWettestHour(intervals) : null;
  const { symbol } = wettestHour ?? findNearestEntry(dayHours, noonMs);

  return { noonTime: new Date(noonMs).toISOString(), isToday, ...range, precipMm, symbol };
};

/**
 * Returns up to 10 Stockholm calendar days from today, of which only the remainder counts. A day
 * is `{ noonTime, isToday, minTempC, maxTempC, precipMm, symbol }`. Its symbol is that of the
 * wettest interval from 0.5 mm in total, and otherwise that of noon.
 */
export const getDailyOutlook = (hours, nowMs) => {
  const remainingHours = selectNextHours(hours, nowMs, Infinity);
  const todayStart = toStockholmTime(nowMs).startOf('day');
  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, dayIndex) =>
    summarizeDay(remainingHours, todayStart.clone().add(dayIndex, 'days'), dayIndex === 0),
  ).filter(Boolean);
};
