import fc from 'fast-check';

import {
  buildSmhiEntry,
  buildSmhiWarning,
  buildSmhiWarningArea,
} from '../../../../test/fixtures/weather';
import { getDailyOutlook } from '../../../domain/dailyOutlook';
import { isPointInWarningArea } from '../../../domain/weatherWarnings';
import SourceError from '../../SourceError';
import { parseForecast } from '../parseForecast';
import { parseWarnings } from '../parseWarnings';

const OPTIONS = { seed: 20270111, numRuns: 300 };
const NOW_MS = Date.parse('2027-01-11T07:00:00Z');

/** Returns an arbitrary of `value` in which any nested value can be replaced by any JSON value. */
const mutateValue = (value) => {
  let children = fc.constant(value);
  if (Array.isArray(value)) {
    children = fc.tuple(...value.map(mutateValue));
  } else if (typeof value === 'object') {
    children = fc.record(
      Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mutateValue(item)])),
    );
  }
  return fc.oneof({ arbitrary: children, weight: 20 }, { arbitrary: fc.jsonValue(), weight: 1 });
};

/** Asserts `checkResult` for each body that `parse` accepts. Only a SourceError may be thrown. */
const assertForAcceptedBodies = (bodyArbitrary, parse, checkResult) =>
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      try {
        return checkResult(parse(body));
      } catch (error) {
        return error instanceof SourceError;
      }
    }),
    OPTIONS,
  );

const forecastBodies = mutateValue({
  timeSeries: [buildSmhiEntry(), buildSmhiEntry({ time: '2027-01-11T08:00:00Z' })],
});
const warningBodies = mutateValue([
  buildSmhiWarning({ warningAreas: [buildSmhiWarningArea(), buildSmhiWarningArea({ id: 2 })] }),
]);

it('gives every HourPoint a finite or null temperature, for any body', () => {
  const hasValidTemperature = ({ tempC }) => tempC === null || Number.isFinite(tempC);

  expect(() =>
    assertForAcceptedBodies(forecastBodies, parseForecast, ({ hours }) =>
      hours.every(hasValidTemperature),
    ),
  ).not.toThrow();
});

it('returns hours from which an outlook can be computed, for any body', () => {
  expect(() =>
    assertForAcceptedBodies(forecastBodies, parseForecast, ({ hours }) =>
      getDailyOutlook(hours, NOW_MS).every(({ minTempC, maxTempC }) => minTempC <= maxTempC),
    ),
  ).not.toThrow();
});

it('returns warnings that can be matched to a point, for any body', () => {
  expect(() =>
    assertForAcceptedBodies(warningBodies, parseWarnings, (warnings) =>
      warnings.every(
        (warning) => typeof isPointInWarningArea({ lat: 63.4, lon: 13.1 }, warning) === 'boolean',
      ),
    ),
  ).not.toThrow();
});

it('conserves the precipitation amount over any interval', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), fc.nat(900), (intervalHours, tenthsMm) => {
      const entry = buildSmhiEntry({ intervalHours, precipitation_amount_median: tenthsMm / 10 });

      const [hour] = parseForecast({ timeSeries: [entry] }).hours;

      expect(hour.precipMmH * intervalHours).toBeCloseTo(tenthsMm / 10);
    }),
    OPTIONS,
  );
});
