/** Place search and reverse geocoding run on the device, so no query or position leaves it. */
export const createGeocodeSource = ({ gazetteer }) => ({
  searchPlaces: async (query, options) => gazetteer.searchPlaces(query, options),
  findNearestPlace: async (point) => gazetteer.findNearestPlace(point),
  findPlacesWithin: async (point, radiusM) => gazetteer.findPlacesWithin(point, radiusM),
});
