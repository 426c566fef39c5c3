import { array, number, object, string } from 'yup';

import { placeNameSchema } from '../domain/places';
import { createRecordFile } from './recordFile';

const weatherPlaceSchema = object({
  id: string().required(),
  placeId: string().required(),
  customName: placeNameSchema.nullable().defined(),
  order: number().integer().required(),
});

export const createWeatherPlacesFile = (fileSystem) =>
  createRecordFile(fileSystem, {
    name: 'weatherPlaces',
    schema: array(weatherPlaceSchema.required()).required(),
    defaultData: [],
  });
