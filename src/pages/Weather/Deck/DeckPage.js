import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';
import WeatherCard from '../Card';
import { selectionPropType, useSelectionValue } from '../cardSelection';
import { cardsPropType } from '../propTypes';

const CROSSFADE_DURATION_MS = 220;

/** Mounts its card, and so requests its forecast, only while it or a neighbour is selected. */
const DeckPage = ({ cards, index, selection, isCrossfading, onOpenMenu }) => {
  const isSelected = useSelectionValue(selection, cards, (selected) => selected === index);
  const isMounted = useSelectionValue(
    selection,
    cards,
    (selected) => Math.abs(selected - index) <= 1,
  );
  const targetOpacity = isSelected || !isCrossfading ? 1 : 0;
  const [opacity] = useState(() => new Animated.Value(targetOpacity));

  useEffect(() => {
    const options = { duration: CROSSFADE_DURATION_MS, useNativeDriver: true };
    const fade = Animated.timing(opacity, { ...options, toValue: targetOpacity });
    if (isCrossfading) {
      fade.start();
    }
    return fade.stop;
  }, [isCrossfading, opacity, targetOpacity]);

  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[styles.page, { opacity, pointerEvents: targetOpacity === 1 ? 'auto' : 'none' }]}
    >
      {isMounted && <WeatherCard card={cards[index]} onOpenMenu={onOpenMenu} />}
    </Animated.View>
  );
};

DeckPage.propTypes = {
  cards: cardsPropType.isRequired,
  index: PropTypes.number.isRequired,
  selection: selectionPropType.isRequired,
  isCrossfading: PropTypes.bool.isRequired,
  onOpenMenu: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.screen },
});

export default DeckPage;
