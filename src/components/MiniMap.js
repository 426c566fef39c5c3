import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme, useNativeComponents } from '../hooks';
import { RADIUS, SPACING } from '../theme';
import Footnote from './Footnote';
import { mapShapePropTypes, markerPropType, regionPropType } from './mapViewPropTypes';

/** A static map with an optional note. In a build without a map, only the note is shown. */
const MiniMap = ({ label, region, note = undefined, markers = undefined, shapes = {} }) => {
  const { MapView } = useNativeComponents();
  const { colors, mode } = useAppTheme();

  return (
    Boolean(MapView || note) && (
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {MapView && (
          <View accessible role="img" aria-label={label}>
            <MapView
              initialRegion={region}
              markers={markers}
              circles={shapes.circles}
              polylines={shapes.polylines}
              polygons={shapes.polygons}
              colorScheme={mode}
              isInteractive={false}
              style={styles.map}
            />
          </View>
        )}
        {note && (
          <View style={styles.note}>
            <Footnote text={note} />
          </View>
        )}
      </View>
    )
  );
};

MiniMap.propTypes = {
  label: PropTypes.string.isRequired,
  region: regionPropType.isRequired,
  note: PropTypes.string,
  markers: PropTypes.arrayOf(markerPropType),
  shapes: PropTypes.shape(mapShapePropTypes),
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  map: { height: 190 },
  note: { paddingHorizontal: SPACING.card },
});

export default MiniMap;
