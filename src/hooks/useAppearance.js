import { useTheme } from '@rneui/themed';
import { useStoreState } from 'pullstate';
import { useWindowDimensions } from 'react-native';

import { TYPOGRAPHY } from '../theme';
import { useStores } from './useAppContext';
import { useSetting } from './useRecords';

/** Returns `{ colors, mode, typography }`. */
export const useAppTheme = () => useTheme().theme;

export const useReducedMotion = () => {
  const isForced = useSetting('forceReducedMotion');
  const isSystemReduced = useStoreState(useStores().system, (state) => state.isMotionReduced);
  return isForced || isSystemReduced;
};

/** Returns the size of body text relative to its default, for layouts that depend on it. */
export const useFontScale = () => {
  const { fontScale } = useWindowDimensions();
  const { body } = useAppTheme().typography;
  return Math.min((fontScale * body.fontSize) / TYPOGRAPHY.body.fontSize, body.maxFontScale);
};

const MIN_COLUMN_LAYOUT_WIDTH = 290;

/** Returns true when text is so large for the screen that columns must stack. */
export const useIsStackedLayout = () =>
  useWindowDimensions().width / useFontScale() < MIN_COLUMN_LAYOUT_WIDTH;
