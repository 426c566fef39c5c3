import PropTypes from 'prop-types';

import { placePropType, WarningCard } from '../../components';
import { isInSweden } from '../../domain/countries';
import { isPointInWarningArea, selectUpcomingWarnings } from '../../domain/weatherWarnings';
import { useNow, useWeatherWarnings } from '../../hooks';

/** The warnings that cover any of `places`. SMHI issues none for other countries. */
const PlaceWarnings = ({ places }) => {
  const isCovered = places.some(isInSweden);
  const query = useWeatherWarnings({ isEnabled: isCovered });
  const warnings = selectUpcomingWarnings(query.data ?? [], useNow()).filter((warning) =>
    places.some((place) => isPointInWarningArea(place, warning)),
  );
  return isCovered && <WarningCard warnings={warnings} query={query} />;
};

PlaceWarnings.propTypes = { places: PropTypes.arrayOf(placePropType).isRequired };

export default PlaceWarnings;
