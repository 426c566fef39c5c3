import { placePropType, WarningCard } from '../../components';
import { selectWarningsAtPoint } from '../../domain/weatherWarnings';
import { useNow, useWeatherWarnings } from '../../hooks';

const LocalWarningCard = ({ place }) => {
  const query = useWeatherWarnings();
  const nowMs = useNow();
  return (
    <WarningCard warnings={selectWarningsAtPoint(query.data ?? [], place, nowMs)} query={query} />
  );
};

LocalWarningCard.propTypes = { place: placePropType.isRequired };

export default LocalWarningCard;
