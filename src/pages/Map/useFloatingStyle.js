import { useAppTheme } from '../../hooks';

/** Returns the shadow of a control above the map. On a dark map only an outline is visible. */
export const useFloatingStyle = () => {
  const { colors, mode } = useAppTheme();
  const shadow = `0 2px 8px ${colors.shadow}`;
  return { boxShadow: mode === 'dark' ? `0 0 0 1px ${colors.surfaceSelected}, ${shadow}` : shadow };
};
