import { mixed, number, object, ValidationError } from 'yup';

import { MINUTE_MS } from '../../lib/durations';
import { isInNordicRegion } from '../countries';
import { getDistanceM } from '../distance';

const MIN_TRIP_DISTANCE_M = 500;

const endpointSchema = mixed()
  .required('required')
  .test('region', 'outsideRegion', (place) => !place || isInNordicRegion(place));

const tripSchema = object({
  from: endpointSchema,
  to: endpointSchema.test(
    'distance',
    'tooClose',
    (to, { parent: { from } }) => !from || !to || getDistanceM(from, to) > MIN_TRIP_DISTANCE_M,
  ),
  departAtMs: number()
    .nullable()
    .when('$earliestMs', ([earliestMs], schema) => schema.min(earliestMs, 'inPast')),
});

/**
 * Returns an error code for each invalid field: `required`, `outsideRegion`, `tooClose` or `inPast`.
 * @param {{ from: object | null, to: object | null, departAtMs: number | null }} trip A null
 *   `departAtMs` means now.
 */
export const validateTrip = (trip, nowMs) => {
  // The time picker has no seconds, so the current minute is not in the past.
  const earliestMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  try {
    tripSchema.validateSync(trip, { abortEarly: false, context: { earliestMs } });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
};
