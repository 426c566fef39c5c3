import { getPosition, getTimes } from 'suncalc';

import { toStockholmTime } from '../lib/stockholmTime';

// Sunrise is at a true altitude of -0.833°, to which `getPosition` adds 0.484° of refraction.
const SUNRISE_APPARENT_ALTITUDE_DEG = -0.349;
const OBSERVER_HEIGHT_M = 0;

export const isDaylight = ({ lat, lon }, timeMs) =>
  getPosition(new Date(timeMs), lat, lon).altitude > SUNRISE_APPARENT_ALTITUDE_DEG;

/**
 * Returns the sun's events on the Stockholm calendar day of `timeMs`. `sunrise` and `sunset` are
 * ISO timestamps, or null. Near the midnight sun a day can have only one, or sunset first.
 */
export const getSunTimes = ({ lat, lon }, timeMs) => {
  const utcOffsetMinutes = toStockholmTime(timeMs).utcOffset();
  const times = getTimes(new Date(timeMs), lat, lon, OBSERVER_HEIGHT_M, utcOffsetMinutes);
  return {
    sunrise: times.sunrise?.toISOString() ?? null,
    sunset: times.sunset?.toISOString() ?? null,
    isPolarNight: Boolean(times.alwaysDown),
    isMidnightSun: Boolean(times.alwaysUp),
  };
};
