import { randomUUID } from 'expo-crypto';

import {
  isSamePlace,
  isValidPlaceName,
  MAX_PLACE_NAME_LENGTH,
  MAX_WEATHER_PLACES,
  normalizePlaceName,
} from '../domain/places';
import { deleteUnreferencedPlaces, findOrAddPlace, findPlace } from './places';
import RuleError from './RuleError';

/** Returns the weather places in their order, each with its `place` and its displayed `name`. */
export const joinWeatherPlaces = (weatherPlaces, places) =>
  weatherPlaces.flatMap((weatherPlace) => {
    const place = findPlace(places, weatherPlace.placeId);
    return place ? { ...weatherPlace, place, name: weatherPlace.customName ?? place.name } : [];
  });

const saveInOrder = (records, weatherPlaces) =>
  records.save(
    'weatherPlaces',
    weatherPlaces.map((weatherPlace, order) => ({ ...weatherPlace, order })),
  );

/** Resolves to the id of the new weather place, or of the existing one for the same place. */
export const addWeatherPlace = async (records, place) => {
  const weatherPlaces = records.get('weatherPlaces');
  const joinedPlaces = joinWeatherPlaces(weatherPlaces, records.get('places'));
  const duplicate = joinedPlaces.find((weatherPlace) => isSamePlace(weatherPlace.place, place));
  if (duplicate) {
    return duplicate.id;
  }
  if (joinedPlaces.length >= MAX_WEATHER_PLACES) {
    throw new RuleError('weatherPlaceLimit', `${MAX_WEATHER_PLACES} weather places are stored`);
  }
  const { id: placeId } = await findOrAddPlace(records, place, 'search');
  const id = randomUUID();
  await saveInOrder(records, [...weatherPlaces, { id, placeId, customName: null }]);
  return id;
};

export const renameWeatherPlace = async (records, id, name) => {
  if (!isValidPlaceName(name)) {
    throw new RuleError(
      'placeNameLength',
      `name must have 1 to ${MAX_PLACE_NAME_LENGTH} characters`,
    );
  }
  const customName = normalizePlaceName(name);
  await saveInOrder(
    records,
    records
      .get('weatherPlaces')
      .map((weatherPlace) =>
        weatherPlace.id === id ? { ...weatherPlace, customName } : weatherPlace,
      ),
  );
};

/** Moves a weather place by `offset` positions; a negative offset moves it towards the start. */
export const moveWeatherPlace = async (records, id, offset) => {
  const weatherPlaces = [...records.get('weatherPlaces')];
  const index = weatherPlaces.findIndex((weatherPlace) => weatherPlace.id === id);
  if (index !== -1) {
    const [movedPlace] = weatherPlaces.splice(index, 1);
    weatherPlaces.splice(Math.max(0, index + offset), 0, movedPlace);
    await saveInOrder(records, weatherPlaces);
  }
};

export const deleteWeatherPlace = async (records, id) => {
  const weatherPlaces = records.get('weatherPlaces');
  const deletedPlace = weatherPlaces.find((weatherPlace) => weatherPlace.id === id);
  if (deletedPlace) {
    await saveInOrder(
      records,
      weatherPlaces.filter((weatherPlace) => weatherPlace !== deletedPlace),
    );
    await deleteUnreferencedPlaces(records, [deletedPlace.placeId]);
  }
};
