import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Button, Footnote, Tag, Text } from '../../components';
import { useClockValue, useContentPadding, useFormatters, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import { describeMapItem } from './describeMapItem';
import { mapItemPropType } from './propTypes';
import SheetHeader from './SheetHeader';

/** The content of the sheet of one marker. */
const ItemSummary = ({ item, onClose }) => {
  const navigation = useNavigation();
  const localization = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const contentPadding = useContentPadding();
  const time = useClockValue((nowMs) => formatRelativeTime(item.startMs, nowMs));
  const { icon, title, source, placeName, summary, note, tag, route } = describeMapItem(
    item,
    localization,
  );

  return (
    <BottomSheetScrollView contentContainerStyle={contentPadding}>
      <SheetHeader
        icon={icon}
        color={item.layer}
        title={title}
        subtitle={joinDetails(source, time)}
        onClose={onClose}
      />
      {Boolean(summary) && (
        <Text numberOfLines={4} style={styles.summary}>
          {summary}
        </Text>
      )}
      {tag && (
        <View style={styles.tags}>
          <Tag text={tag.text} color={tag.color} />
        </View>
      )}
      {Boolean(placeName) && (
        <Footnote icon="map-marker-outline" text={note ? `${placeName}\n${note}` : placeName} />
      )}
      <Button
        label={localization.translate('map.openDetail')}
        style={placeName ? undefined : styles.button}
        onPress={() => navigation.navigate(...route)}
      />
    </BottomSheetScrollView>
  );
};

ItemSummary.propTypes = { item: mapItemPropType.isRequired, onClose: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  summary: { marginTop: 6 },
  tags: { flexDirection: 'row', marginTop: 8 },
  button: { marginTop: 12 },
});

export default ItemSummary;
