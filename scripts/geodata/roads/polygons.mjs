const BANDS_PER_DEGREE = 100;

const getBandIndex = (lat) => Math.floor(lat * BANDS_PER_DEGREE);

/**
 * Returns a point-in-polygon test, by the even-odd rule, over all rings of GeoJSON `features`.
 * Segments are indexed by latitude, because Eurasia's coastline is one ring of 140,000 points.
 */
export const createContainmentTest = (features) => {
  const segmentsByBand = new Map();
  const rings = features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  );
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [south, north] = ring.slice(index - 1, index + 1).sort(([, a], [, b]) => a - b);
      for (let band = getBandIndex(south[1]); band <= getBandIndex(north[1]); band += 1) {
        if (!segmentsByBand.has(band)) {
          segmentsByBand.set(band, []);
        }
        segmentsByBand.get(band).push([...south, ...north]);
      }
    }
  }

  return ({ lat, lon }) => {
    const crossings = (segmentsByBand.get(getBandIndex(lat)) ?? []).filter(
      ([southLon, southLat, northLon, northLat]) =>
        southLat <= lat &&
        lat < northLat &&
        southLon + ((northLon - southLon) * (lat - southLat)) / (northLat - southLat) < lon,
    );
    return crossings.length % 2 === 1;
  };
};
