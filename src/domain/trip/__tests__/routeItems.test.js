import {
  buildRouteAccident,
  buildRouteIncident,
  DEPART_AT_MS,
  getTimeAfterDeparture,
} from '../../../../test/fixtures/trip';
import { groupRouteItems } from '../routeItems';

const buildEvents = (type, agesH) =>
  agesH.map((ageH) =>
    buildRouteAccident({
      id: ageH,
      type,
      occurredAt: getTimeAfterDeparture(-ageH),
      routeDistanceM: 20_000,
    }),
  );

const groupRecords = (records) =>
  groupRouteItems({ incidents: [], policeEvents: [], ...records }, DEPART_AT_MS);

const listKeys = (items) => items.map(({ key }) => key);

describe('groupRouteItems', () => {
  it('merges incidents and events in route order', () => {
    const incidents = [10_000, 30_000].map((routeDistanceM) =>
      buildRouteIncident({ id: `${routeDistanceM}`, routeDistanceM }),
    );

    const { currentItems } = groupRecords({ incidents, policeEvents: buildEvents('Brand', [1]) });

    expect(listKeys(currentItems)).toEqual(['traffic:10000', 'police:1', 'traffic:30000']);
  });

  it('counts an event over 24 h old as earlier', () => {
    const { earlierItems } = groupRecords({ policeEvents: buildEvents('Brand', [23, 25]) });

    expect(listKeys(earlierItems)).toEqual(['police:25']);
  });

  it('counts the third event of a municipality as earlier', () => {
    const { earlierItems } = groupRecords({ policeEvents: buildEvents('Brand', [1, 2, 3]) });

    expect(listKeys(earlierItems)).toEqual(['police:3']);
  });

  it('keeps every accident that can score among the current items', () => {
    const { currentItems } = groupRecords({
      policeEvents: buildEvents('Trafikolycka', [1, 2, 3, 7]),
    });

    expect(listKeys(currentItems)).toEqual(['police:1', 'police:2', 'police:3']);
  });

  it('lists long-term closures first', () => {
    const incidents = [false, true].map((isRoadClosed) =>
      buildRouteIncident({ isLongTerm: true, isRoadClosed }),
    );

    expect(groupRecords({ incidents }).longTermIncidents).toEqual([incidents[1], incidents[0]]);
  });
});
