import { MissingPlaceCard } from '../../components';
import { isInSweden } from '../../domain/countries';
import { useActivePlace } from '../../hooks';
import CurrentWeatherCard from './CurrentWeatherCard';
import LocalPoliceCard from './LocalPoliceCard';
import LocalTrafficCard from './LocalTrafficCard';
import LocalWarningCard from './LocalWarningCard';
import NewsCard from './NewsCard';
import SwedenOnlyCard from './SwedenOnlyCard';

const LocalCards = () => {
  const { place, isLocating } = useActivePlace();
  if (!place) {
    return <MissingPlaceCard isLocating={isLocating} />;
  }

  return (
    <>
      {isInSweden(place) && <LocalWarningCard place={place} />}
      <CurrentWeatherCard place={place} />
      {isInSweden(place) ? (
        <LocalPoliceCard place={place} />
      ) : (
        <SwedenOnlyCard sourceName="police" place={place} />
      )}
      <NewsCard scope="local" place={place} />
      {isInSweden(place) ? (
        <LocalTrafficCard place={place} />
      ) : (
        <SwedenOnlyCard sourceName="traffic" place={place} />
      )}
    </>
  );
};

export default LocalCards;
