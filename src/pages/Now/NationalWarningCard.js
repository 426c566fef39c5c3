import { WarningCard } from '../../components';
import { selectUpcomingWarnings, WARNING_LEVELS } from '../../domain/weatherWarnings';
import { useNow, useWeatherWarnings } from '../../hooks';
import WarningLevelGroup from './WarningLevelGroup';

const renderLevelGroups = (warnings) =>
  WARNING_LEVELS.map((level) => warnings.filter((warning) => warning.level === level))
    .filter((group) => group.length > 0)
    .map((group) => <WarningLevelGroup key={group[0].level} warnings={group} />);

const NationalWarningCard = () => {
  const query = useWeatherWarnings();
  const nowMs = useNow();
  return (
    <WarningCard
      warnings={selectUpcomingWarnings(query.data ?? [], nowMs)}
      query={query}
      renderRows={renderLevelGroups}
    />
  );
};

export default NationalWarningCard;
