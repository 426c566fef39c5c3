import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ItemRow } from '../../components';
import { useClockValue, useFormatters, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import { getItemPrecision } from '../../domain/mapItems';
import { describeMapItem } from './describeMapItem';
import { mapItemPropType } from './propTypes';

const MIN_AREA_DISTANCE_M = 3000;

const MapItemRow = ({ item }) => {
  const navigation = useNavigation();
  const { formatDistance, formatRelativeTime } = useFormatters();
  const { icon, title, source, placeName, summary, route } = describeMapItem(
    item,
    useTranslation(),
  );
  const time = useClockValue((nowMs) => formatRelativeTime(item.startMs, nowMs));
  const precision = getItemPrecision(item);
  // The distance to a county's centre, or to the centre of the user's own town, says nothing.
  const hasDistance = precision
    ? precision === 'municipality' && item.distanceM >= MIN_AREA_DISTANCE_M
    : item.distanceM !== undefined;

  return (
    <ItemRow
      icon={icon}
      color={item.layer}
      title={title}
      trailingText={time}
      description={joinDetails(
        hasDistance && formatDistance(item.distanceM),
        placeName,
        summary ?? source,
      )}
      onPress={() => navigation.navigate(...route)}
    />
  );
};

MapItemRow.propTypes = { item: mapItemPropType.isRequired };

export default memo(MapItemRow);
