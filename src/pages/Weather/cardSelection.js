import PropTypes from 'prop-types';
import { Store } from 'pullstate';
import { useCallback, useSyncExternalStore } from 'react';

import { POSITION_CARD_ID } from './useWeatherCards';

// The selection is a store and not React state, so that a page turn re-renders only the pages that
// it changes. The pager would otherwise render a wrapper for each of up to 21 pages.
export const createCardSelection = () => new Store({ cardId: POSITION_CARD_ID, jumpCount: 0 });

export const selectionPropType = PropTypes.instanceOf(Store);

/** Returns the index of the selected card, or 0 when that card has been deleted. */
export const getSelectedIndex = (selection, cards) => {
  const index = cards.findIndex(({ id }) => id === selection.getRawState().cardId);
  return index === -1 ? 0 : index;
};

/** Returns `selectValue(selectedIndex)`, and re-renders only when that value changes. */
export const useSelectionValue = (selection, cards, selectValue = (index) => index) =>
  useSyncExternalStore(
    useCallback((onChange) => selection.subscribe((state) => state.cardId, onChange), [selection]),
    () => selectValue(getSelectedIndex(selection, cards)),
  );

/** Records the card that the pager already shows. */
export const setSwipedCard = (selection, cardId) =>
  selection.replace({ ...selection.getRawState(), cardId });

/** Selects a card and increments `jumpCount`, which makes the pager show it. */
export const jumpToCard = (selection, cardId) =>
  selection.replace({ cardId, jumpCount: selection.getRawState().jumpCount + 1 });

/** Selects the card `offset` pages from the selected one, if there is one. */
export const moveSelection = (selection, cards, offset) => {
  const card = cards[getSelectedIndex(selection, cards) + offset];
  if (card) {
    jumpToCard(selection, card.id);
  }
};
