import { useStoreState } from 'pullstate';
import { StyleSheet } from 'react-native';

import { useNativeComponents } from '../../../hooks';
import { getSelectedIndex, setSwipedCard } from '../cardSelection';
import { deckViewPropTypes } from './deckViewPropTypes';

const PagerDeck = ({ cards, selection, children }) => {
  const { PagerView } = useNativeComponents();
  const jumpCount = useStoreState(selection, (state) => state.jumpCount);

  // The pager remounts at `initialPage` after an edit, because the native views keep their index
  // when pages move. It also remounts for a jump: Android runs a `setPage` command before the mount
  // of the same frame, and ignores it while the pager has no pages.
  return (
    <PagerView
      key={[jumpCount, ...cards.map(({ id }) => id)].join()}
      initialPage={getSelectedIndex(selection, cards)}
      overdrag
      onPageSelected={({ nativeEvent }) => setSwipedCard(selection, cards[nativeEvent.position].id)}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
};

PagerDeck.propTypes = deckViewPropTypes;

const styles = StyleSheet.create({
  pager: { flex: 1 },
});

export default PagerDeck;
