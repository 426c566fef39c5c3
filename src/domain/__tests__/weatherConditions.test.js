import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import conditions from '../../lib/i18n/translations/conditions';
import {
  getCompassKey,
  getConditionKey,
  getWeatherGradientName,
  getWeatherIconName,
} from '../weatherConditions';

const SYMBOLS = [...Array.from({ length: 27 }, (_, index) => index + 1), null];

it('has one translation for each symbol', () => {
  expect(SYMBOLS.map(getConditionKey)).toEqual(Object.keys(conditions.en.symbols));
});

it.each([true, false])('names an existing icon for each symbol when isDaylight is %s', (isDay) => {
  expect(SYMBOLS.filter((symbol) => !(getWeatherIconName(symbol, isDay) in glyphMap))).toEqual([]);
});

it('treats an unlisted symbol as unknown', () => {
  expect(getConditionKey(28)).toBe('unknown');
});

it.each([
  [1, true, 'clear'],
  [6, true, 'cloud'],
  [19, true, 'rain'],
  [1, false, 'night'],
  [6, false, 'night'],
  [26, false, 'snow'],
])('gives symbol %i with isDaylight %s the %s gradient', (symbol, isDaylight, expected) => {
  expect(getWeatherGradientName(symbol, isDaylight)).toBe(expected);
});

it.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [270, 'west'],
  [350, 'north'],
  [null, null],
])('maps %s degrees to %s', (degrees, expected) => {
  expect(getCompassKey(degrees)).toBe(expected);
});
