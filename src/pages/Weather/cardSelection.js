import PropTypes from 'prop-types';
import { Store } from 'pullstate';
import { useCallback, useSyncExternalStore } from 'react';

import { POSITION_CARD_ID } from './useWeatherCards';

// The selection is a store and not React state, so that a page turn re-renders only the pages that
// it changes. The pager would otherwise render a wrapper for each of up to 21 pages.
export const createCardSelection = () => new Store({ cardId: POSITION_CARD_ID });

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

/** Selects the card at `index`, if there is one. */
export const selectCardAt = (selection, cards, index) => {
  if (cards[index]) {
    selection.replace({ cardId: cards[index].id });
  }
};

export const moveSelection = (selection, cards, offset) =>
  selectCardAt(selection, cards, getSelectedIndex(selection, cards) + offset);
