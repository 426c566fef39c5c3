import Svg, { Circle, Path } from 'react-native-svg';

import logo from '../../assets/logo.json';
import { FIXED_COLORS } from '../../theme';

const SIZE = 88;

const Logo = () => (
  <Svg aria-hidden width={SIZE} height={SIZE} viewBox={logo.viewBox}>
    <Path
      d={logo.letterPath}
      fill="none"
      stroke={FIXED_COLORS.onGradient}
      strokeWidth={logo.strokeWidth}
      strokeLinecap="round"
    />
    <Circle cx={logo.sun.cx} cy={logo.sun.cy} r={logo.sun.r} fill={FIXED_COLORS.brandSun} />
  </Svg>
);

export default Logo;
