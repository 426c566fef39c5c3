import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useFormatters, useIsStackedLayout, useTranslation } from '../../hooks';
import { joinDetails, joinLabels } from '../../lib/formatters';
import { getCountryName, shortenCountyName } from '../../lib/i18n/regionNames';
import { normalizeSearchText } from '../../lib/text';
import Icon from '../Icon';
import { placePropType } from '../propTypes';
import Text from '../Text';
import Touchable from '../Touchable';

const getRegionName = ({ name, municipality, county, countryCode }, language) =>
  // 91 Swedish names occur more than once, so the municipality is part of the region.
  joinLabels(
    ...new Set([municipality !== name && municipality, county && shortenCountyName(county)]),
    getCountryName(countryCode, language),
  );

const PlaceRow = ({ place, query, distanceM = undefined, onPress }) => {
  const { language } = useTranslation();
  const { formatDistance } = useFormatters();
  const isStacked = useIsStackedLayout();
  const { name, matchedName, municipality } = place;
  const queryKey = normalizeSearchText(query);
  const matchLength = normalizeSearchText(name).startsWith(queryKey) ? queryKey.length : 0;
  const alias = ![name, municipality].includes(matchedName) && matchedName;
  const description = joinDetails(alias, getRegionName(place, language));
  const distance = distanceM >= 1000 && formatDistance(distanceM);

  return (
    <Touchable label={joinLabels(name, description, distance)} onPress={onPress} style={styles.row}>
      <Icon name="map-marker-outline" color="textSecondary" />
      <View style={styles.texts}>
        <Text>
          <Text weight="bold">{name.slice(0, matchLength)}</Text>
          {name.slice(matchLength)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(description, isStacked && distance)}
        </Text>
      </View>
      {distance && !isStacked && (
        <Text variant="caption" color="textSecondary">
          {distance}
        </Text>
      )}
    </Touchable>
  );
};

PlaceRow.propTypes = {
  place: placePropType.isRequired,
  query: PropTypes.string.isRequired,
  distanceM: PropTypes.number,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  texts: { flex: 1 },
});

export default PlaceRow;
