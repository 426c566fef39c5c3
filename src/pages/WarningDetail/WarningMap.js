import { memo } from 'react';

import { MiniMap, WARNING_APPEARANCE, weatherWarningPropType } from '../../components';
import { getRegionForPoints } from '../../domain/mapRegion';
import { useAppTheme, useTranslation } from '../../hooks';

const MIN_VIEW_RADIUS_M = 15_000;

const toPoints = (positions) => positions.map(([lon, lat]) => ({ lat, lon }));

const toShapes = (geometries, color) => {
  const shapes = { polygons: [], polylines: [] };
  geometries.forEach(({ type, coordinates }, index) => {
    const id = `area-${index}`;
    if (type === 'LineString') {
      shapes.polylines.push({ id, color, points: toPoints(coordinates) });
    } else {
      const [points, ...holes] = coordinates.map(toPoints);
      shapes.polygons.push({ id, color, points, holes });
    }
  });
  return shapes;
};

const WarningMap = ({ warning }) => {
  const { colors } = useAppTheme();
  const { language, translate } = useTranslation();
  // The text colour has contrast on both map themes; pure yellow has none on the light one.
  const shapes = toShapes(warning.geometries, colors[WARNING_APPEARANCE[warning.level].textColor]);
  const points = [...shapes.polygons, ...shapes.polylines].flatMap((shape) => shape.points);

  return (
    <MiniMap
      label={translate('detail.mapLabel', { place: warning.areaName[language] })}
      region={getRegionForPoints(points, MIN_VIEW_RADIUS_M)}
      shapes={shapes}
    />
  );
};

WarningMap.propTypes = { warning: weatherWarningPropType.isRequired };

export default memo(WarningMap);
