const setColor = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hideFeature = (featureType) => ({ featureType, stylers: [{ visibility: 'off' }] });

/** Returns a Google Maps JSON style in the colours of `palette`. Later rules override earlier ones. */
export const createGoogleMapStyle = (palette) => [
  setColor('all', 'geometry', palette.land),
  setColor('all', 'labels.text.fill', palette.label),
  setColor('all', 'labels.text.stroke', palette.land),
  setColor('administrative', 'geometry.stroke', palette.border),
  setColor('road', 'geometry', palette.road),
  setColor('water', 'geometry', palette.water),
  hideFeature('poi'),
  hideFeature('transit'),
];
