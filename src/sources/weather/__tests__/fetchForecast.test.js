import { createTestWeatherSource } from '../../../../test/fakes/createTestWeatherSource';
import { buildHourPoint, buildSmhiEntry } from '../../../../test/fixtures/weather';
import { delay } from '../../../lib/delay';

const STOCKHOLM = { lat: 59.32938, lon: 18.06871 };
const MADRID = { lat: 40.42, lon: -3.7 };
const VALID_RESPONSE = { body: { timeSeries: [buildSmhiEntry()] } };

const fetchForecast = (response, point = STOCKHOLM) =>
  createTestWeatherSource(() => response).weather.fetchForecast(point);

const fetchHours = async (timeSeries) => (await fetchForecast({ body: { timeSeries } })).hours;

describe('request', () => {
  const getRequestUrl = async () => {
    const { weather, requests } = createTestWeatherSource(() => VALID_RESPONSE);
    await weather.fetchForecast(STOCKHOLM);
    return requests[0].url;
  };

  it('sends longitude before latitude to snow1g version 1, rounded to 2 decimals', async () => {
    expect(await getRequestUrl()).toContain(
      '/snow1g/version/1/geotype/point/lon/18.07/lat/59.33/data.json',
    );
  });

  it('separates the parameters with literal commas', async () => {
    expect(await getRequestUrl()).toMatch(/\?parameters=\w+(,\w+){7}$/);
  });

  it('runs at most 4 requests concurrently', async () => {
    let activeCount = 0;
    let maxActiveCount = 0;
    const { weather } = createTestWeatherSource(async () => {
      activeCount += 1;
      maxActiveCount = Math.max(maxActiveCount, activeCount);
      await delay(5);
      activeCount -= 1;
      return VALID_RESPONSE;
    });

    await Promise.all(Array.from({ length: 12 }, () => weather.fetchForecast(STOCKHOLM)));

    expect(maxActiveCount).toBe(4);
  });

  it('sends nothing for an aborted signal', async () => {
    const { weather, requests } = createTestWeatherSource(() => VALID_RESPONSE);
    const controller = new AbortController();
    controller.abort();

    await expect(
      weather.fetchForecast(STOCKHOLM, { signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(requests).toEqual([]);
  });
});

describe('entries', () => {
  it('maps an entry to an HourPoint', async () => {
    const entry = buildSmhiEntry({ time: '2027-01-11T07:00:00Z' });

    expect(await fetchHours([entry])).toEqual([buildHourPoint()]);
  });

  it('converts 6 mm in a 6 h interval to 1 mm/h', async () => {
    const [hour] = await fetchHours([
      buildSmhiEntry({ intervalHours: 6, precipitation_amount_median: 6 }),
    ]);

    expect(hour).toMatchObject({ precipMmH: 1, precipMm: 6, intervalHours: 6 });
  });

  it('uses the median amount and not the ensemble mean', async () => {
    const [hour] = await fetchHours([buildSmhiEntry({ precipitation_amount_mean: 0.3 })]);

    expect(hour.precipMmH).toBe(0);
  });

  it.each([
    ['air_temperature', 'tempC'],
    ['wind_speed', 'windMs'],
    ['wind_speed_of_gust', 'gustMs'],
    ['wind_from_direction', 'windDirDeg'],
    ['relative_humidity', 'humidityPct'],
    ['precipitation_amount_median', 'precipMmH'],
    ['symbol_code', 'symbol'],
  ])('reads 9999 in %s as a null %s', async (parameterName, fieldName) => {
    const [hour] = await fetchHours([buildSmhiEntry({ [parameterName]: 9999 })]);

    expect(hour[fieldName]).toBeNull();
  });

  it.each([
    [1, 0.4, 'rain'],
    [3, 0.4, 'freezingRain'],
    [12, 0.1, 'freezingRain'],
    [6, 0.4, 'snow'],
    [7, 0.4, 'sleet'],
    [9999, 0.4, null],
    [3, 0, 'none'],
  ])('maps precipitation type %i with %d mm to %s', async (typeCode, precipMm, expected) => {
    const [hour] = await fetchHours([
      buildSmhiEntry({
        predominant_precipitation_type_at_surface: typeCode,
        precipitation_amount_median: precipMm,
      }),
    ]);

    expect(hour.precipType).toBe(expected);
  });

  it('sorts the entries by time', async () => {
    const times = ['2027-01-11T07:00:00.000Z', '2027-01-11T08:00:00.000Z'];

    const hours = await fetchHours(times.toReversed().map((time) => buildSmhiEntry({ time })));

    expect(hours.map(({ time }) => time)).toEqual(times);
  });

  it.each([
    [null],
    [{ ...buildSmhiEntry(), time: 'March 4' }],
    [{ ...buildSmhiEntry(), data: {} }],
  ])('skips malformed entry %#', async (entry) => {
    expect(await fetchHours([entry, buildSmhiEntry()])).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([404, 400])('reports status %i outside Sweden as out_of_coverage', async (status) => {
    await expect(fetchForecast({ status, body: '<html></html>' }, MADRID)).rejects.toMatchObject({
      code: 'out_of_coverage',
    });
  });

  it.each([404, 400])('reports status %i in Sweden as an ordinary failure', async (status) => {
    await expect(fetchForecast({ status, body: '<html></html>' })).rejects.toMatchObject({
      code: 'http',
    });
  });

  it.each([
    ['status 500', { status: 500 }, 'http'],
    ['a timeout', { failure: 'timeout' }, 'timeout'],
    ['an HTML body with status 200', { body: '<html></html>' }, 'invalid_response'],
    ['an empty series', { body: { timeSeries: [] } }, 'invalid_response'],
    ['only malformed entries', { body: { timeSeries: [{}, 7] } }, 'invalid_response'],
  ])('rejects %s, also outside Sweden', async (_, response, code) => {
    await expect(fetchForecast(response, MADRID)).rejects.toMatchObject({ code });
  });
});
