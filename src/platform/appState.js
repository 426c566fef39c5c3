import { AppState } from 'react-native';

// iOS reports `inactive` while a system prompt covers the app, which is still visible then.
const isForeground = (state) => state !== 'background';

export const appState = {
  /** Calls `listener` with whether the app is in the foreground, at first and on each change. */
  subscribe: (listener) => {
    let wasForeground = isForeground(AppState.currentState);
    listener(wasForeground);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForeground(state) !== wasForeground) {
        wasForeground = isForeground(state);
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
