import PropTypes from 'prop-types';

export const pointFields = { lat: PropTypes.number.isRequired, lon: PropTypes.number.isRequired };

export const pointPropType = PropTypes.shape(pointFields);

export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);

export const typographyPropType = PropTypes.objectOf(
  PropTypes.shape({
    fontSize: PropTypes.number.isRequired,
    lineHeight: PropTypes.number.isRequired,
  }),
);

export const sourceNamePropType = PropTypes.oneOf([
  'police',
  'traffic',
  'weather',
  'news',
  'markets',
]);

export const sourceQueryPropType = PropTypes.shape({
  data: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  fetchedAt: PropTypes.string,
  errorCode: PropTypes.string,
  retryAtMs: PropTypes.number,
  isFetching: PropTypes.bool.isRequired,
  retry: PropTypes.func.isRequired,
});

export const placePropType = PropTypes.shape({
  ...pointFields,
  name: PropTypes.string.isRequired,
  countryCode: PropTypes.string.isRequired,
  municipality: PropTypes.string,
  county: PropTypes.string,
  kind: PropTypes.oneOf(['gps', 'search', 'home']),
  matchedName: PropTypes.string,
});

export const policeEventPropType = PropTypes.shape({
  ...pointFields,
  id: PropTypes.number.isRequired,
  datetime: PropTypes.string.isRequired,
  occurredAt: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  summary: PropTypes.string.isRequired,
  type: PropTypes.string.isRequired,
  locationName: PropTypes.string.isRequired,
  locationPrecision: PropTypes.oneOf(['municipality', 'county']).isRequired,
  county: PropTypes.string,
  url: PropTypes.string.isRequired,
  distanceM: PropTypes.number,
  isOwnMunicipality: PropTypes.bool,
});

export const trafficIncidentPropType = PropTypes.shape({
  ...pointFields,
  id: PropTypes.string.isRequired,
  type: PropTypes.string.isRequired,
  category: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  severity: PropTypes.number.isRequired,
  startTime: PropTypes.string.isRequired,
  endTime: PropTypes.string,
  lines: PropTypes.arrayOf(PropTypes.arrayOf(pointPropType)).isRequired,
  roadNumber: PropTypes.string,
  locationDescription: PropTypes.string,
  isRoadClosed: PropTypes.bool.isRequired,
  isLongTerm: PropTypes.bool.isRequired,
  url: PropTypes.string.isRequired,
  distanceM: PropTypes.number,
});

export const articlePropType = PropTypes.shape({
  url: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  domain: PropTypes.string.isRequired,
  seenAt: PropTypes.string.isRequired,
  language: PropTypes.string,
  sourceCountry: PropTypes.string,
  scope: PropTypes.oneOf(['local', 'national', 'international']).isRequired,
  lat: PropTypes.number,
  lon: PropTypes.number,
  placeName: PropTypes.string,
});

export const hourPointPropType = PropTypes.shape({
  time: PropTypes.string.isRequired,
  tempC: PropTypes.number,
  windMs: PropTypes.number,
  gustMs: PropTypes.number,
  windDirDeg: PropTypes.number,
  humidityPct: PropTypes.number,
  precipMmH: PropTypes.number,
  symbol: PropTypes.number,
});

const localizedTextPropType = PropTypes.shape({
  sv: PropTypes.string.isRequired,
  en: PropTypes.string.isRequired,
});

export const weatherWarningPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  level: PropTypes.oneOf(['yellow', 'orange', 'red']).isRequired,
  title: localizedTextPropType.isRequired,
  areaName: localizedTextPropType.isRequired,
  descriptions: PropTypes.arrayOf(
    PropTypes.shape({ title: localizedTextPropType, text: localizedTextPropType }),
  ).isRequired,
  startTime: PropTypes.string.isRequired,
  endTime: PropTypes.string,
  publishedAt: PropTypes.string.isRequired,
  geometries: PropTypes.arrayOf(PropTypes.shape({ type: PropTypes.string })).isRequired,
});

/** Returns the type of a screen's `route` prop, given the types of its params. */
export const createRoutePropType = (paramTypes) =>
  PropTypes.shape({ params: PropTypes.shape(paramTypes) });
