import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isPointInRegion, SWEDEN_REGION } from '../../domain/mapRegion';
import { useActivePlace, useAppTheme, useIsStackedLayout, useNativeComponents } from '../../hooks';
import ClusterItemList from './ClusterItemList';
import ClusterMap from './ClusterMap';
import FilterForm from './FilterForm';
import ItemSummary from './ItemSummary';
import MapList from './MapList';
import MapOverlay from './MapOverlay';
import MapToolbar from './MapToolbar';
import Sheet from './Sheet';
import { useMapCamera } from './useMapCamera';
import { useMapFilter } from './useMapFilter';
import { useMapItems } from './useMapItems';
import { useMapNotices } from './useMapNotices';
import { useMapSheet } from './useMapSheet';

// A cluster's list leaves its marker visible, except with large text, which needs the full height.
const CLUSTER_SHEET_HEIGHT_FACTOR = 0.48;

/** `region` is null for the list, which has no viewport. */
const getEmptyReason = (items, region) => {
  if (items.length === 0) {
    return 'noMatches';
  }
  return region && !items.some((item) => isPointInRegion(item, region)) ? 'emptyArea' : null;
};

const MapPage = () => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const clusterSheetHeight = useWindowDimensions().height * CLUSTER_SHEET_HEIGHT_FACTOR;
  const hasMap = Boolean(useNativeComponents().MapView);
  const [isListShown, setIsListShown] = useState(!hasMap);
  const { place } = useActivePlace();
  const camera = useMapCamera(place);
  const filter = useMapFilter();
  const { windowItems, visibleItems, queriesByLayer } = useMapItems(filter, place);
  // Clustering follows in a second render, so that a toggle shows its new state at once.
  const deferredItems = useDeferredValue(visibleItems);
  const { key, isOpen, content, openSheet, closeSheet, removeSheet } = useMapSheet();
  const isFilterOpen = isOpen && content.kind === 'filter';

  const openFilter = () => openSheet({ kind: 'filter' });
  const notices = useMapNotices({
    layers: filter.layers,
    queriesByLayer,
    emptyReason: getEmptyReason(visibleItems, isListShown ? null : camera.region),
    actions: {
      noLayers: filter.showAllLayers,
      noMatches: openFilter,
      emptyArea: () => camera.moveToRegion(SWEDEN_REGION),
    },
  });

  // The marker of an open sheet can disappear or leave the view with any of these actions.
  const closeSheetBefore = (runAction) => (value) => {
    closeSheet();
    runAction(value);
  };

  // React Native flattens a layout-only view unless it is `aria-hidden` or not `collapsable`. A change
  // between the two would reattach its children, for which Android recreates the native map.
  return (
    <View style={styles.fill}>
      {hasMap && (
        // The map stays mounted below the list, and so keeps its viewport.
        <View
          aria-hidden={isListShown || isFilterOpen}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ClusterMap
            items={deferredItems}
            camera={camera}
            selection={isOpen && !isFilterOpen ? content : undefined}
            onSelect={openSheet}
            onDeselect={closeSheet}
          />
        </View>
      )}
      <View
        aria-hidden={isFilterOpen}
        collapsable={false}
        style={[
          styles.fill,
          { paddingTop: insets.top },
          isListShown ? { backgroundColor: colors.background } : styles.passThrough,
        ]}
      >
        <MapToolbar
          filter={filter}
          onToggleLayer={closeSheetBefore(filter.toggleLayer)}
          onOpenFilter={openFilter}
        />
        {isListShown ? (
          <MapList
            items={deferredItems}
            windowH={filter.windowH}
            notices={notices}
            place={place ?? undefined}
            onShowMap={hasMap ? () => setIsListShown(false) : undefined}
          />
        ) : (
          <MapOverlay
            notices={notices}
            onShowList={closeSheetBefore(() => setIsListShown(true))}
            onLocate={closeSheetBefore(camera.moveToPlace)}
          />
        )}
      </View>
      {content && (
        <Sheet
          key={key}
          isOpen={isOpen}
          isModal={content.kind === 'filter'}
          maxHeight={content.kind === 'cluster' && !isStacked ? clusterSheetHeight : undefined}
          onRequestClose={closeSheet}
          onClosed={removeSheet}
        >
          {content.kind === 'item' && <ItemSummary item={content.items[0]} onClose={closeSheet} />}
          {content.kind === 'cluster' && (
            <ClusterItemList
              key={content.cluster.id}
              items={content.items}
              layer={content.cluster.layer}
              onClose={closeSheet}
            />
          )}
          {content.kind === 'filter' && (
            <FilterForm
              filter={filter}
              windowItems={windowItems}
              visibleCount={visibleItems.length}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
});

export default MapPage;
