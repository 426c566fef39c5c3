import { XMLParser } from 'fast-xml-parser';

import { getDistanceM } from '../../../src/domain/distance';
import { listTrafficSituations } from '../listTrafficSituations';

const parseQuery = (body) => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => name === 'WITHIN',
  });
  const query = parser.parse(body).REQUEST.QUERY;
  const circles = query.FILTER?.OR.WITHIN.map(({ value, radius }) => {
    const [lon, lat] = value.split(' ').map(Number);
    return { lat, lon, radiusM: parseFloat(radius) };
  });
  return { circles, includesLines: query.INCLUDE.includes('Deviation.Geometry.Line.WGS84') };
};

const formatPosition = ({ lat, lon }) => `${lon.toFixed(6)} ${lat.toFixed(6)}`;

const toRawSituation = (situation, includesLines) => {
  const { id, line } = situation;
  const sharedFields = {
    Message: situation.message,
    SeverityCode: situation.severityCode,
    StartTime: new Date(situation.startMs).toISOString(),
    EndTime: new Date(situation.endMs).toISOString(),
    RoadNumber: situation.roadNumber,
    LocationDescriptor: situation.description,
    Geometry: {
      Point: { WGS84: `POINT (${formatPosition(line[0])})` },
      ...(includesLines && {
        Line: { WGS84: `LINESTRING (${line.map(formatPosition).join(', ')})` },
      }),
    },
  };
  return {
    Id: id,
    Deleted: false,
    Deviation: situation.deviations.map((fields, index) => ({
      Id: `${id} ${index}`,
      ManagedCause: index === 0 || undefined,
      ...fields,
      ...sharedFields,
    })),
  };
};

const isInsideCircle = ({ line }, circle) =>
  line.some((point) => getDistanceM(point, circle) <= circle.radiusM);

/** Serves a Situation query: the situations inside its circles, or all when it has none. */
export const handleTrafficRequest = (request, { gazetteer }) => {
  const { circles, includesLines } = parseQuery(request.body);
  const situations = listTrafficSituations(gazetteer, Date.now())
    .filter((situation) => circles?.some((circle) => isInsideCircle(situation, circle)) ?? true)
    .map((situation) => toRawSituation(situation, includesLines));
  return { body: { RESPONSE: { RESULT: [{ Situation: situations }] } } };
};
