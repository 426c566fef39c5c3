// Invented weather as a continuous function of position and time, so that nearby samples agree.
import { getDistanceM } from '../../../src/domain/distance';
import { DAY_MS, HOUR_MS } from '../../../src/lib/durations';

const FULL_TURN = 2 * Math.PI;
const YEAR_MS = 365.2425 * DAY_MS;
const COLDEST_DAY_OFFSET_MS = 22 * DAY_MS;
const WARMEST_HOUR_UTC = 13;
const SOUTH_COAST_LAT = 55.5;
const JAMTLAND_MOUNTAINS = { lat: 63.3, lon: 13.3, radiusM: 150_000 };
const STOCKHOLM_REGION = { lat: 59.55, lon: 17.9, radiusM: 110_000 };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns 1 at the centre of `region`, falling smoothly towards 0 beyond its radius. */
const getRegionWeight = (point, region) =>
  Math.exp(-((getDistanceM(point, region) / region.radiusM) ** 2));

/** Returns 1 in late January and 0 in late July. */
export const getWinterFraction = (timeMs) =>
  (1 + Math.cos((FULL_TURN * (timeMs - COLDEST_DAY_OFFSET_MS)) / YEAR_MS)) / 2;

/** Returns a function from a time to the weather at `point`, as forecast at `nowMs`. */
export const createWeatherField = (point, nowMs) => {
  const mountainWeight = getRegionWeight(point, JAMTLAND_MOUNTAINS);
  const stockholmWeight = getRegionWeight(point, STOCKHOLM_REGION);
  const degreesNorth = point.lat - SOUTH_COAST_LAT;

  return (timeMs) => {
    const hour = timeMs / HOUR_MS;
    // A wave from -1 to 1 that travels north-east.
    const getWave = (periodHours, radiansPerDegree) =>
      Math.sin((FULL_TURN * hour) / periodHours - radiansPerDegree * (point.lat + point.lon / 2));
    const winterFraction = getWinterFraction(timeMs);

    // Returns 1 for `holdHours` from `nowMs`, then falls to 0 over the same duration.
    const getFadeOut = (holdHours) => clamp(2 - (timeMs - nowMs) / (holdHours * HOUR_MS), 0, 1);

    // The mountains start wet and Stockholm starts dry, which gives one demo trip of each kind.
    const stormWeight = mountainWeight * getFadeOut(24);
    const dryWeight = stockholmWeight * getFadeOut(10);
    const frontStrength = 0.6 * getWave(59, 0.55) + 0.4 * getWave(17, 0.8);
    const unsettledness =
      frontStrength * (1 - 0.7 * stormWeight - 0.7 * dryWeight) +
      1.1 * stormWeight -
      0.2 * dryWeight;

    const julyTempC = 19 - 0.45 * degreesNorth;
    const januaryTempC = 2.5 - 0.6 * degreesNorth - 0.06 * degreesNorth ** 2;
    const dailyAmplitudeC = 4.5 - 2.7 * winterFraction;
    const tempC =
      julyTempC +
      (januaryTempC - julyTempC) * winterFraction +
      dailyAmplitudeC * Math.cos((FULL_TURN * (hour - WARMEST_HOUR_UTC)) / 24) +
      2.6 * getWave(139, 0.25) +
      0.9 * frontStrength -
      3 * mountainWeight;

    return {
      tempC,
      windMs: 4.2 + 1.6 * frontStrength + 1.5 * getWave(43, 0.4) + 7 * stormWeight,
      windDirDeg: (230 + 110 * getWave(101, 0.2) + 35 * getWave(23, 0.3)) % 360,
      humidityPct: clamp(66 + 14 * winterFraction + 16 * unsettledness, 30, 99),
      cloudFraction: clamp(0.62 + unsettledness, 0, 1),
      precipMmH: Math.max(0, unsettledness - 0.45) * (3.5 - 1.5 * winterFraction),
    };
  };
};
