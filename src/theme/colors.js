export const LIGHT_COLORS = {
  background: '#F2F4F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EBF1',
  surfaceSelected: '#FFFFFF',
  divider: '#E1E5EC',
  text: '#0E1726',
  textSecondary: '#556073',
  primary: '#0B57D0',
  onPrimary: '#FFFFFF',
  primaryInverse: '#7DB4FF',
  police: '#2450D8',
  traffic: '#A44504',
  news: '#7136C9',
  success: '#0B7044',
  warning: '#845600',
  danger: '#B82822',
};

export const DARK_COLORS = {
  background: '#0A0F1A',
  surface: '#151D2C',
  surfaceVariant: '#222D40',
  surfaceSelected: '#3A4863',
  divider: '#253046',
  text: '#F1F4F9',
  textSecondary: '#9DA9BC',
  primary: '#7DB4FF',
  onPrimary: '#06142B',
  primaryInverse: '#0B57D0',
  police: '#8FAEFF',
  traffic: '#FFA55C',
  news: '#C3A2FF',
  success: '#55D69A',
  warning: '#FFCB57',
  danger: '#FF8B84',
};

/** Colours that are equal in both themes. The `gradient` ones are drawn on top of GRADIENTS. */
export const FIXED_COLORS = {
  brandNavy: '#0B2A63',
  brandSun: '#FFCB45',
  noForecast: '#8A94A6',
  yellowWarning: '#FFD43B',
  orangeWarning: '#FF9433',
  redWarning: '#D92D20',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F0F4FB',
  onGradientAccent: '#BFE3FF',
  gradientPanel: '#06142B2E',
  gradientTrack: '#FFFFFF2E',
  backdrop: '#03081299',
  shadow: '#06142B33',
};

export const GRADIENTS = {
  clear: ['#1257B8', '#1F6BC8'],
  cloud: ['#465568', '#5A6B82'],
  rain: ['#2B4058', '#44617F'],
  snow: ['#35507E', '#4F6E9C'],
  night: ['#0C1636', '#263766'],
  news: ['#3D1C7A', '#7136C9'],
  brand: ['#071633', '#0B3A8C', '#1257B8'],
};

/** Returns a #RRGGBB colour at 13% opacity: the fill of a badge or tag of that colour. */
export const getFillColor = (color) => `${color}21`;

export const getTemperatureColor = (tempC) => {
  const roundedTempC = Math.round(tempC);
  if (roundedTempC <= -10) return '#6C5CE0';
  if (roundedTempC <= 0) return '#3D8BEB';
  if (roundedTempC <= 9) return '#22A79A';
  if (roundedTempC <= 19) return '#E0A100';
  return '#E2622B';
};
