import PropTypes from 'prop-types';

import { selectionPropType } from '../cardSelection';
import { cardsPropType } from '../propTypes';

/** The props of PagerDeck and CrossfadeDeck. `children` are the DeckPages of `cards`. */
export const deckViewPropTypes = {
  cards: cardsPropType.isRequired,
  selection: selectionPropType.isRequired,
  children: PropTypes.node.isRequired,
};
