import { useMemo } from 'react';

import { useAppTheme, useDefaultPlace, useTranslation } from '../../hooks';
import { joinLabels } from '../../lib/formatters';
import { describeMapItem } from './describeMapItem';

const MIN_CLUSTER_SIZE = 34;
const MAX_CLUSTER_SIZE = 50;
const CLUSTER_SIZE_PER_DECADE = 7;

const getClusterSize = (count) =>
  Math.min(MAX_CLUSTER_SIZE, MIN_CLUSTER_SIZE + CLUSTER_SIZE_PER_DECADE * Math.log10(count));

const getMarkerContent = ({ count, layer, items }, localization) => {
  const description = items && describeMapItem(items[0], localization);
  if (count === 1) {
    return {
      icon: description.icon,
      accessibilityLabel: joinLabels(description.title, description.placeName),
    };
  }
  const countText = localization.translate(`map.counts.${layer ?? 'mixed'}`, { count });
  return {
    count,
    size: getClusterSize(count),
    accessibilityLabel: joinLabels(countText, description?.placeName),
  };
};

/** Returns the MapView markers of `clusters`, and a dot at the device position. */
export const useMapMarkers = (clusters, selectedCluster) => {
  const { colors } = useAppTheme();
  const localization = useTranslation();
  const { place } = useDefaultPlace();

  return useMemo(() => {
    const markers = clusters.map((cluster) => ({
      id: cluster.id,
      lat: cluster.lat,
      lon: cluster.lon,
      color: colors[cluster.layer ?? 'text'],
      contentColor: colors.onPrimary,
      isSelected: cluster.id === selectedCluster?.id && cluster.count === selectedCluster.count,
      ...getMarkerContent(cluster, localization),
    }));
    if (place?.kind === 'gps') {
      markers.push({
        id: 'device',
        lat: place.lat,
        lon: place.lon,
        color: colors.primary,
        accessibilityLabel: localization.translate('map.youAreHere'),
      });
    }
    return markers;
  }, [clusters, selectedCluster, place, colors, localization]);
};
