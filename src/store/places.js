import { randomUUID } from 'expo-crypto';

import { isSamePlace, pickPlaceFields } from '../domain/places';

// Places are saved before the record that refers to them and deleted after it, so that a crash
// between the two writes never leaves a reference without its Place.

/** Resolves to the stored Place that equals `place`, which is added when there is none. */
export const findOrAddPlace = async (records, place, kind) => {
  const places = records.get('places');
  const existingPlace = places.find((other) => other.kind === kind && isSamePlace(other, place));
  if (existingPlace) {
    return existingPlace;
  }
  const createdAt = new Date().toISOString();
  const newPlace = { id: randomUUID(), ...pickPlaceFields(place), kind, createdAt };
  await records.save('places', [...places, newPlace]);
  return newPlace;
};

/** Deletes those of `placeIds` that no setting, weather place or saved trip refers to. */
export const deleteUnreferencedPlaces = async (records, placeIds) => {
  const referencedIds = new Set([
    records.get('settings').homePlaceId,
    ...records.get('weatherPlaces').map(({ placeId }) => placeId),
    ...records.get('savedTrips').flatMap(({ fromPlaceId, toPlaceId }) => [fromPlaceId, toPlaceId]),
  ]);
  const places = records.get('places');
  const remainingPlaces = places.filter(
    ({ id }) => referencedIds.has(id) || !placeIds.includes(id),
  );
  if (remainingPlaces.length < places.length) {
    await records.save('places', remainingPlaces);
  }
};

export const findPlace = (places, placeId) => places.find(({ id }) => id === placeId) ?? null;
