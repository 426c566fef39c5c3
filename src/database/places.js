import { array, number, object, string } from 'yup';

import { placeNameSchema } from '../domain/places';
import { createRecordFile } from './recordFile';

const placeSchema = object({
  id: string().required(),
  name: placeNameSchema.required(),
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  countryCode: string().required(),
  municipality: string().nullable(),
  county: string().nullable(),
  kind: string().oneOf(['gps', 'search', 'home']).required(),
  createdAt: string().datetime().required(),
});

export const createPlacesFile = (fileSystem) =>
  createRecordFile(fileSystem, {
    name: 'places',
    schema: array(placeSchema.required()).required(),
    defaultData: [],
  });
