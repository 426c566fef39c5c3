import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';

import { Divider } from '../../components';
import { getItemPrecision } from '../../domain/mapItems';
import { useContentPadding, useTranslation } from '../../hooks';
import { joinLabels } from '../../lib/formatters';
import { describeMapItem } from './describeMapItem';
import MapItemRow from './MapItemRow';
import { mapItemsPropType } from './propTypes';
import SheetHeader from './SheetHeader';

const STICKY_HEADER_INDICES = [0];

/** The content of the sheet of a cluster that cannot split. `layer` is null for several layers. */
const ClusterItemList = ({ items, layer = null, onClose }) => {
  const localization = useTranslation();
  const contentPadding = useContentPadding();
  const areaNames = new Set(
    items.filter(getItemPrecision).map((item) => describeMapItem(item, localization).placeName),
  );

  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <MapItemRow item={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <SheetHeader
          icon="map-marker-multiple"
          color={layer ?? 'text'}
          title={localization.translate(`map.counts.${layer ?? 'mixed'}`, { count: items.length })}
          subtitle={joinLabels(...areaNames)}
          onClose={onClose}
        />
      }
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      contentContainerStyle={contentPadding}
    />
  );
};

ClusterItemList.propTypes = {
  items: mapItemsPropType.isRequired,
  layer: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};

export default ClusterItemList;
