const KILOMETRES_PER_HOUR_PER_MS = 3.6;
const MAX_WIND_CHILL_TEMP_C = 10;
const MIN_WIND_CHILL_SPEED_KMH = 4.8;
const MIN_HEAT_INDEX_TEMP_C = 27;
const MIN_HEAT_INDEX_HUMIDITY_PCT = 40;

// The 2001 wind chill index of Osczevski and Bluestein.
const getWindChillC = (tempC, windKmh) =>
  13.12 + 0.6215 * tempC + (0.3965 * tempC - 11.37) * windKmh ** 0.16;

// Rothfusz's regression of the heat index, with the coefficients for degrees Celsius.
const getHeatIndexC = (tempC, humidityPct) =>
  -8.784695 +
  1.611394 * tempC +
  2.338549 * humidityPct -
  0.146116 * tempC * humidityPct -
  0.012308094 * tempC ** 2 -
  0.016424828 * humidityPct ** 2 +
  0.002211732 * tempC ** 2 * humidityPct +
  0.00072546 * tempC * humidityPct ** 2 -
  0.000003582 * tempC ** 2 * humidityPct ** 2;

/** Returns the wind chill or the heat index where one is defined, and otherwise `tempC`. */
export const getFeelsLikeC = ({ tempC, windMs, humidityPct }) => {
  if (tempC === null) {
    return null;
  }
  if (tempC <= MAX_WIND_CHILL_TEMP_C) {
    if (windMs === null) {
      return null;
    }
    const windKmh = windMs * KILOMETRES_PER_HOUR_PER_MS;
    return windKmh >= MIN_WIND_CHILL_SPEED_KMH ? getWindChillC(tempC, windKmh) : tempC;
  }
  return tempC >= MIN_HEAT_INDEX_TEMP_C && humidityPct >= MIN_HEAT_INDEX_HUMIDITY_PCT
    ? getHeatIndexC(tempC, humidityPct)
    : tempC;
};
