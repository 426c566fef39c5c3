import { PlaceSearch } from '../../components';
import { useActions, useGoBack } from '../../hooks';

const ActivePlaceSearchPage = () => {
  const { setOverridePlace } = useActions();
  const goBack = useGoBack();

  const selectPlace = (place) => {
    setOverridePlace(place.kind === 'gps' ? null : place);
    goBack();
  };

  return <PlaceSearch hasMyPosition onSelect={selectPlace} />;
};

export default ActivePlaceSearchPage;
