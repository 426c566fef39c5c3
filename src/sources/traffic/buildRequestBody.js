import XMLBuilder from 'fast-xml-builder';

import { roundPoint } from '../../domain/distance';

// `roundPoint` moves a centre by at most 790 m. The margin is constant, because the exact
// displacement would disclose the unrounded position.
const ROUNDING_MARGIN_M = 800;

const POINT_FIELD = 'Deviation.Geometry.Point.WGS84';
const LINE_FIELD = 'Deviation.Geometry.Line.WGS84';

// One path that schema 1.6 lacks fails the whole query with status 400.
const FIELDS = [
  'Id',
  'Deleted',
  'Deviation.CreationTime',
  'Deviation.EndTime',
  'Deviation.Header',
  'Deviation.Id',
  'Deviation.LocationDescriptor',
  'Deviation.ManagedCause',
  'Deviation.Message',
  'Deviation.MessageCode',
  'Deviation.MessageCodeValue',
  'Deviation.MessageType',
  'Deviation.RoadNumber',
  'Deviation.SeverityCode',
  'Deviation.StartTime',
  'Deviation.Suspended',
  'Deviation.WebLink',
  POINT_FIELD,
];

const buildCircleCondition = (circle, field) => {
  const { lat, lon } = roundPoint(circle);
  return {
    '@_name': field,
    '@_shape': 'center',
    '@_value': `${lon} ${lat}`,
    '@_radius': `${Math.ceil(circle.radiusM) + ROUNDING_MARGIN_M}m`,
  };
};

const buildCircleQuery = (circles) => ({
  FILTER: {
    OR: {
      WITHIN: circles.map((circle) => buildCircleCondition(circle, POINT_FIELD)),
      INTERSECTS: circles.map((circle) => buildCircleCondition(circle, LINE_FIELD)),
    },
  },
  INCLUDE: [...FIELDS, LINE_FIELD],
});

/**
 * Returns the XML of a Situation query. Without `circles` it covers the whole country and omits
 * the lines, which make up most of an 11 MB response.
 */
export const buildRequestBody = (apiKey, circles) =>
  new XMLBuilder({
    ignoreAttributes: false,
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
  }).build({
    REQUEST: {
      LOGIN: { '@_authenticationkey': apiKey },
      QUERY: {
        '@_objecttype': 'Situation',
        '@_namespace': 'road.trafficinfo',
        '@_schemaversion': '1.6',
        ...(circles.length > 0 ? buildCircleQuery(circles) : { INCLUDE: FIELDS }),
      },
    },
  });
