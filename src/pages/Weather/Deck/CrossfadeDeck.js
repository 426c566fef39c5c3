import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { moveSelection } from '../cardSelection';
import { deckViewPropTypes } from './deckViewPropTypes';

/** The deck for reduced motion. The pager always slides, so here the pages are stacked instead. */
const CrossfadeDeck = ({ cards, selection, children }) => {
  const createFling = (direction, offset) =>
    Gesture.Fling()
      .withTestId(`fling ${offset}`)
      .direction(direction)
      .runOnJS(true)
      .onStart(() => moveSelection(selection, cards, offset));
  const gesture = Gesture.Race(createFling(Directions.LEFT, 1), createFling(Directions.RIGHT, -1));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.deck}>{children}</View>
    </GestureDetector>
  );
};

CrossfadeDeck.propTypes = deckViewPropTypes;

const styles = StyleSheet.create({
  deck: { flex: 1 },
});

export default CrossfadeDeck;
