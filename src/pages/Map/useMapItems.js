import { useMemo } from 'react';

import {
  createMapItems,
  getLastWindowChangeMs,
  selectItemsInWindow,
  selectVisibleItems,
} from '../../domain/mapItems';
import { useArticles, useClockValue, usePoliceEvents, useTrafficIncidents } from '../../hooks';

/**
 * Loads the layers that are on. `windowItems` are the items in the time window, and `visibleItems`
 * those of them that pass the rest of the filter.
 */
export const useMapItems = ({ layers, hiddenTypes, windowH }, place) => {
  const police = usePoliceEvents({ isEnabled: layers.police });
  const traffic = useTrafficIncidents(undefined, { isEnabled: layers.traffic });
  const localNews = useArticles('local', place ? [place] : [], {
    isEnabled: layers.news && Boolean(place),
  });
  const nationalNews = useArticles('national', undefined, { isEnabled: layers.news });

  const items = useMemo(
    () =>
      createMapItems({
        policeEvents: police.data,
        incidents: traffic.data?.incidents,
        articles: [...(nationalNews.data ?? []), ...(localNews.data ?? [])],
      }),
    [police.data, traffic.data, nationalNews.data, localNews.data],
  );
  const windowEndMs = useClockValue((nowMs) => getLastWindowChangeMs(items, windowH, nowMs));
  const windowItems = useMemo(
    () => selectItemsInWindow(items, windowH, windowEndMs),
    [items, windowH, windowEndMs],
  );
  const visibleItems = useMemo(
    () => selectVisibleItems(windowItems, { layers, hiddenTypes }),
    [windowItems, layers, hiddenTypes],
  );

  return {
    windowItems,
    visibleItems,
    queriesByLayer: {
      police: [police],
      news: place ? [localNews, nationalNews] : [nationalNews],
      traffic: [traffic],
    },
  };
};
