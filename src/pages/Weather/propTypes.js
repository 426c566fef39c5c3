import PropTypes from 'prop-types';

import { hourPointPropType, placePropType, sourceQueryPropType } from '../../components';

/** An item of useWeatherCards. */
export const cardPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  customName: PropTypes.string,
  place: placePropType,
});

export const cardsPropType = PropTypes.arrayOf(cardPropType);

export const hoursPropType = PropTypes.arrayOf(hourPointPropType);

/** The result of usePlaceWeather. */
const placeWeatherPropType = PropTypes.shape({
  query: sourceQueryPropType.isRequired,
  hours: hoursPropType.isRequired,
  currentHour: hourPointPropType,
  precipTotalMm: PropTypes.number,
  nowMs: PropTypes.number.isRequired,
  isDay: PropTypes.bool.isRequired,
});

/** One of the two places of a comparison. */
export const sidePropType = PropTypes.shape({
  card: cardPropType.isRequired,
  name: PropTypes.string.isRequired,
  weather: placeWeatherPropType.isRequired,
});
