import { useStoreState } from 'pullstate';
import { useMemo } from 'react';

import { findPlace, joinSavedTrips, joinWeatherPlaces } from '../store';
import { useStores } from './useAppContext';

/** Returns one field of Settings, and re-renders only when that field changes. */
export const useSetting = (name) =>
  useStoreState(useStores().settings, (settings) => settings[name], [name]);

export const useHomePlace = () => {
  const homePlaceId = useSetting('homePlaceId');
  return useStoreState(useStores().places, (places) => findPlace(places, homePlaceId), [
    homePlaceId,
  ]);
};

export const useWeatherPlaces = () => {
  const stores = useStores();
  const weatherPlaces = useStoreState(stores.weatherPlaces);
  const places = useStoreState(stores.places);
  return useMemo(() => joinWeatherPlaces(weatherPlaces, places), [weatherPlaces, places]);
};

export const useSavedTrips = () => {
  const stores = useStores();
  const savedTrips = useStoreState(stores.savedTrips);
  const places = useStoreState(stores.places);
  return useMemo(() => joinSavedTrips(savedTrips, places), [savedTrips, places]);
};
