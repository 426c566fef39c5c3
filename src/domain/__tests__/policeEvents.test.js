import { buildPoliceEvent } from '../../../test/fixtures/police';
import { METRES_PER_LATITUDE_DEGREE } from '../distance';
import {
  getPoliceCategory,
  isTrafficAccident,
  selectLatestEvents,
  selectLocalEvents,
} from '../policeEvents';

const PLACE = { lat: 57.7, lon: 12, municipality: 'Göteborg', county: 'Västra Götalands län' };

const selectEventAt = (distanceM, overrides) => {
  const lat = PLACE.lat + distanceM / METRES_PER_LATITUDE_DEGREE;
  const event = buildPoliceEvent({ lat, lon: PLACE.lon, locationName: 'Ale', ...overrides });
  return selectLocalEvents([event], PLACE);
};

describe('selectLocalEvents', () => {
  it('lists an event within 25 km as nearby, with its distance', () => {
    expect(selectEventAt(24_900)).toMatchObject({
      nearbyEvents: [{ distanceM: expect.closeTo(24_900) }],
      countyEvents: [],
    });
  });

  it('lists an event beyond 25 km under its county', () => {
    expect(selectEventAt(25_100)).toMatchObject({ nearbyEvents: [], countyEvents: [{ id: 1001 }] });
  });

  it('omits an event beyond 25 km in another county', () => {
    expect(selectEventAt(25_100, { county: 'Hallands län' })).toEqual({
      nearbyEvents: [],
      countyEvents: [],
    });
  });

  it('lists a county-level event under its county even when the county point is near', () => {
    expect(selectEventAt(0, { locationPrecision: 'county' })).toMatchObject({
      nearbyEvents: [],
      countyEvents: [{ distanceM: null }],
    });
  });

  it("marks an event beyond 25 km in the place's own municipality", () => {
    expect(selectEventAt(90_000, { locationName: 'Göteborg' }).nearbyEvents).toMatchObject([
      { isOwnMunicipality: true },
    ]);
  });

  it("does not mark an event within 25 km in the place's own municipality", () => {
    const [event] = selectEventAt(1000, { locationName: 'Göteborg' }).nearbyEvents;

    expect(event).not.toHaveProperty('isOwnMunicipality');
  });

  it('does not match an unknown county to a place outside Sweden', () => {
    const oslo = { lat: 59.91, lon: 10.75, municipality: null, county: null };

    expect(selectLocalEvents([buildPoliceEvent({ county: null })], oslo).countyEvents).toEqual([]);
  });
});

describe('selectLatestEvents', () => {
  it('omits summary posts', () => {
    const events = ['Sammanfattning natt', 'Brand'].map((type) => buildPoliceEvent({ type }));

    expect(selectLatestEvents(events)).toMatchObject([{ type: 'Brand' }]);
  });
});

describe('isTrafficAccident', () => {
  it.each([
    ['Trafikolycka', true],
    ['Trafikolycka, singel', true],
    ['Trafikkontroll', false],
    ['Arbetsplatsolycka', false],
  ])('classifies %s as %s', (type, expected) => {
    expect(isTrafficAccident({ type })).toBe(expected);
  });
});

describe('getPoliceCategory', () => {
  it.each([
    ['Trafikolycka, vilt', 'traffic'],
    ['Rattfylleri', 'traffic'],
    ['Mord/dråp, försök', 'violence'],
    ['Olaga hot', 'violence'],
    ['Motorfordon, stöld', 'theft'],
    ['Rån väpnat', 'theft'],
    ['Mordbrand', 'fire'],
    ['Fylleri', 'other'],
    ['En ny typ', 'other'],
  ])('maps %s to %s', (type, category) => {
    expect(getPoliceCategory({ type })).toBe(category);
  });
});
