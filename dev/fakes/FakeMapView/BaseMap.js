import { memo, useState } from 'react';
import { Path } from 'react-native-svg';

import { decodeOutlines, formatPath } from './paths';
import { cameraPropType, sizePropType } from './propTypes';
import { MAP_PALETTES } from '../../../src/components/mapAppearance';
import { colorSchemePropType } from '../../../src/components/mapViewPropTypes';

const MIN_ROAD_SCALE = 2 ** 14.5;
const MIN_WIDE_ROAD_SCALE = 2 ** 16.5;

const BaseMap = ({ camera, size, colorScheme }) => {
  const [outlines] = useState(decodeOutlines);
  const palette = MAP_PALETTES[colorScheme];

  return (
    <>
      <Path d={formatPath(outlines.land, camera, size)} fill={palette.land} fillRule="evenodd" />
      <Path d={formatPath(outlines.lakes, camera, size)} fill={palette.water} fillRule="evenodd" />
      {camera.scale >= MIN_ROAD_SCALE && (
        <Path
          d={formatPath(outlines.roads, camera, size)}
          fill="none"
          stroke={palette.road}
          strokeWidth={camera.scale >= MIN_WIDE_ROAD_SCALE ? 2.5 : 1.2}
          strokeLinejoin="round"
        />
      )}
      <Path d={formatPath(outlines.borders, camera, size)} fill="none" stroke={palette.border} />
    </>
  );
};

BaseMap.propTypes = {
  camera: cameraPropType.isRequired,
  size: sizePropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
};

export default memo(BaseMap);
