import fc from 'fast-check';

import { buildDeviation, buildGeometry, buildSituation } from '../../../../test/fixtures/traffic';
import { getDistanceM, getDistanceToLineM, isValidPoint } from '../../../domain/distance';
import { TRAFFIC_CATEGORIES } from '../../../domain/trafficIncidents';
import { buildRequestBody } from '../buildRequestBody';
import { parseSituation } from '../parseSituation';

const OPTIONS = { seed: 1, numRuns: 500 };

const createDegrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);

const createPoints = (minLat, maxLat, minLon, maxLon) =>
  fc.record({ lat: createDegrees(minLat, maxLat), lon: createDegrees(minLon, maxLon) });

it('returns null or complete incidents when any field holds arbitrary JSON', () => {
  const fieldNames = [...Object.keys(buildDeviation()), 'EndTime', 'Suspended', 'WebLink'];
  const wkt = fc.record({ WGS84: fc.oneof(fc.jsonValue(), fc.stringMatching(/^[(), .\d-]+$/)) });
  const deviations = fc
    .dictionary(
      fc.constantFrom(...fieldNames),
      fc.oneof(fc.jsonValue(), fc.record({ Point: wkt, Line: wkt })),
    )
    .map(buildDeviation);
  const situations = fc.oneof(
    fc.jsonValue(),
    fc.array(fc.oneof(deviations, fc.jsonValue())).map((items) => buildSituation(items)),
  );
  const isCompleteIncident = (incident) =>
    [incident, ...incident.lines.flat()].every(isValidPoint) &&
    [1, 2, 3, 4, 5].includes(incident.severity) &&
    TRAFFIC_CATEGORIES.includes(incident.category) &&
    ['id', 'type', 'message', 'startTime', 'url'].every((key) => typeof incident[key] === 'string');

  fc.assert(
    fc.property(situations, (situation) => {
      const incidents = parseSituation(situation, Date.now()) ?? [];

      expect(incidents.every(isCompleteIncident)).toBe(true);
    }),
    OPTIONS,
  );
});

it('keeps every original vertex within 51 m of the simplified line', () => {
  const lines = fc.array(createPoints(58, 58.002, 12, 12.004), { minLength: 2, maxLength: 40 });

  fc.assert(
    fc.property(lines, (line) => {
      const deviation = buildDeviation({ Geometry: buildGeometry(line[0], line) });
      const [incident] = parseSituation(buildSituation([deviation]), Date.now());

      const distancesM = line.map((vertex) => getDistanceToLineM(vertex, incident.lines[0]));
      expect(Math.max(...distancesM)).toBeLessThan(51);
    }),
    OPTIONS,
  );
});

it('sends a circle with 2 decimals that contains the requested circle', () => {
  fc.assert(
    fc.property(createPoints(0, 80, 0, 40), fc.nat(50_000), (centre, radiusM) => {
      const body = buildRequestBody('key', [{ ...centre, radiusM }]);

      const [, lon, lat, sentRadiusM] = body
        .match(/value="(\d+(?:\.\d\d?)?) (\d+(?:\.\d\d?)?)" radius="(\d+)m"/)
        .map(Number);
      expect(sentRadiusM).toBeGreaterThanOrEqual(radiusM + getDistanceM(centre, { lat, lon }));
    }),
    OPTIONS,
  );
});
