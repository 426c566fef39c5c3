import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useNativeComponents } from '../../../hooks';
import { getSelectedIndex } from '../cardSelection';
import { deckViewPropTypes } from './deckViewPropTypes';

const PagerDeck = ({ cards, selection, children }) => {
  const { PagerView } = useNativeComponents();
  const pagerRef = useRef(null);

  useEffect(() => {
    // After a swipe the pager is already on its way to the page; a command would cut that short.
    const showSelectedPage = ({ isFromPager }) =>
      isFromPager || pagerRef.current.setPageWithoutAnimation(getSelectedIndex(selection, cards));
    return selection.subscribe((state) => state, showSelectedPage);
  }, [cards, selection]);

  return (
    <PagerView
      // The native pagers keep their position, not their page, when pages are added or moved.
      key={cards.map(({ id }) => id).join()}
      ref={pagerRef}
      initialPage={getSelectedIndex(selection, cards)}
      overdrag
      onPageSelected={({ nativeEvent }) =>
        selection.replace({ cardId: cards[nativeEvent.position].id, isFromPager: true })
      }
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
