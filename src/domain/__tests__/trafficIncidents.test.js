import { buildTrafficIncident } from '../../../test/fixtures/traffic';
import { isIncidentActive, selectLocalIncidents, sortIncidents } from '../trafficIncidents';

const PLACE = { lat: 57.72, lon: 11.99 };

const getIds = (incidents) => incidents.map(({ id }) => id);

describe('isIncidentActive', () => {
  it.each([
    ['before the start', '2027-03-04T07:59:00Z', '2027-03-04T16:00:00Z', false],
    ['at the start', '2027-03-04T08:00:00Z', '2027-03-04T16:00:00Z', true],
    ['after the end', '2027-03-04T16:01:00Z', '2027-03-04T16:00:00Z', false],
    ['years later without an end', '2030-01-01T00:00:00Z', null, true],
  ])('checks a time %s', (_, time, endTime, expected) => {
    const incident = buildTrafficIncident({ startTime: '2027-03-04T08:00:00Z', endTime });

    expect(isIncidentActive(incident, Date.parse(time))).toBe(expected);
  });
});

describe('sortIncidents', () => {
  it.each([
    [
      'an accident before a closure',
      { category: 'accident' },
      { category: 'closure', severity: 5 },
    ],
    ['a closure before roadworks', { category: 'closure' }, { severity: 5 }],
    ['roadworks before a long-term closure', {}, { category: 'closure', isLongTerm: true }],
    [
      'a long-term closure before long-term roadworks',
      { category: 'closure', isLongTerm: true },
      { isLongTerm: true, severity: 5 },
    ],
    ['a higher severity first', { severity: 4 }, { severity: 2 }],
    ['a later start first', { startTime: '2027-03-04T09:00Z' }, { startTime: '2027-03-04T08:00Z' }],
  ])('puts %s', (_, firstFields, secondFields) => {
    const incidents = [
      buildTrafficIncident({ id: 'second', ...secondFields }),
      buildTrafficIncident({ id: 'first', ...firstFields }),
    ];

    expect(getIds(sortIncidents(incidents))).toEqual(['first', 'second']);
  });
});

describe('selectLocalIncidents', () => {
  const selectIncidents = (...overrides) =>
    selectLocalIncidents(overrides.map(buildTrafficIncident), PLACE, Date.now());

  it('omits an incident beyond 25 km', () => {
    const { currentIncidents } = selectIncidents({ id: 'near', lat: 57.94 }, { lat: 57.95 });

    expect(getIds(currentIncidents)).toEqual(['near']);
  });

  it.each([
    ['has ended since it was cached', { endTime: '2020-01-01T00:00:00Z' }],
    ['has not started', { startTime: '2099-01-01T00:00:00Z' }],
  ])('omits an incident that %s', (_, fields) => {
    expect(selectIncidents(fields).currentIncidents).toEqual([]);
  });

  it('separates long-term incidents', () => {
    expect(selectIncidents({ id: 'old', isLongTerm: true }, { id: 'new' })).toMatchObject({
      currentIncidents: [{ id: 'new' }],
      longTermIncidents: [{ id: 'old' }],
    });
  });
});
