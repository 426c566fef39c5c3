import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingForecastCard } from '../../../components';
import { useIsStackedLayout, usePlaceWeather } from '../../../hooks';
import { SPACING } from '../../../theme';
import PlaceWarnings from '../PlaceWarnings';
import { cardsPropType } from '../propTypes';
import { POSITION_CARD_ID } from '../useWeatherCards';
import CardPicker from './CardPicker';
import ComparisonChart from './ComparisonChart';
import ComparisonTable from './ComparisonTable';
import ComparisonTile from './ComparisonTile';

/** Returns the cards of `cardIds`. A missing first is the first card; a missing second, the next. */
const findPair = (cards, [firstId, secondId]) => {
  const first = cards.find(({ id }) => id === firstId) ?? cards[0];
  const second = cards.find(({ id }) => id === secondId && id !== first.id);
  return [first, second ?? cards[(cards.indexOf(first) + 1) % cards.length]];
};

/** Compares two of `cards`, which all have a place. */
const Comparison = ({ cards, initialCardId }) => {
  const isStacked = useIsStackedLayout();
  const [cardIds, setCardIds] = useState([initialCardId]);
  const [pickerIndex, setPickerIndex] = useState(null);
  const pair = findPair(cards, cardIds);
  const weathers = [usePlaceWeather(pair[0].place), usePlaceWeather(pair[1].place)];
  const sides = pair.map((card, index) => ({
    card,
    name: card.id === POSITION_CARD_ID ? card.place.name : card.name,
    weather: weathers[index],
  }));

  // Picking the card of the other side swaps the sides.
  const replaceCard = (cardId) => {
    const ids = pair.map(({ id }) => id);
    const isOtherSide = cardId === ids[1 - pickerIndex];
    setCardIds(isOtherSide ? ids.toReversed() : ids.with(pickerIndex, cardId));
    setPickerIndex(null);
  };

  return (
    <>
      <View style={[styles.tiles, !isStacked && styles.columns]}>
        {sides.map((side, index) => (
          <ComparisonTile key={side.card.id} side={side} onPress={() => setPickerIndex(index)} />
        ))}
      </View>
      {sides.map(
        ({ card, name, weather: { query, currentHour } }) =>
          !currentHour &&
          (query.data || query.errorCode) && (
            <MissingForecastCard key={card.id} title={name} query={query} />
          ),
      )}
      <PlaceWarnings places={pair.map(({ place }) => place)} />
      <ComparisonTable sides={sides} />
      <ComparisonChart sides={sides} />
      {pickerIndex !== null && (
        <CardPicker
          cards={cards}
          selectedId={pair[pickerIndex].id}
          onSelect={replaceCard}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </>
  );
};

Comparison.propTypes = {
  cards: cardsPropType.isRequired,
  initialCardId: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  tiles: { gap: SPACING.betweenCards },
  columns: { flexDirection: 'row' },
});

export default Comparison;
