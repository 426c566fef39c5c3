import { createTestHttpClient, TEST_CONFIG } from '../../../../test/fakes/createTestHttpClient';
import { buildRawPoliceEvent } from '../../../../test/fixtures/police';
import { HOUR_MS, SECOND_MS } from '../../../lib/durations';
import { createGazetteer } from '../../geocode/gazetteer';
import { createPoliceSource } from '..';

const gazetteer = createGazetteer();

const createSource = (response, config = TEST_CONFIG) => {
  const { httpClient, requests } = createTestHttpClient(() => response);
  return { police: createPoliceSource({ httpClient, config, gazetteer }), requests };
};

const fetchEvents = (body) => createSource({ body }).police.fetchEvents();

const fetchEvent = async (overrides) => (await fetchEvents([buildRawPoliceEvent(overrides)]))[0];

describe('request', () => {
  it('is unfiltered and names the app', async () => {
    const { police, requests } = createSource({ body: [buildRawPoliceEvent()] });

    await police.fetchEvents();

    expect(requests).toMatchObject([
      { url: 'https://polisen.se/api/events', headers: { 'User-Agent': 'Utkik/test' } },
    ]);
  });

  it('is not repeated after a status 404', async () => {
    const { police, requests } = createSource({ status: 404 });
    await expect(police.fetchEvents()).rejects.toMatchObject({ code: 'http' });

    await expect(police.fetchEvents()).rejects.toMatchObject({ code: 'http' });

    expect(requests).toHaveLength(1);
  });

  it('is repeated after a status 500', async () => {
    const { police, requests } = createSource({ status: 500 });

    await Promise.allSettled([police.fetchEvents(), police.fetchEvents()]);

    expect(requests).toHaveLength(2);
  });
});

describe('rate limits', () => {
  const createLimitedSource = () =>
    createSource({ body: [buildRawPoliceEvent()] }, { ...TEST_CONFIG, requestIntervalScale: 1 });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('keeps 10 s between requests', async () => {
    const { police, requests } = createLimitedSource();
    police.fetchEvents();
    police.fetchEvents();

    await jest.advanceTimersByTimeAsync(10 * SECOND_MS - 1);
    expect(requests).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(requests).toHaveLength(2);
  });

  it('refuses the 61st request of an hour', async () => {
    const { police, requests } = createLimitedSource();
    const results = Promise.allSettled(Array.from({ length: 61 }, () => police.fetchEvents()));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect((await results).at(-1).reason.code).toBe('rate_limited');
    expect(requests).toHaveLength(60);
  });
});

describe('location', () => {
  it('is the seat of the municipality after the last comma of the title', async () => {
    const event = await fetchEvent({ name: '4 mars 07.17, Trafikolycka, singel, Härryda' });

    const [{ lat, lon }] = gazetteer.searchPlaces('Mölnlycke');
    expect(event).toMatchObject({
      locationName: 'Härryda',
      locationPrecision: 'municipality',
      county: 'Västra Götalands län',
      lat,
      lon,
    });
  });

  it.each([
    ['Upplands väsby', 'Upplands Väsby'],
    ['Dals-ed', 'Dals-Ed'],
    ['Gotland', 'Gotland'],
    ['Habo', 'Habo'],
    ['Håbo', 'Håbo'],
  ])('resolves "%s" to %s', async (areaName, locationName) => {
    const event = await fetchEvent({ name: `4 mars 07.17, Brand, ${areaName}` });

    expect(event).toMatchObject({ locationName, locationPrecision: 'municipality' });
  });

  it.each(['Uppsala län', ''])('is the county point when the title ends in "%s"', async (area) => {
    const event = await fetchEvent({
      name: `4 mars 07.17, Brand, ${area}`,
      location: { name: 'Uppsala län', gps: '60.01,17.27' },
    });

    expect(event).toMatchObject({
      locationName: 'Uppsala län',
      locationPrecision: 'county',
      county: 'Uppsala län',
      lat: 60.01,
      lon: 17.27,
    });
  });

  it('is gps when location.name is a municipality', async () => {
    const event = await fetchEvent({
      name: 'Trafikolycka, Uppsala',
      location: { name: 'Uppsala', gps: '59.85,17.63' },
    });

    expect(event).toMatchObject({ locationPrecision: 'municipality', lat: 59.85, lon: 17.63 });
  });

  it('needs no gps when the title names a municipality', async () => {
    expect((await fetchEvent({ location: null })).locationName).toBe('Göteborg');
  });
});

describe('times', () => {
  it('converts a datetime with a one-digit hour to UTC', async () => {
    const event = await fetchEvent({ datetime: '2027-03-04 8:05:09 +01:00' });

    expect(event.datetime).toBe('2027-03-04T07:05:09.000Z');
  });

  it('passes only ISO 8601 to Date.parse, as Hermes requires', async () => {
    const parseSpy = jest.spyOn(Date, 'parse');

    await fetchEvent({ datetime: '2027-03-04 8:05:09 +01:00' });

    expect(parseSpy.mock.calls).toEqual([['2027-03-04T08:05:09+01:00']]);
    parseSpy.mockRestore();
  });

  it.each([
    ['in winter', '4 mars 07.17', '2027-03-04 8:05:09 +01:00', '2027-03-04T06:17'],
    ['in summer', '4 juli 07.17', '2027-07-04 8:05:09 +02:00', '2027-07-04T05:17'],
    ['with a padded day', '04 mars 07.17', '2027-03-04 8:05:09 +01:00', '2027-03-04T06:17'],
    ['before a clock change', '27 mars 22.00', '2027-03-28 9:00:00 +02:00', '2027-03-27T21:00'],
    ['in the previous year', '31 december 23.40', '2027-01-01 1:10:00 +01:00', '2026-12-31T22:40'],
    ['on the evening before', '4 mars 21.52', '2027-03-04 6:23:00 +01:00', '2027-03-03T20:52'],
    ['in an advance post', '4 mars 11.00', '2027-03-04 8:05:00 +01:00', '2027-03-04T07:05'],
    ['that does not exist', '30 februari 07.17', '2027-03-04 8:05:00 +01:00', '2027-03-04T07:05'],
  ])('derives occurredAt from a title time %s', async (_, titleTime, datetime, expectedMinute) => {
    const event = await fetchEvent({ name: `${titleTime}, Brand, Borås`, datetime });

    expect(event.occurredAt).toBe(`${expectedMinute}:00.000Z`);
  });

  it('uses datetime as occurredAt when the title has no time', async () => {
    const event = await fetchEvent({ name: 'Trafikolycka, Uppsala' });

    expect(event.occurredAt).toBe(event.datetime);
  });

  it('sorts by occurredAt and not by datetime, newest first', async () => {
    const events = await fetchEvents([
      buildRawPoliceEvent({ id: 1, name: '4 mars 06.00, Brand, Borås' }),
      buildRawPoliceEvent({
        id: 2,
        name: '2 mars 12.00, Brand, Borås',
        datetime: '2027-03-04 12:00:00 +01:00',
      }),
      buildRawPoliceEvent({ id: 3, name: '4 mars 07.00, Brand, Borås' }),
    ]);

    expect(events.map(({ id }) => id)).toEqual([3, 1, 2]);
  });
});

describe('text', () => {
  it('trims the summary and decodes its entities once', async () => {
    const event = await fetchEvent({ summary: '  Rök &amp; lågor, &amp;lt; \n' });

    expect(event.summary).toBe('Rök & lågor, &lt;');
  });

  it('trims the type', async () => {
    expect((await fetchEvent({ type: 'Djur ' })).type).toBe('Djur');
  });

  it('prefixes the path with the site root', async () => {
    expect((await fetchEvent({ url: '/aktuellt/a/' })).url).toBe('https://polisen.se/aktuellt/a/');
  });

  it.each(['.other.example/a', undefined])('links to the event list for url %p', async (url) => {
    expect((await fetchEvent({ url })).url).toBe('https://polisen.se/aktuellt/handelser/');
  });
});

describe('failures', () => {
  it.each([
    ['is null', null],
    ['has no id', buildRawPoliceEvent({ id: undefined })],
    ['has an invalid datetime', buildRawPoliceEvent({ datetime: '2027-13-04 8:05:09 +01:00' })],
    ['has no position', buildRawPoliceEvent({ name: 'Brand', location: { name: 'x', gps: ',' } })],
  ])('skips a record that %s', async (_, rawEvent) => {
    const events = await fetchEvents([rawEvent, buildRawPoliceEvent({ id: 7 })]);

    expect(events.map(({ id }) => id)).toEqual([7]);
  });

  it.each([
    ['an empty array', { body: [] }, 'invalid_response'],
    ['only malformed records', { body: [{ id: 1 }] }, 'invalid_response'],
    ['an HTML page', { body: '<html lang="sv"></html>' }, 'invalid_response'],
    ['status 429', { status: 429 }, 'rate_limited'],
    ['a timeout', { failure: 'timeout' }, 'timeout'],
    ['no connection', { failure: 'offline' }, 'offline'],
  ])('rejects for %s', async (_, response, code) => {
    await expect(createSource(response).police.fetchEvents()).rejects.toMatchObject({ code });
  });
});
