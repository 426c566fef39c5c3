import { PlaceSearch } from '../../components';
import { useActions, useGoBack, useRunEdit } from '../../hooks';

const HomePlaceSearchPage = () => {
  const { setHomePlace } = useActions();
  const runEdit = useRunEdit();
  const goBack = useGoBack();

  const selectPlace = async (place) => {
    if (await runEdit(() => setHomePlace(place))) {
      goBack();
    }
  };

  return <PlaceSearch onSelect={selectPlace} />;
};

export default HomePlaceSearchPage;
