export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toNativeRegion = (region) => ({
  ...toCoordinate(region),
  latitudeDelta: region.latDelta,
  longitudeDelta: region.lonDelta,
});

export const toCornerCoordinates = ({ lat, lon, latDelta, lonDelta }) => [
  toCoordinate({ lat: lat - latDelta / 2, lon: lon - lonDelta / 2 }),
  toCoordinate({ lat: lat + latDelta / 2, lon: lon + lonDelta / 2 }),
];

export const fromNativeRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  lat: latitude,
  lon: longitude,
  latDelta: latitudeDelta,
  // Google Maps reports a negative span when the viewport contains the antimeridian.
  lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
});
