import { LOCAL_RADIUS_M } from '../../../src/domain/distance';
import { selectLocalEvents } from '../../../src/domain/policeEvents';
import { selectLocalIncidents } from '../../../src/domain/trafficIncidents';
import { MINUTE_MS } from '../../../src/lib/durations';
import { createGazetteer } from '../../../src/sources/geocode/gazetteer';
import { createPoliceSource } from '../../../src/sources/police';
import { createTrafficSource } from '../../../src/sources/traffic';
import { createTestHttpClient, TEST_CONFIG } from '../../../test/fakes/createTestHttpClient';
import { handlePoliceRequest } from '../providers/police';
import { handleTrafficRequest } from '../providers/traffic';

const gazetteer = createGazetteer();

const createSource = (createRealSource, handleRequest) => {
  const { httpClient } = createTestHttpClient((request) => handleRequest(request, { gazetteer }));
  return createRealSource({ httpClient, config: TEST_CONFIG, gazetteer });
};

const fetchEvents = () => createSource(createPoliceSource, handlePoliceRequest).fetchEvents();

const fetchIncidents = async (circles) =>
  (await createSource(createTrafficSource, handleTrafficRequest).fetchIncidents({ circles }))
    .incidents;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-04T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe.each(['Stockholm', 'Göteborg', 'Malmö', 'Örebro', 'Umeå'])('around %s', (name) => {
  const [place] = gazetteer.searchPlaces(name);

  it('serves police events', async () => {
    expect(selectLocalEvents(await fetchEvents(), place).nearbyEvents.length).toBeGreaterThan(2);
  });

  it('serves traffic incidents', async () => {
    expect(await fetchIncidents([{ ...place, radiusM: LOCAL_RADIUS_M }])).not.toEqual([]);
  });
});

it('serves a current traffic incident around Göteborg', async () => {
  const [place] = gazetteer.searchPlaces('Göteborg');

  const incidents = await fetchIncidents([{ ...place, radiusM: LOCAL_RADIUS_M }]);

  expect(selectLocalIncidents(incidents, place, Date.now()).currentIncidents).not.toEqual([]);
});

describe.each([
  ['police events', fetchEvents],
  ['traffic incidents', fetchIncidents],
])('%s', (_, fetchRecords) => {
  it('have unique ids', async () => {
    const records = await fetchRecords();

    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  });

  it('stay the same as the clock advances', async () => {
    const earlierRecords = await fetchRecords();
    jest.advanceTimersByTime(5 * MINUTE_MS);

    const laterRecords = await fetchRecords();

    const earlierIds = new Set(earlierRecords.map(({ id }) => id));
    const retainedRecords = laterRecords.filter(({ id }) => earlierIds.has(id));
    expect(retainedRecords.length).toBeGreaterThan(earlierRecords.length * 0.9);
    expect(earlierRecords).toEqual(expect.arrayContaining(retainedRecords));
  });
});
