import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { createRoutePropType, PlaceSearch } from '../../components';

/** Selects the From or To place of the trip form. */
const TripPlaceSearchPage = ({ route }) => {
  const navigation = useNavigation();

  const selectPlace = (place) => {
    if (navigation.isFocused()) {
      const selection = { field: route.params.field, place };
      navigation.popTo('Tabs', { screen: 'Trip', params: { selection } });
    }
  };

  return <PlaceSearch area="nordic" hasMyPosition onSelect={selectPlace} />;
};

TripPlaceSearchPage.propTypes = {
  route: createRoutePropType({ field: PropTypes.oneOf(['from', 'to']).isRequired }).isRequired,
};

export default TripPlaceSearchPage;
