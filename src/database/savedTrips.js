import { array, boolean, number, object, string } from 'yup';

import { createRecordFile } from './recordFile';

const segmentSchema = object({
  startM: number().required(),
  endM: number().required(),
  kind: string().oneOf(['road', 'estimated', 'ferry']).required(),
  name: string(),
});

const savedTripSchema = object({
  id: string().required(),
  fromPlaceId: string().required(),
  toPlaceId: string().required(),
  departAt: string().datetime().required(),
  polyline: string().required(),
  distanceM: number().integer().required(),
  durationS: number().integer().required(),
  segments: array(segmentSchema.required()).required(),
  risk: string().oneOf(['low', 'medium', 'high']).required(),
  riskReasons: array(string().required()).required(),
  isRiskIncomplete: boolean().required(),
  hasAdvisories: boolean(),
  assessedAt: string().datetime().required(),
  createdAt: string().datetime().required(),
});

export const createSavedTripsFile = (fileSystem) =>
  createRecordFile(fileSystem, {
    name: 'savedTrips',
    schema: array(savedTripSchema.required()).required(),
    defaultData: [],
  });
