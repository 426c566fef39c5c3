import { createTestWeatherSource } from '../../../../test/fakes/createTestWeatherSource';
import {
  buildSmhiWarning,
  buildSmhiWarningArea,
  buildSquarePolygon,
  buildWeatherWarning,
} from '../../../../test/fixtures/weather';

const SQUARE = buildSquarePolygon({ lat: 60, lon: 15 }).coordinates;
const LINE = SQUARE[0].slice(0, 3);

const fetchWarnings = (body) => createTestWeatherSource(() => ({ body })).weather.fetchWarnings();

const fetchAreas = (...overridesList) =>
  fetchWarnings([buildSmhiWarning({ warningAreas: overridesList.map(buildSmhiWarningArea) })]);

const buildFeature = (type, coordinates) => ({ type: 'Feature', geometry: { type, coordinates } });

it('maps a warning area to a WeatherWarning', async () => {
  expect(await fetchWarnings([buildSmhiWarning()])).toEqual([buildWeatherWarning()]);
});

it('returns one record per area', async () => {
  const warnings = await fetchAreas(
    { id: 1, warningLevel: { code: 'RED' } },
    { id: 2, warningLevel: { code: 'ORANGE' } },
  );

  expect(warnings).toMatchObject([
    { id: '1', level: 'red' },
    { id: '2', level: 'orange' },
  ]);
});

it('returns no warnings for an empty response', async () => {
  expect(await fetchWarnings([])).toEqual([]);
});

it('returns no warnings for a response that has only messages', async () => {
  expect(await fetchAreas({ warningLevel: { code: 'MESSAGE' } })).toEqual([]);
});

it.each(['WATER_SHORTAGE', 'WIND_SEA', 'ICE_ACCRETION', 'LOW_SEA_LEVEL'])(
  'excludes a yellow %s warning',
  async (code) => {
    expect(await fetchWarnings([buildSmhiWarning({ event: { code } })])).toEqual([]);
  },
);

it('keeps a warning of high sea level', async () => {
  const warning = buildSmhiWarning({ event: { code: 'HIGH_SEALEVEL' } });

  expect(await fetchWarnings([warning])).toHaveLength(1);
});

it('uses the Swedish text when there is no English text', async () => {
  const [warning] = await fetchAreas({ descriptions: [{ text: { sv: 'Rad ett.\nRad två.' } }] });

  expect(warning.descriptions[0].text.en).toBe('Rad ett.\nRad två.');
});

it('names an area without areaName by its affected areas', async () => {
  const [warning] = await fetchAreas({ areaName: undefined });

  expect(warning.areaName).toEqual({ sv: 'Jämtlands län', en: 'Jämtland County' });
});

it('converts approximateEnd to UTC', async () => {
  const [warning] = await fetchAreas({ approximateEnd: '2027-01-12T10:00:00+01:00' });

  expect(warning.endTime).toBe('2027-01-12T09:00:00.000Z');
});

it.each([
  ['MultiPolygon', buildFeature('MultiPolygon', [SQUARE, SQUARE]), ['Polygon', 'Polygon']],
  ['LineString', buildFeature('LineString', LINE), ['LineString']],
  ['MultiLineString', buildFeature('MultiLineString', [LINE, LINE]), ['LineString', 'LineString']],
  [
    'FeatureCollection',
    {
      type: 'FeatureCollection',
      features: [buildFeature('Polygon', SQUARE), buildFeature('LineString', LINE)],
    },
    ['Polygon', 'LineString'],
  ],
])('flattens a %s', async (_, area, expectedTypes) => {
  const [warning] = await fetchAreas({ area });

  expect(warning.geometries.map(({ type }) => type)).toEqual(expectedTypes);
});

it('closes an open ring', async () => {
  const [warning] = await fetchAreas({ area: buildFeature('Polygon', [SQUARE[0].slice(0, -1)]) });

  expect(warning.geometries[0].coordinates).toEqual(SQUARE);
});

it('skips an area without a valid geometry', async () => {
  const warnings = await fetchAreas({ id: 1, area: buildFeature('Polygon', [[]]) }, { id: 2 });

  expect(warnings.map(({ id }) => id)).toEqual(['2']);
});

it.each([
  ['an HTML body', '<html></html>'],
  ['only malformed warnings', [{ id: 1 }, null]],
])('rejects %s', async (_, body) => {
  await expect(fetchWarnings(body)).rejects.toMatchObject({ code: 'invalid_response' });
});
