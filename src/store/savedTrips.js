import { randomUUID } from 'expo-crypto';

import { isSamePlace, MAX_SAVED_TRIPS } from '../domain/places';
import { deleteUnreferencedPlaces, findOrAddPlace, findPlace } from './places';
import RuleError from './RuleError';

/** Returns the saved trips, newest first, each with its `from` and `to` Place. */
export const joinSavedTrips = (savedTrips, places) =>
  savedTrips.flatMap((savedTrip) => {
    const from = findPlace(places, savedTrip.fromPlaceId);
    const to = findPlace(places, savedTrip.toPlaceId);
    return from && to ? { ...savedTrip, from, to } : [];
  });

/** Replaces fields of a saved trip, such as its risk after a new assessment. */
export const updateSavedTrip = (records, id, changes) =>
  records.save(
    'savedTrips',
    records.get('savedTrips').map((trip) => (trip.id === id ? { ...trip, ...changes } : trip)),
  );

/**
 * Stores a trip and resolves to its id. `fields` are those of a SavedTrip, without ids and
 * `createdAt`. A trip with the same places and departure is updated instead of added.
 */
export const saveTrip = async (records, { from, to, ...fields }) => {
  const joinedTrips = joinSavedTrips(records.get('savedTrips'), records.get('places'));
  const duplicate = joinedTrips.find(
    (trip) =>
      isSamePlace(trip.from, from) && isSamePlace(trip.to, to) && trip.departAt === fields.departAt,
  );
  if (duplicate) {
    await updateSavedTrip(records, duplicate.id, fields);
    return duplicate.id;
  }
  if (joinedTrips.length >= MAX_SAVED_TRIPS) {
    throw new RuleError('savedTripLimit', `${MAX_SAVED_TRIPS} trips are stored`);
  }
  const fromPlace = await findOrAddPlace(records, from, from.kind ?? 'search');
  const toPlace = await findOrAddPlace(records, to, to.kind ?? 'search');
  const savedTrip = {
    ...fields,
    id: randomUUID(),
    fromPlaceId: fromPlace.id,
    toPlaceId: toPlace.id,
    createdAt: new Date().toISOString(),
  };
  await records.save('savedTrips', [savedTrip, ...records.get('savedTrips')]);
  return savedTrip.id;
};

export const deleteSavedTrip = async (records, id) => {
  const savedTrips = records.get('savedTrips');
  const deletedTrip = savedTrips.find((trip) => trip.id === id);
  if (deletedTrip) {
    await records.save(
      'savedTrips',
      savedTrips.filter((trip) => trip !== deletedTrip),
    );
    await deleteUnreferencedPlaces(records, [deletedTrip.fromPlaceId, deletedTrip.toPlaceId]);
  }
};
