import { XMLParser } from 'fast-xml-parser';

import { createTestHttpClient, TEST_CONFIG } from '../../../../test/fakes/createTestHttpClient';
import {
  buildDeviation,
  buildGeometry,
  buildSituation,
  buildSituationResponse,
} from '../../../../test/fixtures/traffic';
import { selectLocalIncidents } from '../../../domain/trafficIncidents';
import { createTrafficSource } from '..';

const CIRCLE = { lat: 59.329312, lon: 18.068591, radiusM: 25_000 };
const EMPTY_RESPONSE = { body: buildSituationResponse([]) };

const createSource = (response, configOverrides) => {
  const { httpClient, requests } = createTestHttpClient(() => response);
  const config = { ...TEST_CONFIG, ...configOverrides };
  return { traffic: createTrafficSource({ httpClient, config }), requests };
};

const captureRequests = async (options, configOverrides) => {
  const { traffic, requests } = createSource(EMPTY_RESPONSE, configOverrides);
  await traffic.fetchIncidents(options);
  return requests;
};

const parseBody = ({ body }) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(body).REQUEST;

const buildErrorBody = (source) => ({
  RESPONSE: { RESULT: [{ ERROR: { SOURCE: source, MESSAGE: 'Refused' } }] },
});

describe('request', () => {
  it('posts a Situation 1.6 query as XML', async () => {
    const [request] = await captureRequests();

    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.trafikinfo.trafikverket.se/v2/data.json',
      headers: { 'Content-Type': 'text/xml' },
    });
    expect(parseBody(request).QUERY).toMatchObject({
      objecttype: 'Situation',
      namespace: 'road.trafficinfo',
      schemaversion: '1.6',
    });
  });

  it('matches points and lines in a circle with a rounded centre and a wider radius', async () => {
    const [request] = await captureRequests({ circles: [CIRCLE] });

    const circle = { shape: 'center', value: '18.07 59.33', radius: '25800m' };
    expect(parseBody(request).QUERY.FILTER.OR).toEqual({
      WITHIN: { name: 'Deviation.Geometry.Point.WGS84', ...circle },
      INTERSECTS: { name: 'Deviation.Geometry.Line.WGS84', ...circle },
    });
  });

  it('includes the lines when it has circles', async () => {
    const [request] = await captureRequests({ circles: [CIRCLE] });

    expect(parseBody(request).QUERY.INCLUDE).toContain('Deviation.Geometry.Line.WGS84');
  });

  it('carries 100 circles in one request', async () => {
    const circles = Array.from({ length: 100 }, (_, index) => ({
      ...CIRCLE,
      lat: 56 + index / 10,
    }));

    const requests = await captureRequests({ circles });

    expect(requests.map((request) => parseBody(request).QUERY.FILTER.OR.WITHIN.length)).toEqual([
      100,
    ]);
  });

  it('has no filter and no lines without circles', async () => {
    const [request] = await captureRequests({ circles: [] });

    expect(request.body).not.toMatch(/FILTER|Geometry\.Line/);
  });

  it.each(['a&b"c<d>\'e', 'a&amp;b', 'true'])('preserves the API key %s', async (apiKey) => {
    const [request] = await captureRequests({}, { trafikverketApiKey: apiKey });

    expect(parseBody(request).LOGIN).toEqual({ authenticationkey: apiKey });
  });

  it('escapes & and " in the API key', async () => {
    const [request] = await captureRequests({}, { trafikverketApiKey: 'a&b"c' });

    expect(request.body).toContain('authenticationkey="a&amp;b&quot;c"');
  });

  it.each([undefined, ' '])('is not sent when the API key is %p', async (trafikverketApiKey) => {
    const { traffic, requests } = createSource(EMPTY_RESPONSE, { trafikverketApiKey });

    await expect(traffic.fetchIncidents()).rejects.toMatchObject({ code: 'not_configured' });
    expect(requests).toEqual([]);
  });
});

describe('response', () => {
  const fetchIncidents = (response) => createSource(response).traffic.fetchIncidents();

  it('is a complete empty result when no situation matches', async () => {
    expect(await fetchIncidents(EMPTY_RESPONSE)).toEqual({ incidents: [], isComplete: true });
  });

  it('is an empty result and no error when every situation is suspended', async () => {
    const body = buildSituationResponse([buildSituation([buildDeviation({ Suspended: true })])]);

    expect((await fetchIncidents({ body })).incidents).toEqual([]);
  });

  it('is incomplete with status 206', async () => {
    const result = await fetchIncidents({
      status: 206,
      body: buildSituationResponse([buildSituation()]),
    });

    expect(result).toMatchObject({ incidents: [{ id: 'situation-1' }], isComplete: false });
  });

  it('skips a malformed situation', async () => {
    const body = buildSituationResponse([null, buildSituation()]);

    expect((await fetchIncidents({ body })).incidents).toHaveLength(1);
  });

  it('yields a local incident for a 40 km line that crosses the circle, its point outside', async () => {
    const line = [
      { lat: 59.5, lon: 17.71 },
      { lat: 59.5, lon: 18.42 },
    ];
    const deviation = buildDeviation({ Geometry: buildGeometry(line[0], line) });
    const body = buildSituationResponse([buildSituation([deviation])]);

    const { incidents } = await fetchIncidents({ body });

    const { currentIncidents } = selectLocalIncidents(incidents, CIRCLE, Date.now());
    expect(currentIncidents.map(({ distanceM }) => Math.round(distanceM / 1000))).toEqual([19]);
  });

  it.each([
    [
      'a Security ERROR with status 401',
      { status: 401, body: buildErrorBody('Security') },
      'unauthorized',
    ],
    ['a Security ERROR with status 200', { body: buildErrorBody('Security') }, 'unauthorized'],
    ['another ERROR with status 200', { body: buildErrorBody('Request') }, 'invalid_response'],
    [
      'an ERROR with status 206',
      { status: 206, body: buildErrorBody('Request') },
      'invalid_response',
    ],
    ['an ERROR with status 400', { status: 400, body: buildErrorBody('Request') }, 'http'],
    ['status 403', { status: 403 }, 'unauthorized'],
    ['an HTML page', { body: '<html lang="sv"></html>' }, 'invalid_response'],
    ['only malformed situations', { body: buildSituationResponse([{}]) }, 'invalid_response'],
    ['a timeout', { failure: 'timeout' }, 'timeout'],
  ])('rejects for %s', async (_, response, code) => {
    await expect(fetchIncidents(response)).rejects.toMatchObject({ code });
  });
});
