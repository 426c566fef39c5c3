import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LOCAL_RADIUS_M } from '../../domain/distance';
import { getRegionAround, SWEDEN_REGION } from '../../domain/mapRegion';
import { useReducedMotion } from '../../hooks';

const getPlaceRegion = (place) => (place ? getRegionAround(place, LOCAL_RADIUS_M) : SWEDEN_REGION);

/** Opens the map on `place`, and moves it there again when the place becomes another town. */
export const useMapCamera = (place) => {
  const mapRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [initialRegion] = useState(() => getPlaceRegion(place));
  // Apple Maps reports no region before the first movement, so the first viewport is an estimate.
  const [region, setRegion] = useState({
    ...initialRegion,
    latDelta: initialRegion.latDelta * (height / width),
  });

  const moveToRegion = (nextRegion, { isAnimated = !isMotionReduced } = {}) =>
    mapRef.current?.moveToRegion(nextRegion, { isAnimated });
  const moveToPlace = (nextPlace, options) => moveToRegion(getPlaceRegion(nextPlace), options);

  // A hidden tab's native map is detached, so the move waits for focus.
  const placeKey = place && `${place.name}, ${place.municipality ?? place.countryCode}`;
  const shownPlaceKeyRef = useRef(placeKey);
  const jumpToPlace = useEffectEvent(() => moveToPlace(place, { isAnimated: false }));
  useEffect(() => {
    if (isFocused && placeKey && placeKey !== shownPlaceKeyRef.current) {
      shownPlaceKeyRef.current = placeKey;
      jumpToPlace();
    }
  }, [isFocused, placeKey]);

  return { mapRef, initialRegion, region, setRegion, moveToRegion, moveToPlace };
};
