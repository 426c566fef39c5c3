import { selectWarningsAtPoint } from '../../../../src/domain/weatherWarnings';
import { createTestWeatherSource } from '../../../../test/fakes/createTestWeatherSource';
import { handleWeatherRequest } from '../weather';

const ARE = { lat: 63.4, lon: 13.08 };
const GOTHENBURG = { lat: 57.71, lon: 11.97 };
const STOCKHOLM = { lat: 59.33, lon: 18.07 };

const createWeather = () => createTestWeatherSource(handleWeatherRequest).weather;

const fetchHours = async (point) => (await createWeather().fetchForecast(point)).hours;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T07:10:00Z') }));
afterEach(() => jest.useRealTimers());

it('lengthens the time step from 1 h to 12 h', async () => {
  const steps = (await fetchHours(STOCKHOLM)).map(({ intervalHours }) => intervalHours);

  expect([steps[0], steps[56], steps[62], steps.at(-1)]).toEqual([1, 1, 6, 12]);
});

it('gives points 20 km apart temperatures within 1 °C', async () => {
  const [hour] = await fetchHours(STOCKHOLM);
  const [nearbyHour] = await fetchHours({ ...STOCKHOLM, lat: 59.51 });

  expect(Math.abs(hour.tempC - nearbyHour.tempC)).toBeLessThan(1);
});

it('forecasts snow in Åre in winter', async () => {
  expect((await fetchHours(ARE))[8].precipType).toBe('snow');
});

it('forecasts no frost in Stockholm in summer', async () => {
  jest.setSystemTime(Date.parse('2027-07-11T07:10:00Z'));

  expect((await fetchHours(STOCKHOLM)).every(({ tempC }) => tempC > 5)).toBe(true);
});

it('responds with 404 outside the forecast area', async () => {
  await expect(fetchHours({ lat: 40.42, lon: -3.7 })).rejects.toMatchObject({
    code: 'out_of_coverage',
  });
});

it.each([
  ['Åre', ARE, ['orange']],
  ['Göteborg', GOTHENBURG, []],
  ['Stockholm', STOCKHOLM, []],
])('issues the expected warning levels for %s', async (_, point, expectedLevels) => {
  const warnings = selectWarningsAtPoint(await createWeather().fetchWarnings(), point, Date.now());

  expect(warnings.map(({ level }) => level)).toEqual(expectedLevels);
});
