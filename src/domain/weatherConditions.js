const defineCondition = (key, dayIcon, nightIcon, gradientName, precipitationKind = null) => ({
  key,
  dayIconName: `weather-${dayIcon}`,
  nightIconName: `weather-${nightIcon}`,
  gradientName,
  precipitationKind,
});

const CONDITION_BY_SYMBOL = {
  1: defineCondition('clear', 'sunny', 'night', 'clear'),
  2: defineCondition('mostlyClear', 'sunny', 'night', 'clear'),
  3: defineCondition('variableClouds', 'partly-cloudy', 'night-partly-cloudy', 'clear'),
  4: defineCondition('partlyCloudy', 'partly-cloudy', 'night-partly-cloudy', 'clear'),
  5: defineCondition('cloudy', 'cloudy', 'cloudy', 'cloud'),
  6: defineCondition('overcast', 'cloudy', 'cloudy', 'cloud'),
  7: defineCondition('fog', 'fog', 'fog', 'cloud'),
  8: defineCondition('lightRainShowers', 'partly-rainy', 'rainy', 'rain', 'rain'),
  9: defineCondition('rainShowers', 'partly-rainy', 'rainy', 'rain', 'rain'),
  10: defineCondition('heavyRainShowers', 'pouring', 'pouring', 'rain', 'rain'),
  11: defineCondition('thunderstorm', 'lightning-rainy', 'lightning-rainy', 'rain', 'thunder'),
  12: defineCondition('lightSleetShowers', 'partly-snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  13: defineCondition('sleetShowers', 'partly-snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  14: defineCondition('heavySleetShowers', 'snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  15: defineCondition('lightSnowShowers', 'partly-snowy', 'snowy', 'snow', 'snow'),
  16: defineCondition('snowShowers', 'partly-snowy', 'snowy', 'snow', 'snow'),
  17: defineCondition('heavySnowShowers', 'snowy-heavy', 'snowy-heavy', 'snow', 'snow'),
  18: defineCondition('lightRain', 'rainy', 'rainy', 'rain', 'rain'),
  19: defineCondition('rain', 'pouring', 'pouring', 'rain', 'rain'),
  20: defineCondition('heavyRain', 'pouring', 'pouring', 'rain', 'rain'),
  21: defineCondition('thunder', 'lightning', 'lightning', 'rain', 'thunder'),
  22: defineCondition('lightSleet', 'snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  23: defineCondition('sleet', 'snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  24: defineCondition('heavySleet', 'snowy-rainy', 'snowy-rainy', 'rain', 'sleet'),
  25: defineCondition('lightSnow', 'snowy', 'snowy', 'snow', 'snow'),
  26: defineCondition('snow', 'snowy-heavy', 'snowy-heavy', 'snow', 'snow'),
  27: defineCondition('heavySnow', 'snowy-heavy', 'snowy-heavy', 'snow', 'snow'),
};

const UNKNOWN_CONDITION = {
  key: 'unknown',
  dayIconName: 'thermometer',
  nightIconName: 'thermometer',
  gradientName: 'cloud',
  precipitationKind: null,
};

const COMPASS_KEYS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];
const COMPASS_SECTOR_DEG = 360 / COMPASS_KEYS.length;

const getCondition = (symbol) => CONDITION_BY_SYMBOL[symbol] ?? UNKNOWN_CONDITION;

export const isKnownSymbol = (symbol) => symbol in CONDITION_BY_SYMBOL;

/** Returns the translation key of an SMHI symbol code; 'unknown' for null or an unlisted code. */
export const getConditionKey = (symbol) => getCondition(symbol).key;

/** Returns 'rain', 'sleet', 'snow' or 'thunder', or null for a symbol without precipitation. */
export const getPrecipitationKind = (symbol) => getCondition(symbol).precipitationKind;

/** Returns a Material Design Icons name. */
export const getWeatherIconName = (symbol, isDaylight) =>
  isDaylight ? getCondition(symbol).dayIconName : getCondition(symbol).nightIconName;

/** Returns 'clear', 'cloud', 'rain', 'snow' or, for dry weather after sunset, 'night'. */
export const getWeatherGradientName = (symbol, isDaylight) => {
  const { gradientName, precipitationKind } = getCondition(symbol);
  return isDaylight || precipitationKind ? gradientName : 'night';
};

/** Returns the translation key of the nearest of the 8 compass points, or null for null. */
export const getCompassKey = (degrees) =>
  degrees === null
    ? null
    : COMPASS_KEYS.at(Math.round(degrees / COMPASS_SECTOR_DEG) % COMPASS_KEYS.length);
