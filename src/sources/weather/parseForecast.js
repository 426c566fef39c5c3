import { HOUR_MS } from '../../lib/durations';
import { parseRecords } from '../parseRecords';
import SourceError from '../SourceError';
import { parseTimeMs } from './parseTime';

export const FORECAST_PARAMETERS = [
  'air_temperature',
  'wind_speed',
  'wind_speed_of_gust',
  'wind_from_direction',
  'relative_humidity',
  'precipitation_amount_median',
  'predominant_precipitation_type_at_surface',
  'symbol_code',
];

const MISSING_VALUE = 9999;
const PRECIPITATION_TYPE_BY_CODE = {
  0: 'none',
  1: 'rain',
  2: 'rain',
  3: 'freezingRain',
  4: 'sleet',
  5: 'snow',
  6: 'snow',
  7: 'sleet',
  8: 'icePellets',
  9: 'hail',
  10: 'hail',
  11: 'rain',
  12: 'freezingRain',
};

const readValue = (value) => (Number.isFinite(value) && value !== MISSING_VALUE ? value : null);

const readPrecipitationType = (data, precipMm) => {
  // SMHI also names a type for dry intervals: the one that would fall.
  if (precipMm === 0) {
    return 'none';
  }
  const code = readValue(data.predominant_precipitation_type_at_surface);
  return PRECIPITATION_TYPE_BY_CODE[code] ?? null;
};

const parseEntry = (entry) => {
  const timeMs = parseTimeMs(entry?.time);
  const data = entry?.data;
  if (Number.isNaN(timeMs) || !FORECAST_PARAMETERS.some((name) => Number.isFinite(data?.[name]))) {
    return null;
  }
  const intervalMs = timeMs - parseTimeMs(entry.intervalParametersStartTime);
  const intervalHours = intervalMs > 0 ? intervalMs / HOUR_MS : 1;
  const precipMm = readValue(data.precipitation_amount_median);

  return {
    time: new Date(timeMs).toISOString(),
    tempC: readValue(data.air_temperature),
    windMs: readValue(data.wind_speed),
    gustMs: readValue(data.wind_speed_of_gust),
    windDirDeg: readValue(data.wind_from_direction),
    humidityPct: readValue(data.relative_humidity),
    precipMmH: precipMm === null ? null : precipMm / intervalHours,
    precipMm,
    intervalHours,
    precipType: readPrecipitationType(data, precipMm),
    symbol: readValue(data.symbol_code),
  };
};

/** Maps a snow1g point response to `{ hours }`: at least one HourPoint, in ascending time. */
export const parseForecast = (body) => {
  const hours = parseRecords(body?.timeSeries, parseEntry, 'SMHI');
  if (hours.length === 0) {
    throw new SourceError('invalid_response', 'SMHI response has an empty timeSeries array');
  }
  return { hours: hours.sort((first, second) => (first.time < second.time ? -1 : 1)) };
};
