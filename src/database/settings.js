import { array, boolean, number, object, string } from 'yup';

import {
  DEFAULT_SETTINGS,
  LANGUAGE_OPTIONS,
  MAP_WINDOW_OPTIONS_H,
  THEME_OPTIONS,
} from '../domain/settings';
import { createRecordFile } from './recordFile';

const settingsSchema = object({
  isOnboarded: boolean().required(),
  homePlaceId: string().nullable().defined(),
  theme: string().oneOf(THEME_OPTIONS).required(),
  language: string().oneOf(LANGUAGE_OPTIONS).required(),
  forceReducedMotion: boolean().required(),
  mapLayers: object({
    police: boolean().required(),
    news: boolean().required(),
    traffic: boolean().required(),
  }).required(),
  mapWindowH: number().oneOf(MAP_WINDOW_OPTIONS_H).required(),
  tickers: array(string().required()).required(),
}).required();

export const createSettingsFile = (fileSystem) =>
  createRecordFile(fileSystem, {
    name: 'settings',
    schema: settingsSchema,
    defaultData: DEFAULT_SETTINGS,
  });
