import { focusManager, onlineManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { MINUTE_MS } from '../lib/durations';

/** Keeps the stores and TanStack Query in step with the device. Returns a function that stops it. */
export const subscribeToDevice = ({ stores, actions, queryClient, services }) => {
  let clockTimer;
  const updateClock = () => stores.clock.replace({ nowMs: Date.now() });
  const updateSystem = (changes) =>
    stores.system.replace({ ...stores.system.getRawState(), ...changes });

  const unsubscribeFromConnectivity = services.connectivity.subscribe((isConnected) => {
    // `isConnected` is null while unknown, which does not count as offline.
    const isOffline = isConnected === false;
    onlineManager.setOnline(!isOffline);
    updateSystem({ isOffline });
  });

  const unsubscribeFromAppState = services.appState.subscribe((isForeground) => {
    focusManager.setFocused(isForeground);
    clearInterval(clockTimer);
    if (isForeground) {
      updateClock();
      clockTimer = setInterval(updateClock, MINUTE_MS);
      actions.refreshDevicePlace();
    } else {
      // Requests that wait in a provider's queue would otherwise be sent in the background.
      queryClient.cancelQueries();
    }
  });

  const setMotionReduced = (isMotionReduced) => updateSystem({ isMotionReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
  const motionListener = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setMotionReduced,
  );

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromAppState();
    motionListener.remove();
    clearInterval(clockTimer);
  };
};
