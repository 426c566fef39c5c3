import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks';

/** Returns the style of a round button that floats on the map, below the status bar. */
export const useFloatingButtonStyle = () => {
  const { colors } = useAppTheme();
  return {
    position: 'absolute',
    top: useSafeAreaInsets().top + 8,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
};
