import { HOUR_MS } from '../../../src/lib/durations';
import { createWeatherField } from './weatherField';

// SMHI's steps grow with the lead time, and each entry lies on a multiple of its step in UTC.
const TIME_STEPS = [
  { maxLeadHours: 57, stepHours: 1 },
  { maxLeadHours: 62, stepHours: 3 },
  { maxLeadHours: 144, stepHours: 6 },
  { maxLeadHours: 240, stepHours: 12 },
];
const SNOW = { typeCode: 5, lightSymbol: 25 };
const SLEET = { typeCode: 7, lightSymbol: 22 };
const RAIN = { typeCode: 1, lightSymbol: 18 };

const roundToTenth = (value) => Math.round(value * 10) / 10;

const formatHour = (epochHour) => new Date(epochHour * HOUR_MS).toISOString().replace('.000', '');

const listEpochHours = (startHour) =>
  Array.from({ length: TIME_STEPS.at(-1).maxLeadHours }, (_, index) => startHour + index).filter(
    (epochHour, leadHours) =>
      epochHour % TIME_STEPS.find(({ maxLeadHours }) => leadHours < maxLeadHours).stepHours === 0,
  );

const getPrecipitationForm = (tempC) => {
  if (tempC <= 0.3) {
    return SNOW;
  }
  return tempC <= 1.5 ? SLEET : RAIN;
};

const createEntryData = (weather, intervalHours) => {
  const precipMm = roundToTenth(weather.precipMmH * intervalHours);
  const { typeCode, lightSymbol } = getPrecipitationForm(weather.tempC);
  const intensityIndex = [1, 2.5].filter((minMmH) => weather.precipMmH >= minMmH).length;
  const cloudSymbol = 1 + Math.round(weather.cloudFraction * 5);

  return {
    air_temperature: roundToTenth(weather.tempC),
    wind_speed: roundToTenth(weather.windMs),
    wind_speed_of_gust: roundToTenth(weather.windMs * 1.8),
    wind_from_direction: Math.round(weather.windDirDeg),
    relative_humidity: Math.round(weather.humidityPct),
    precipitation_amount_median: precipMm,
    predominant_precipitation_type_at_surface: typeCode,
    symbol_code: precipMm > 0 ? lightSymbol + intensityIndex : cloudSymbol,
  };
};

/** Returns a snow1g point response that holds the parameters in `parameterNames`. */
export const createFakeForecast = (point, parameterNames, nowMs) => {
  const getWeather = createWeatherField(point, nowMs);
  const startHour = Math.round(nowMs / HOUR_MS);

  const timeSeries = listEpochHours(startHour).map((epochHour, index, epochHours) => {
    const previousHour = epochHours[index - 1] ?? epochHour - 1;
    const data = createEntryData(getWeather(epochHour * HOUR_MS), epochHour - previousHour);
    return {
      time: formatHour(epochHour),
      intervalParametersStartTime: formatHour(previousHour),
      data: Object.fromEntries(parameterNames.map((name) => [name, data[name]])),
    };
  });

  return {
    createdTime: formatHour(startHour - 1),
    referenceTime: formatHour(startHour - 1),
    geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    timeSeries,
  };
};
