/** The colours of the base map, for the MapView implementations that can be styled. */
export const MAP_PALETTES = {
  light: {
    land: '#EDEFE9',
    water: '#C5DAF1',
    road: '#FFFFFF',
    border: '#B4BAC4',
    label: '#556073',
    markerOutline: '#FFFFFF',
  },
  dark: {
    land: '#1D2838',
    water: '#0A1424',
    road: '#2E3C52',
    border: '#46546B',
    label: '#9DA9BC',
    markerOutline: '#151D2C',
  },
};

export const POLYLINE_WIDTH = 4;
export const AREA_OUTLINE_WIDTH = 1;

export const getAreaFillColor = (color) => `${color}26`;
export const getAreaOutlineColor = (color) => `${color}99`;

const DOT_SIZE = 18;
const DEFAULT_MARKER_SIZE = 34;
const SELECTED_MARKER_SCALE = 1.3;
const MARKER_FRAME_PADDING = 7;
const MIN_TOUCH_TARGET_SIZE = 44;

export const getMarkerDiameter = ({ icon, count, size, isSelected }) =>
  Math.round(
    (size ?? (icon || count ? DEFAULT_MARKER_SIZE : DOT_SIZE)) *
      (isSelected ? SELECTED_MARKER_SCALE : 1),
  );

/** Returns the side of the square that holds a marker with its shadow and selection ring. */
export const getMarkerFrameSize = (marker) =>
  Math.max(MIN_TOUCH_TARGET_SIZE, getMarkerDiameter(marker) + 2 * MARKER_FRAME_PADDING);

/** Dots are drawn below the other markers, and the selected marker above them. */
export const getMarkerZIndex = ({ icon, count, isSelected }) => {
  if (isSelected) {
    return 3;
  }
  return icon || count ? 2 : 1;
};
