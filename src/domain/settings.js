import { TICKERS } from './tickers';

export const THEME_OPTIONS = ['system', 'light', 'dark'];
export const LANGUAGE_OPTIONS = ['system', 'en', 'sv'];
export const MAP_WINDOW_OPTIONS_H = [1, 6, 24, 72];

export const DEFAULT_SETTINGS = {
  isOnboarded: false,
  homePlaceId: null,
  theme: 'system',
  language: 'system',
  forceReducedMotion: false,
  mapLayers: { police: true, news: true, traffic: true },
  mapWindowH: 24,
  tickers: TICKERS.map((ticker) => ticker.symbol),
};
