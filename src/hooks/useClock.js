import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from './useAppContext';

/**
 * Returns `selectValue(nowMs)` for a clock that ticks once a minute. The value must be a primitive;
 * the component re-renders only when it changes.
 */
export const useClockValue = (selectValue) => {
  const { clock } = useStores();
  const subscribe = useCallback(
    (onChange) => clock.subscribe((state) => state.nowMs, onChange),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getRawState().nowMs));
};

/** Returns epoch milliseconds, at most one minute old, and re-renders once a minute. */
export const useNow = () => useClockValue((nowMs) => nowMs);
