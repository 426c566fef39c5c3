import { createContext, useContext } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';
import { useAppTheme } from './useAppearance';
import { useRefreshVisibleQueries } from './useVisibleQueries';

/** True inside a tab, where the tab bar and not the screen covers the bottom safe area. */
export const IsAboveTabBarContext = createContext(false);

/** Returns the `contentContainerStyle` of a screen's ScrollView or list. */
export const useContentPadding = () => {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(IsAboveTabBarContext) ? 0 : insets.bottom;
  return { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen + bottomInset };
};

/** Returns a `refreshControl` element that refreshes the focused screen's queries. */
export const useRefreshControl = () => {
  const { colors } = useAppTheme();
  const { isRefreshing, refreshQueries } = useRefreshVisibleQueries();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
