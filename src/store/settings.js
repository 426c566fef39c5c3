import { deleteUnreferencedPlaces, findOrAddPlace } from './places';

/** `changes` is an object, or a function from the current settings to one. */
export const updateSettings = (records, changes) => {
  const settings = records.get('settings');
  const resolvedChanges = typeof changes === 'function' ? changes(settings) : changes;
  return records.save('settings', { ...settings, ...resolvedChanges });
};

export const setHomePlace = async (records, place) => {
  const previousPlaceId = records.get('settings').homePlaceId;
  const homePlace = await findOrAddPlace(records, place, 'home');
  await updateSettings(records, { homePlaceId: homePlace.id });
  await deleteUnreferencedPlaces(records, [previousPlaceId]);
};
