import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Easing } from 'react-native';

import { getCameraForRegion, getCameraRegion, interpolateCamera } from './camera';

const ANIMATION_DURATION_MS = 350;
const SETTLE_DELAY_MS = 100;
const easeOut = Easing.out(Easing.cubic);

/**
 * Holds the camera of a view of `size`, which is null before layout. `camera` follows every frame of
 * a movement. `settledCamera` and `onRegionChange` follow when it has stopped for SETTLE_DELAY_MS.
 */
export const useCamera = ({ initialRegion, size, onRegionChange }) => {
  // The latest jump. Its region determines the camera until a gesture or an animation moves it.
  const [baseRegion, setBaseRegion] = useState(initialRegion);
  const [movedCamera, setMovedCamera] = useState(null);
  const [stoppedCamera, setStoppedCamera] = useState(null);
  const [animation, setAnimation] = useState(null);
  const baseCamera = useMemo(
    () => size && getCameraForRegion(baseRegion, size),
    [baseRegion, size],
  );
  const camera = movedCamera ?? baseCamera;
  const settledCamera = stoppedCamera ?? baseCamera;

  useEffect(() => {
    const timeoutId = movedCamera && setTimeout(setStoppedCamera, SETTLE_DELAY_MS, movedCamera);
    return () => clearTimeout(timeoutId);
  }, [movedCamera]);

  const reportRegion = useEffectEvent((region) => onRegionChange?.(region));
  useEffect(() => {
    if (settledCamera) {
      reportRegion(getCameraRegion(settledCamera, size));
    }
  }, [settledCamera, size]);

  useEffect(() => {
    if (!animation) {
      return undefined;
    }
    const startMs = Date.now();
    let frameId;
    const drawFrame = () => {
      const fraction = Math.min(1, (Date.now() - startMs) / ANIMATION_DURATION_MS);
      setMovedCamera(interpolateCamera(animation.start, animation.end, easeOut(fraction)));
      if (fraction < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    };
    frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [animation]);

  const updateCamera = (getNextCamera) => {
    setAnimation(null);
    setMovedCamera((previousCamera) => getNextCamera(previousCamera ?? baseCamera));
  };

  const moveToRegion = (region, { isAnimated }) => {
    if (isAnimated && camera) {
      setAnimation({ start: camera, end: getCameraForRegion(region, size) });
      return;
    }
    setAnimation(null);
    setMovedCamera(null);
    setStoppedCamera(null);
    setBaseRegion(region);
  };

  return { camera, settledCamera, updateCamera, moveToRegion };
};
