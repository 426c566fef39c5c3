import PropTypes from 'prop-types';
import Svg, { Polyline } from 'react-native-svg';

import { useAppTheme } from '../../hooks';

const WIDTH = 68;
const HEIGHT = 28;
const STROKE_WIDTH = 1.6;

const getPoints = (values) => {
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  return values.map((value, index) => {
    const fraction = valueRange === 0 ? 0.5 : (value - minValue) / valueRange;
    const x = STROKE_WIDTH + (index / (values.length - 1)) * (WIDTH - 2 * STROKE_WIDTH);
    const y = STROKE_WIDTH + (1 - fraction) * (HEIGHT - 2 * STROKE_WIDTH);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
};

/** The day's course of a quote. The change beside it is its text summary. */
const Sparkline = ({ values, color }) => {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      {values.length > 1 && (
        <Polyline
          points={getPoints(values).join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
};

Sparkline.propTypes = {
  values: PropTypes.arrayOf(PropTypes.number).isRequired,
  color: PropTypes.string.isRequired,
};

export default Sparkline;
