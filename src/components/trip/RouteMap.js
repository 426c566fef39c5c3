import PropTypes from 'prop-types';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getRegionForPoints } from '../../domain/mapRegion';
import { splitPolyline } from '../../domain/trip/routeSampling';
import { useAppTheme, useNativeComponents, useTranslation } from '../../hooks';
import { joinLabels } from '../../lib/formatters';
import { translatePoliceType } from '../../lib/i18n/policeTypes';
import {
  getPoliceEventIcon,
  getTrafficIncidentIcon,
  getTrafficIncidentTitle,
} from '../itemAppearance';
import { routeItemsPropType, tripPropType } from './propTypes';
import { useOpenRouteItem } from './useOpenRouteItem';

const START_MARKER_SIZE = 22;
const ITEM_MARKER_SIZE = 28;
const ITEM_DOT_SIZE = 12;
// A static map cannot be zoomed, so more icons than this would hide the route.
const MAX_STATIC_ICON_COUNT = 6;

const describeItem = ({ incident, event }, language) =>
  incident
    ? {
        colorName: 'traffic',
        icon: getTrafficIncidentIcon(incident),
        label: getTrafficIncidentTitle(incident, language),
      }
    : {
        colorName: 'police',
        icon: getPoliceEventIcon(event),
        label: joinLabels(translatePoliceType(event.type, language), event.locationName),
      };

/** The events of one municipality share a position, so only its newest gets a marker. */
const selectMarkedItems = (items) =>
  items.filter(
    (item) =>
      item.incident ||
      (!item.event.isInAreaOnly &&
        item === items.find(({ event }) => event?.locationName === item.event.locationName)),
  );

/** Fills its parent with the route and its incidents. Ferries and estimated stretches are dashed. */
const RouteMap = ({ trip, items, isInteractive, coveredTopShare = 0 }) => {
  const { MapView } = useNativeComponents();
  const { colors, mode } = useAppTheme();
  const { language } = useTranslation();
  const openItem = useOpenRouteItem();

  const polylines = useMemo(
    () =>
      splitPolyline(trip.route).map(({ kind, points }, index) => ({
        id: `segment-${index}`,
        points,
        color: colors.primary,
        isDashed: kind !== 'road',
      })),
    [trip.route, colors],
  );

  const region = useMemo(() => {
    const { lat, latDelta, ...lonFields } = getRegionForPoints(
      polylines.flatMap(({ points }) => points),
    );
    const extraLatDelta = (latDelta * coveredTopShare) / (1 - coveredTopShare);
    return { ...lonFields, lat: lat + extraLatDelta / 2, latDelta: latDelta + extraLatDelta };
  }, [polylines, coveredTopShare]);

  const markers = useMemo(() => {
    const markedItems = selectMarkedItems(items);
    const hasIcons = isInteractive || markedItems.length <= MAX_STATIC_ICON_COUNT;
    const createMarker = (id, { lat, lon }, { colorName, label, icon, size }) => ({
      id,
      lat,
      lon,
      icon,
      size,
      color: colors[colorName],
      contentColor: colors.onPrimary,
      accessibilityLabel: label,
    });
    return [
      ...markedItems.map((item) =>
        createMarker(item.key, item.incident ?? item.event, {
          ...describeItem(item, language),
          ...(hasIcons ? { size: ITEM_MARKER_SIZE } : { size: ITEM_DOT_SIZE, icon: undefined }),
        }),
      ),
      createMarker('from', trip.from, {
        colorName: 'primary',
        label: trip.from.name,
        icon: 'circle',
        size: START_MARKER_SIZE,
      }),
      createMarker('to', trip.to, {
        colorName: 'primary',
        label: trip.to.name,
        icon: 'flag-checkered',
      }),
    ];
  }, [trip, items, isInteractive, colors, language]);

  const openMarker = (id) => {
    const item = items.find(({ key }) => key === id);
    if (item) {
      openItem(item);
    }
  };

  return (
    <MapView
      initialRegion={region}
      polylines={polylines}
      markers={markers}
      colorScheme={mode}
      isInteractive={isInteractive}
      onMarkerPress={isInteractive ? openMarker : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
};

RouteMap.propTypes = {
  trip: tripPropType.isRequired,
  items: routeItemsPropType.isRequired,
  isInteractive: PropTypes.bool.isRequired,
  /** The share of the map's height that the status bar covers. */
  coveredTopShare: PropTypes.number,
};

export default memo(RouteMap);
