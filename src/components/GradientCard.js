import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { GRADIENTS, RADIUS } from '../theme';
import { stylePropType } from './propTypes';

const START = { x: 0.2, y: 0 };
const END = { x: 0.8, y: 1 };

/** Its content uses the `onGradient` colours. */
const GradientCard = ({ gradientName, style = undefined, children }) => (
  <LinearGradient
    colors={GRADIENTS[gradientName]}
    start={START}
    end={END}
    style={[styles.card, style]}
  >
    {children}
  </LinearGradient>
);

GradientCard.propTypes = {
  gradientName: PropTypes.oneOf(Object.keys(GRADIENTS)).isRequired,
  style: stylePropType,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});

export default GradientCard;
