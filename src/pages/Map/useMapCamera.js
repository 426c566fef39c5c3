import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LOCAL_RADIUS_M } from '../../domain/distance';
import { getRegionAround, SWEDEN_REGION } from '../../domain/mapRegion';
import { useReducedMotion } from '../../hooks';

const getPlaceRegion = (place) => (place ? getRegionAround(place, LOCAL_RADIUS_M) : SWEDEN_REGION);

const createViewport = (place, mapKey, { width, height }) => {
  const initialRegion = getPlaceRegion(place);
  // Apple Maps reports no region before the first movement, so the first one is an estimate.
  const region = { ...initialRegion, latDelta: initialRegion.latDelta * (height / width) };
  return { mapKey, initialRegion, region };
};

/**
 * Opens the map on `place`. When the place becomes another town, a new `mapKey` mounts the map
 * there. A camera command could be lost, because Android recreates the map of a reattached tab.
 */
export const useMapCamera = (place) => {
  const mapRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const placeKey = place ? `${place.name}, ${place.municipality ?? place.countryCode}` : undefined;
  const [viewport, setViewport] = useState(() => createViewport(place, placeKey, windowSize));
  if (placeKey && placeKey !== viewport.mapKey) {
    setViewport(createViewport(place, placeKey, windowSize));
  }

  const moveToRegion = (region) =>
    mapRef.current?.moveToRegion(region, { isAnimated: !isMotionReduced });

  return {
    ...viewport,
    mapRef,
    setRegion: (region) => setViewport((previous) => ({ ...previous, region })),
    moveToRegion,
    moveToPlace: (nextPlace) => moveToRegion(getPlaceRegion(nextPlace)),
  };
};
