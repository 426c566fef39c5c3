import { PlaceSearch } from '../../components';
import { useActions, useRunEdit } from '../../hooks';
import { useOpenWeatherCard } from '../Weather/useOpenWeatherCard';

const WeatherPlaceSearchPage = () => {
  const { addWeatherPlace } = useActions();
  const runEdit = useRunEdit();
  const openWeatherCard = useOpenWeatherCard();

  const addPlace = (place) => runEdit(async () => openWeatherCard(await addWeatherPlace(place)));

  return <PlaceSearch area="nordic" onSelect={addPlace} />;
};

export default WeatherPlaceSearchPage;
