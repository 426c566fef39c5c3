import { buildPoliceEvent } from '../../../test/fixtures/police';
import { buildTrafficIncident } from '../../../test/fixtures/traffic';
import {
  buildLocalPoliceSections,
  buildNationalPoliceSections,
  buildTrafficSections,
  filterSections,
} from '../listSections';

const PLACE = { lat: 57.7, lon: 11.97, municipality: 'Göteborg', county: 'Västra Götalands län' };

const keepType = (type) => type;

const listIds = (sections, query = '', category = null) =>
  filterSections(sections, query, category).matchingSections.map(({ kind, entries }) => [
    kind,
    ...entries.map(({ item }) => item.id),
  ]);

describe('police sections', () => {
  it('splits days at midnight in Stockholm, newest first', () => {
    const events = ['2027-07-03T21:59Z', '2027-07-03T22:00Z', '2027-07-04T08:00Z'].map(
      (occurredAt, id) => buildPoliceEvent({ id, occurredAt }),
    );

    expect(listIds(buildNationalPoliceSections(events, null, keepType))).toEqual([
      ['day', 2, 1],
      ['day', 0],
    ]);
  });

  it('puts the rest of the county after the nearby events', () => {
    const events = [
      buildPoliceEvent({ id: 1, locationPrecision: 'county' }),
      buildPoliceEvent({ id: 2 }),
    ];

    expect(listIds(buildLocalPoliceSections(events, PLACE, keepType))).toEqual([
      ['day', 2],
      ['county', 1],
    ]);
  });

  it('matches the county in the national list', () => {
    const sections = buildNationalPoliceSections([buildPoliceEvent()], PLACE, keepType);

    expect(listIds(sections, 'västra götaland')).toEqual([['day', 1001]]);
  });

  it('does not match the county in the local list, where every event shares it', () => {
    const sections = buildLocalPoliceSections([buildPoliceEvent()], PLACE, keepType);

    expect(listIds(sections, 'västra götaland')).toEqual([]);
  });
});

describe('traffic sections', () => {
  const sections = buildTrafficSections(
    {
      currentIncidents: [
        buildTrafficIncident({ id: 'closure', category: 'closure', isRoadClosed: true }),
        buildTrafficIncident({ id: 'roadworks' }),
      ],
      longTermIncidents: [buildTrafficIncident({ id: 'old', isLongTerm: true, message: 'Bro.' })],
    },
    keepType,
  );

  it('orders closures, other current incidents and long-term incidents', () => {
    expect(listIds(sections)).toEqual([
      ['priority', 'closure'],
      ['day', 'roadworks'],
      ['longTerm', 'old'],
    ]);
  });

  it('matches a closure that the type does not name', () => {
    expect(listIds(sections, 'vägen avstängd')).toEqual([['priority', 'closure']]);
  });

  it('applies the query and the category together', () => {
    expect(listIds(sections, 'räcket', 'roadworks')).toEqual([['day', 'roadworks']]);
  });

  it('counts the text matches of every category, selected or not', () => {
    expect(filterSections(sections, 'räcket', 'roadworks').countByCategory).toEqual({
      closure: 1,
      roadworks: 1,
    });
  });
});
