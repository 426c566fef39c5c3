import { buildSquarePolygon, buildWeatherWarning } from '../../../test/fixtures/weather';
import { HOUR_MS } from '../../lib/durations';
import {
  isPointInWarningArea,
  isWarningActive,
  selectUpcomingWarnings,
  selectWarningsAtPoint,
} from '../weatherWarnings';

const NOW_MS = Date.parse('2027-01-11T07:00:00Z');
const CENTRE = { lat: 60, lon: 15 };

const getTime = (offsetHours) => new Date(NOW_MS + offsetHours * HOUR_MS).toISOString();

describe('isPointInWarningArea', () => {
  const outer = buildSquarePolygon(CENTRE, 1);
  const polygon = {
    ...outer,
    coordinates: [...outer.coordinates, ...buildSquarePolygon(CENTRE, 0.2).coordinates],
  };
  const line = {
    type: 'LineString',
    coordinates: [
      [15, 59],
      [15, 61],
    ],
    bbox: [15, 59, 15, 61],
  };

  it.each([
    ['inside a polygon', polygon, { lat: 60.5, lon: 15 }, true],
    ['outside a polygon', polygon, { lat: 61.1, lon: 15 }, false],
    ['in the hole of a polygon', polygon, CENTRE, false],
    ['4.4 km from a line, between its vertices', line, { lat: 60, lon: 15.08 }, true],
    ['5.6 km from a line', line, { lat: 60, lon: 15.1 }, false],
    ['6.2 km diagonally from the end of a line', line, { lat: 61.04, lon: 15.08 }, false],
  ])('tests a point %s', (_, geometry, point, expected) => {
    expect(isPointInWarningArea(point, buildWeatherWarning({ geometries: [geometry] }))).toBe(
      expected,
    );
  });

  it('tests every geometry of a warning', () => {
    const warning = buildWeatherWarning({ geometries: [polygon, line] });

    expect(isPointInWarningArea(CENTRE, warning)).toBe(true);
  });
});

it.each([
  ['during its period', { startTime: getTime(0), endTime: getTime(1) }, true],
  ['without an end', { startTime: getTime(-100), endTime: null }, true],
  ['before its start', { startTime: getTime(1) }, false],
  ['at its end', { endTime: getTime(0) }, false],
])('isWarningActive tests a warning %s', (_, overrides, expected) => {
  expect(isWarningActive(buildWeatherWarning(overrides), NOW_MS)).toBe(expected);
});

describe('selectUpcomingWarnings', () => {
  const selectIds = (...overridesList) =>
    selectUpcomingWarnings(overridesList.map(buildWeatherWarning), NOW_MS).map(({ id }) => id);

  it('keeps warnings that start within 48 h', () => {
    expect(
      selectIds({ id: 'within', startTime: getTime(48) }, { id: 'later', startTime: getTime(49) }),
    ).toEqual(['within']);
  });

  it('drops warnings that have ended', () => {
    expect(selectIds({ endTime: getTime(-1) })).toEqual([]);
  });

  it('sorts by level and then by start', () => {
    expect(
      selectIds(
        { id: 'late yellow', startTime: getTime(2) },
        { id: 'early yellow', startTime: getTime(1) },
        { id: 'red', level: 'red', startTime: getTime(9) },
        { id: 'orange', level: 'orange' },
      ),
    ).toEqual(['red', 'orange', 'early yellow', 'late yellow']);
  });
});

it('selectWarningsAtPoint keeps only the warnings that cover the point', () => {
  const localWarning = buildWeatherWarning({ geometries: [buildSquarePolygon(CENTRE)] });

  expect(selectWarningsAtPoint([buildWeatherWarning(), localWarning], CENTRE, NOW_MS)).toEqual([
    localWarning,
  ]);
});
