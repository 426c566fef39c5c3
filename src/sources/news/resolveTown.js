import { isInSweden } from '../../domain/countries';
import { getDistanceM, LOCAL_RADIUS_M } from '../../domain/distance';
import { getCountryName, shortenCountyName } from '../../lib/i18n/regionNames';

/**
 * @typedef {object} Town A place with the names under which the news can mention it.
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} isSwedish
 * @property {string[]} ownNames The town's names; abroad, the English one only.
 * @property {string[]} municipalityNames The names of its municipality and of that one's seat.
 * @property {string} regionName Its county, or its country abroad, as written in English.
 */

const listMunicipalityNames = (municipality, gazetteer) => [
  municipality.name,
  municipality.seatName,
  gazetteer.findNearestPlace(municipality).englishName,
];

/** Returns the nearby row that `place.name` names. The nearest row can be one of its districts. */
const findNamedPlace = (place, gazetteer) =>
  gazetteer.searchPlaces(place.name).find((row) => getDistanceM(row, place) <= LOCAL_RADIUS_M);

/** @returns {Town} `place` needs only `name`, `lat` and `lon`; the gazetteer supplies the rest. */
export const resolveTown = (place, gazetteer) => {
  const nearestPlace = gazetteer.findNearestPlace(place);
  const area = place.countryCode ? place : nearestPlace;
  const isNearestPlace = nearestPlace.name === place.name;
  // A device position carries the nearest town's name; its articles belong at that town.
  const { lat, lon } = isNearestPlace ? nearestPlace : place;
  const town = { name: place.name, lat, lon, isSwedish: isInSweden(area) };

  if (!town.isSwedish) {
    const city = isNearestPlace ? nearestPlace : (findNamedPlace(place, gazetteer) ?? nearestPlace);
    return {
      ...town,
      ownNames: [city.englishName],
      municipalityNames: [],
      regionName: getCountryName(area.countryCode, 'en'),
    };
  }
  const municipality = gazetteer.findMunicipality(
    area.municipality ?? nearestPlace.municipality ?? '',
  );
  return {
    ...town,
    ownNames: [place.name, isNearestPlace && nearestPlace.englishName].filter(Boolean),
    municipalityNames: municipality
      ? listMunicipalityNames(municipality, gazetteer).filter(Boolean)
      : [],
    regionName: municipality ? shortenCountyName(municipality.county) : getCountryName('SE', 'en'),
  };
};
