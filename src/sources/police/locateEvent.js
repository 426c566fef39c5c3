import { isValidPoint } from '../../domain/distance';
import { readText } from '../../lib/text';

const parseGps = (gps) => {
  const [lat, lon] = (readText(gps) ?? '').split(',').map(parseFloat);
  return isValidPoint({ lat, lon }) ? { lat, lon } : null;
};

const toMunicipalityLocation = (municipality, { lat, lon }) => ({
  locationName: municipality.name,
  locationPrecision: 'municipality',
  county: municipality.county,
  lat,
  lon,
});

/**
 * Returns the location fields of a PoliceEvent, or null when it has no position.
 *
 * The feed's `location` is normally the county and its centre, a median 48 km from the event. The
 * municipality is then only in `title`, after the last comma.
 */
export const locateEvent = (title, location, gazetteer) => {
  const areaName = readText(location?.name) ?? '';
  const gpsPoint = parseGps(location?.gps);

  const locationMunicipality = gazetteer.findMunicipality(areaName);
  if (locationMunicipality) {
    return toMunicipalityLocation(locationMunicipality, gpsPoint ?? locationMunicipality);
  }
  const titleMunicipality = gazetteer.findMunicipality(title.split(',').at(-1).trim());
  if (titleMunicipality) {
    return toMunicipalityLocation(titleMunicipality, titleMunicipality);
  }
  if (!gpsPoint || !areaName) {
    return null;
  }
  const county = gazetteer.findCounty(areaName);
  return { locationName: county ?? areaName, locationPrecision: 'county', county, ...gpsPoint };
};
