import 'moment/locale/sv';

import { getCompassKey } from '../domain/weatherConditions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { toStockholmTime } from './stockholmTime';

const MISSING_VALUE = '–';
const MAX_OFFSET_WITHOUT_YEAR_MS = 180 * DAY_MS;
const NUMBER_LOCALES = { en: 'en-GB', sv: 'sv-SE' };
const DAY_KEY_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns the number of Stockholm calendar days from `nowMs` to `time`. */
export const getDayOffset = (time, nowMs) =>
  Math.round(
    (toStockholmTime(time).startOf('day') - toStockholmTime(nowMs).startOf('day')) / DAY_MS,
  );

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that have a value with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that have a value into a label for a screen reader. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(', ');

const createNumberFormatters = (language, translate) => {
  const numberFormats = new Map();

  /** Rounds to `fractionDigits`; `isPadded` keeps trailing zeros. Never returns "−0". */
  const formatNumber = (value, { fractionDigits = 0, isPadded = false } = {}) => {
    const formatKey = `${fractionDigits} ${isPadded}`;
    if (!numberFormats.has(formatKey)) {
      const options = {
        minimumFractionDigits: isPadded ? fractionDigits : 0,
        maximumFractionDigits: fractionDigits,
      };
      numberFormats.set(formatKey, new Intl.NumberFormat(NUMBER_LOCALES[language], options));
    }
    const scale = 10 ** fractionDigits;
    const roundedValue = Math.round(value * scale) / scale;
    const digits = numberFormats.get(formatKey).format(Math.abs(roundedValue));
    return roundedValue < 0 ? `−${digits}` : digits;
  };

  const allowMissing = (format) => (value, options) =>
    Number.isFinite(value) ? format(value, options) : MISSING_VALUE;

  const formatWindSpeed = allowMissing((windMs) => `${formatNumber(windMs)} m/s`);

  return {
    formatNumber,
    formatWindSpeed,
    formatTemperature: allowMissing((tempC) => `${formatNumber(tempC)}°`),
    formatPercent: allowMissing((value, options) =>
      translate('format.percent', { value: formatNumber(value, options) }),
    ),
    formatPrecipitation: allowMissing(
      (precipMmH) => `${formatNumber(precipMmH, { fractionDigits: 1 })} mm/h`,
    ),
    formatWind: ({ windMs, windDirDeg }) =>
      windMs === null || windDirDeg === null
        ? formatWindSpeed(windMs)
        : `${formatWindSpeed(windMs)} ${translate(`conditions.compass.${getCompassKey(windDirDeg)}`)}`,
    formatDistance: (distanceM) =>
      `${formatNumber(distanceM / 1000, { fractionDigits: distanceM < 10_000 ? 1 : 0 })} km`,
  };
};

const createTimeFormatters = (language, translate) => {
  // Importing a moment locale makes it the global default, so each call names its language.
  const formatTime = (time, pattern) => toStockholmTime(time).locale(language).format(pattern);
  const formatClockTime = (time) => formatTime(time, 'HH:mm');

  const formatDate = (time, nowMs) => {
    const needsYear = Math.abs(new Date(time) - nowMs) > MAX_OFFSET_WITHOUT_YEAR_MS;
    return formatTime(time, needsYear ? 'D MMM YYYY' : 'D MMM');
  };

  const formatDay = (time, nowMs) => {
    const dayKey = DAY_KEY_BY_OFFSET[getDayOffset(time, nowMs)];
    return dayKey ? translate(`format.${dayKey}`) : formatDate(time, nowMs);
  };

  const formatDateTime = (time, nowMs) => `${formatDay(time, nowMs)} ${formatClockTime(time)}`;

  const formatRelativeTime = (time, nowMs) => {
    const ageMs = nowMs - new Date(time).getTime();
    // The clock ticks once a minute, so a time up to a tick ahead of it is the present.
    if (ageMs >= DAY_MS || ageMs < -2 * MINUTE_MS) {
      return `${formatDate(time, nowMs)} ${formatClockTime(time)}`;
    }
    if (ageMs >= HOUR_MS) {
      return translate('format.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
    }
    return ageMs >= MINUTE_MS
      ? translate('format.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) })
      : translate('format.justNow');
  };

  const formatDuration = (durationS) => {
    const totalMinutes = Math.max(1, Math.round(durationS / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      hours && translate('format.hours', { hours }),
      minutes && translate('format.minutes', { minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  };

  return {
    formatClockTime,
    formatDate,
    formatDay,
    formatDateTime,
    formatRelativeTime,
    formatDuration,
    formatWeekday: (time) => capitalize(formatTime(time, 'ddd')),
  };
};

/** Returns the formatters of `language`. A `time` is an ISO timestamp or epoch milliseconds. */
export const createFormatters = (language, translate) => ({
  ...createNumberFormatters(language, translate),
  ...createTimeFormatters(language, translate),
});
