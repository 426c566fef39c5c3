import { HOUR_MS } from '../lib/durations';

/**
 * @typedef {object} HourPoint One forecast entry. A value that SMHI does not give is null.
 * @property {string} time
 * @property {number | null} tempC
 * @property {number | null} windMs
 * @property {number | null} gustMs
 * @property {number | null} windDirDeg The direction that the wind comes from.
 * @property {number | null} humidityPct
 * @property {number | null} precipMmH
 * @property {number | null} precipMm The amount during the `intervalHours` before `time`.
 * @property {number} intervalHours
 * @property {'none' | 'rain' | 'freezingRain' | 'sleet' | 'snow' | 'icePellets' | 'hail' | null} precipType
 * @property {number | null} symbol SMHI's symbol code, from 1 to 27.
 */

const MAX_CURRENT_OFFSET_MS = 3 * HOUR_MS;

const getOffsetMs = (hour, timeMs) => Math.abs(Date.parse(hour.time) - timeMs);

/** Returns the entry of `hours` (ascending) nearest to `timeMs`; undefined when it is empty. */
export const findNearestEntry = (hours, timeMs) => {
  const nextIndex = hours.findIndex(({ time }) => Date.parse(time) >= timeMs);
  if (nextIndex === -1) {
    return hours.at(-1);
  }
  const next = hours[nextIndex];
  const previous = hours[nextIndex - 1] ?? next;
  return getOffsetMs(previous, timeMs) < getOffsetMs(next, timeMs) ? previous : next;
};

/**
 * Returns the entry nearest to `timeMs`, or null outside the forecast's range. The range starts
 * 3 h before the first entry, because SMHI's series can start after the clock.
 */
export const findNearestHour = (hours, timeMs) => {
  const isInRange =
    hours.length > 0 &&
    timeMs >= Date.parse(hours[0].time) - MAX_CURRENT_OFFSET_MS &&
    timeMs <= Date.parse(hours.at(-1).time) + HOUR_MS / 2;
  return isInRange ? findNearestEntry(hours, timeMs) : null;
};

/** Returns the entry nearest to `nowMs`, or null when none is within 3 h. */
export const findCurrentHour = (hours, nowMs) => {
  const hour = findNearestEntry(hours, nowMs);
  return hour && getOffsetMs(hour, nowMs) <= MAX_CURRENT_OFFSET_MS ? hour : null;
};

/** Returns the current entry, if any, and the entries of the `hourCount` hours that follow. */
export const selectNextHours = (hours, nowMs, hourCount) => {
  const currentHour = findCurrentHour(hours, nowMs);
  const startMs = currentHour ? Date.parse(currentHour.time) : nowMs;
  return hours.filter(({ time }) => {
    const offsetMs = Date.parse(time) - startMs;
    return offsetMs >= 0 && offsetMs <= hourCount * HOUR_MS;
  });
};

/** Returns the total of the `hourCount` hours from the current entry; null if a part is missing. */
export const getPrecipitationTotalMm = (hours, nowMs, hourCount) => {
  const intervals = selectNextHours(hours, nowMs, hourCount - 1).filter(
    ({ precipMm }) => precipMm !== null,
  );
  const sumField = (name) => intervals.reduce((sum, hour) => sum + hour[name], 0);
  return sumField('intervalHours') === hourCount ? sumField('precipMm') : null;
};

/** Returns `{ minTempC, maxTempC }` of `temperatures` without its nulls, or null if none remain. */
export const getTemperatureRange = (temperatures) => {
  const values = temperatures.filter((tempC) => tempC !== null);
  return values.length > 0
    ? { minTempC: Math.min(...values), maxTempC: Math.max(...values) }
    : null;
};
