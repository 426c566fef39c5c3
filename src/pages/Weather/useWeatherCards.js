import { useMemo } from 'react';

import { useDefaultPlace, useTranslation, useWeatherPlaces } from '../../hooks';
import { getCountryName, shortenCountyName } from '../../lib/i18n/regionNames';

export const POSITION_CARD_ID = 'position';

const getPositionSubtitle = (place, translate) =>
  place?.kind === 'home' ? translate('weather.homePlace', { name: place.name }) : place?.name;

const getSavedPlaceSubtitle = ({ name, place }, language) => {
  if (name !== place.name) {
    return place.name;
  }
  if (!place.county) {
    return getCountryName(place.countryCode, language);
  }
  const shortName = shortenCountyName(place.county);
  return shortName === name ? place.county : shortName;
};

/**
 * Returns "My position" followed by the saved places, each as `{ id, name, subtitle, place }`.
 * The `place` of "My position" is null without a device position and a home place.
 */
export const useWeatherCards = () => {
  const { language, translate } = useTranslation();
  const { place } = useDefaultPlace();
  const weatherPlaces = useWeatherPlaces();

  return useMemo(
    () => [
      {
        id: POSITION_CARD_ID,
        name: translate('location.myPosition'),
        subtitle: getPositionSubtitle(place, translate),
        place,
      },
      ...weatherPlaces.map((weatherPlace) => ({
        ...weatherPlace,
        subtitle: getSavedPlaceSubtitle(weatherPlace, language),
      })),
    ],
    [language, place, translate, weatherPlaces],
  );
};
