import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getCameraRegion, projectPoint } from './camera';
import { LABEL_HEIGHT, layoutTownLabels } from './layoutTownLabels';
import { cameraPropType, sizePropType } from './propTypes';
import { MAP_PALETTES } from '../../../src/components/mapAppearance';
import { colorSchemePropType, markerPropType } from '../../../src/components/mapViewPropTypes';
import { getDistanceM } from '../../../src/domain/distance';
import { createGazetteer } from '../../../src/sources/geocode/gazetteer';

const LABEL_WIDTH = 240;
const MIN_CITY_POPULATION = 50_000;

const findTownsInView = (gazetteer, camera, size) => {
  const region = getCameraRegion(camera, size);
  const corner = { lat: region.lat - region.latDelta / 2, lon: region.lon - region.lonDelta / 2 };
  return gazetteer.findPlacesWithin(region, getDistanceM(region, corner));
};

const TownLabels = ({ markers, camera, settledCamera, size, colorScheme }) => {
  const [gazetteer] = useState(createGazetteer);
  const towns = useMemo(
    () => findTownsInView(gazetteer, settledCamera, size),
    [gazetteer, settledCamera, size],
  );
  const labels = useMemo(
    () => layoutTownLabels({ towns, markers, camera: settledCamera, size }),
    [towns, markers, settledCamera, size],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {labels.map(({ town, offsetY }) => {
        const { x, y } = projectPoint(town, camera, size);
        return (
          <Text
            key={town.id}
            allowFontScaling={false}
            style={[
              styles.label,
              town.population >= MIN_CITY_POPULATION && styles.cityLabel,
              {
                color: MAP_PALETTES[colorScheme].label,
                left: x - LABEL_WIDTH / 2,
                top: y + offsetY - LABEL_HEIGHT / 2,
              },
            ]}
          >
            {town.name}
          </Text>
        );
      })}
    </View>
  );
};

TownLabels.propTypes = {
  markers: PropTypes.arrayOf(markerPropType).isRequired,
  camera: cameraPropType.isRequired,
  settledCamera: cameraPropType.isRequired,
  size: sizePropType.isRequired,
  colorScheme: colorSchemePropType.isRequired,
};

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', userSelect: 'none' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontFamily: 'Inter_500Medium',
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
  },
  cityLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 12.5 },
});

export default TownLabels;
