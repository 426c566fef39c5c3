import { DEFAULT_SETTINGS, LANGUAGE_OPTIONS, THEME_OPTIONS } from '../../domain/settings';
import { TICKERS } from '../../domain/tickers';
import { toggleValue } from '../../lib/toggleValue';

/**
 * The sections and rows of the page. `type` selects a row's component. A row's `name` is its key
 * under `settings.rows` in the translations and, for a row with `options`, its field of Settings.
 * An option has a `labelKey`, or a `label` that is equal in every language.
 */
export const SETTINGS_SECTIONS = [
  {
    name: 'general',
    rows: [
      { name: 'homePlace', type: 'homePlace', icon: 'home-outline', screenName: 'HomePlaceSearch' },
      {
        name: 'language',
        type: 'singleChoice',
        icon: 'translate',
        options: LANGUAGE_OPTIONS.map((value) => ({
          value,
          labelKey: `settings.languages.${value}`,
        })),
      },
      { name: 'units', type: 'fixed', icon: 'ruler', valueKey: 'settings.metric' },
    ],
  },
  {
    name: 'appearance',
    rows: [
      {
        name: 'theme',
        type: 'segmented',
        options: THEME_OPTIONS.map((value) => ({ value, labelKey: `settings.themes.${value}` })),
      },
      {
        name: 'forceReducedMotion',
        type: 'singleChoice',
        icon: 'motion-pause-outline',
        options: [
          { value: false, labelKey: 'settings.followSystem' },
          { value: true, labelKey: 'settings.alwaysOn' },
        ],
      },
    ],
  },
  {
    name: 'content',
    rows: [
      {
        name: 'mapLayers',
        type: 'multipleChoice',
        icon: 'layers-outline',
        options: Object.keys(DEFAULT_SETTINGS.mapLayers).map((value) => ({
          value,
          labelKey: `common.${value}`,
        })),
        isChecked: (layers, layer) => layers[layer],
        toggleOption: (layers, layer) => ({ ...layers, [layer]: !layers[layer] }),
      },
      {
        name: 'tickers',
        type: 'multipleChoice',
        icon: 'chart-line',
        options: TICKERS.map(({ symbol, label }) => ({ value: symbol, label })),
        isChecked: (symbols, symbol) => symbols.includes(symbol),
        toggleOption: toggleValue,
      },
    ],
  },
  {
    name: 'data',
    rows: [
      {
        name: 'sources',
        type: 'link',
        icon: 'information-outline',
        screenName: 'SourcesAndPrivacy',
      },
      { name: 'clearCache', type: 'clearCache', icon: 'broom' },
      { name: 'deleteAll', type: 'deleteAll', icon: 'trash-can-outline' },
    ],
  },
];
