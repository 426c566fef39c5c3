import PropTypes from 'prop-types';
import { memo } from 'react';

import { MissingPlaceCard } from '../../../components';
import { useDefaultPlace } from '../../../hooks';
import { cardPropType } from '../propTypes';
import CardFrame from './CardFrame';
import CardSkeleton from './CardSkeleton';
import ForecastCard from './ForecastCard';

const WeatherCard = ({ card, onOpenMenu }) => {
  const { isLocating } = useDefaultPlace();
  return card.place ? (
    <ForecastCard card={card} onOpenMenu={onOpenMenu} />
  ) : (
    <CardFrame card={card} gradientName="cloud" onOpenMenu={onOpenMenu}>
      {isLocating ? <CardSkeleton /> : <MissingPlaceCard isLocating={false} />}
    </CardFrame>
  );
};

WeatherCard.propTypes = { card: cardPropType.isRequired, onOpenMenu: PropTypes.func.isRequired };

export default memo(WeatherCard);
