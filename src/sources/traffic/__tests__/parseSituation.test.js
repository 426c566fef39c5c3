import { buildDeviation, buildSituation } from '../../../../test/fixtures/traffic';
import { DAY_MS, HOUR_MS } from '../../../lib/durations';
import { parseSituation } from '../parseSituation';

const NOW_MS = Date.parse('2027-03-04T12:00:00Z');
const ACCIDENT = { MessageType: 'Olycka', MessageCode: 'Olycka', MessageCodeValue: 'accident' };
const ROAD_CLOSURE = {
  MessageType: 'Trafikmeddelande',
  MessageCode: 'Vägen avstängd',
  MessageCodeValue: 'roadClosed',
};

const getTimestamp = (offsetMs) => new Date(NOW_MS + offsetMs).toISOString();

const parseDeviations = (...overrides) => {
  const deviations = overrides.map((fields) =>
    buildDeviation({ StartTime: getTimestamp(-HOUR_MS), ...fields }),
  );
  return parseSituation(buildSituation(deviations), NOW_MS);
};

const parseIncident = (...overrides) => parseDeviations(...overrides)[0];

describe('merging', () => {
  it('yields one accident for a lane closure and an accident', () => {
    const laneClosure = { MessageType: 'Trafikmeddelande', MessageCode: 'Körfältsavstängningar' };

    expect(parseDeviations(laneClosure, { ...ACCIDENT, Message: 'Två bilar.' })).toMatchObject([
      { id: 'situation-1', type: 'Olycka', category: 'accident', message: 'Två bilar.' },
    ]);
  });

  it('takes the type from the cause and the category from the closure', () => {
    expect(parseIncident(ROAD_CLOSURE, { ManagedCause: true })).toMatchObject({
      type: 'Vägarbete',
      category: 'closure',
      isRoadClosed: true,
    });
  });

  it('takes the highest severity of the deviations that remain', () => {
    const incident = parseIncident(
      { SeverityCode: 2 },
      { SeverityCode: 4 },
      { SeverityCode: 5, Suspended: true },
    );

    expect(incident.severity).toBe(4);
  });

  it('ignores an accident that has ended', () => {
    expect(parseIncident({ ...ACCIDENT, EndTime: getTimestamp(-1) }, {}).category).toBe(
      'roadworks',
    );
  });

  it('spans the periods of its deviations, in UTC', () => {
    const incident = parseIncident(
      { StartTime: '2027-03-04T09:00:00.000+01:00', EndTime: '2027-03-04T15:00:00.000+01:00' },
      { StartTime: '2027-03-04T10:00:00.000+01:00', EndTime: '2027-03-04T18:00:00.000+01:00' },
    );

    expect(incident).toMatchObject({
      startTime: '2027-03-04T08:00:00.000Z',
      endTime: '2027-03-04T17:00:00.000Z',
    });
  });

  it.each([
    ['Hinder', 'Djur på vägen', 'Djur på vägen', 'obstacle'],
    ['Hinder', undefined, 'Hinder', 'obstacle'],
    ['Vägarbete', 'Beläggningsarbete', 'Vägarbete', 'roadworks'],
    ['Färjor', 'Färja', 'Färjor', 'ferry'],
    [undefined, undefined, 'Trafikmeddelande', 'other'],
  ])('maps %s and %s to type %s, category %s', (MessageType, MessageCode, type, category) => {
    expect(parseIncident({ MessageType, MessageCode })).toMatchObject({ type, category });
  });
});

describe('validity', () => {
  it.each([
    ['suspended', { Suspended: true }],
    ['ended', { EndTime: getTimestamp(-1) }],
  ])('yields no incident for a deviation that is %s', (_, fields) => {
    expect(parseDeviations(fields)).toEqual([]);
  });

  it('yields no incident for a deleted situation', () => {
    expect(parseSituation(buildSituation(undefined, { Deleted: true }), NOW_MS)).toEqual([]);
  });

  it('keeps a planned deviation, which a later trip can pass', () => {
    expect(parseDeviations({ StartTime: getTimestamp(DAY_MS) })).toHaveLength(1);
  });

  it.each([
    ['roadworks of exactly 7 days', { StartTime: getTimestamp(-7 * DAY_MS) }, false],
    ['older roadworks', { StartTime: getTimestamp(-7 * DAY_MS - 1) }, true],
    ['an older accident', { ...ACCIDENT, StartTime: getTimestamp(-9 * DAY_MS) }, false],
  ])('sets isLongTerm for %s', (_, fields, isLongTerm) => {
    expect(parseIncident(fields).isLongTerm).toBe(isLongTerm);
  });
});

describe('absent fields', () => {
  it('keeps a deviation without severity, end time and road number', () => {
    const incident = parseIncident({ SeverityCode: undefined, RoadNumber: undefined });

    expect(incident).toMatchObject({ severity: 1, endTime: null, roadNumber: null });
  });

  it.each([
    ['Header', { Header: 'Leden' }, 'Leden'],
    ['LocationDescriptor', { LocationDescriptor: 'Vid bron' }, 'Vid bron'],
    ['MessageCode', { LocationDescriptor: undefined, MessageCode: 'Broarbete' }, 'Broarbete'],
  ])('falls back to %s for the message', (_, fields, message) => {
    expect(parseIncident({ Message: undefined, ...fields }).message).toBe(message);
  });

  it('falls back to CreationTime for the start', () => {
    const creationTime = getTimestamp(-DAY_MS);

    expect(parseIncident({ StartTime: undefined, CreationTime: creationTime }).startTime).toBe(
      creationTime,
    );
  });

  it.each([
    ['http://ferry.example/route', 'http://ferry.example/route'],
    ['file:///route', 'https://www.trafikverket.se/trafikinformation/vag/'],
    [undefined, 'https://www.trafikverket.se/trafikinformation/vag/'],
  ])('links WebLink %s to %s', (WebLink, url) => {
    expect(parseIncident({ WebLink }).url).toBe(url);
  });
});

describe('geometry', () => {
  const withLine = (wkt) => ({ Geometry: { Line: { WGS84: wkt } } });

  it("uses a sibling's point", () => {
    expect(parseIncident({ ...ACCIDENT, Geometry: undefined }, {})).toMatchObject({ lat: 57.72 });
  });

  it('yields no incident without any geometry', () => {
    expect(parseDeviations({ Geometry: undefined })).toEqual([]);
  });

  it('reports an unreadable geometry as malformed', () => {
    expect(
      parseDeviations({ Geometry: { Point: { WGS84: 'POINT (674744 6577053)' } } }),
    ).toBeNull();
  });

  it.each(['POINT (12.5 58.25 41.2)', 'POINT Z (12.5 58.25 41.2)'])('parses %s', (wkt) => {
    const incident = parseIncident({ Geometry: { Point: { WGS84: wkt } } });

    expect(incident).toMatchObject({ lat: 58.25, lon: 12.5 });
  });

  it('uses the start of the line when there is no point', () => {
    expect(parseIncident(withLine('LINESTRING (12 58, 13 59)'))).toMatchObject({
      lat: 58,
      lon: 12,
    });
  });

  it('keeps the parts of a multi-line separate', () => {
    const { lines } = parseIncident(withLine('MULTILINESTRING ((12 58, 13 58), (14 59, 15 59))'));

    expect(lines.map((line) => line.map(({ lon }) => lon))).toEqual([
      [12, 13],
      [14, 15],
    ]);
  });

  it('keeps one copy of a line that siblings share', () => {
    const fields = withLine('LINESTRING (12 58, 13 59)');

    expect(parseIncident(fields, fields).lines).toHaveLength(1);
  });

  it('drops vertices within 50 m of the previous one, except the last', () => {
    const { lines } = parseIncident(
      withLine('LINESTRING (12 58, 12 58.0002, 12 58.001, 12 58.0011)'),
    );

    expect(lines[0].map(({ lat }) => lat)).toEqual([58, 58.001, 58.0011]);
  });
});
