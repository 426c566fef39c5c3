import fc from 'fast-check';

import { buildRawPoliceEvent } from '../../../../test/fixtures/police';
import { isValidPoint } from '../../../domain/distance';
import { DAY_MS, MINUTE_MS } from '../../../lib/durations';
import { toStockholmTime } from '../../../lib/stockholmTime';
import { createGazetteer } from '../../geocode/gazetteer';
import { parseEvent } from '../parseEvent';
import { SWEDISH_MONTHS } from '../parseEventTimes';

const OPTIONS = { seed: 1, numRuns: 500 };
const gazetteer = createGazetteer();

const formatTitleTime = (timeMs) => {
  const time = toStockholmTime(timeMs);
  return `${time.date()} ${SWEDISH_MONTHS[time.month()]} ${time.format('HH.mm')}`;
};

it('returns null or a complete event when any field holds arbitrary JSON', () => {
  const overrides = fc.dictionary(
    fc.constantFrom(...Object.keys(buildRawPoliceEvent())),
    fc.oneof(fc.jsonValue(), fc.record({ name: fc.jsonValue(), gps: fc.jsonValue() })),
    { maxKeys: 3 },
  );
  const isCompleteEvent = (event) =>
    isValidPoint(event) &&
    event.occurredAt <= event.datetime &&
    event.url.startsWith('https://polisen.se/') &&
    ['name', 'summary', 'type', 'locationName'].every((key) => typeof event[key] === 'string');

  fc.assert(
    fc.property(overrides, (fields) => {
      const event = parseEvent(buildRawPoliceEvent(fields), gazetteer);

      expect(event === null || isCompleteEvent(event)).toBe(true);
    }),
    OPTIONS,
  );
});

it('recovers the title time for any publication delay of up to 30 days', () => {
  const minuteIndexes = fc.integer({
    min: Date.UTC(2026, 0) / MINUTE_MS,
    max: Date.UTC(2030, 0) / MINUTE_MS,
  });

  fc.assert(
    fc.property(minuteIndexes, fc.nat(30 * DAY_MS), (minuteIndex, delayMs) => {
      const occurredAtMs = minuteIndex * MINUTE_MS;
      const rawEvent = buildRawPoliceEvent({
        name: `${formatTitleTime(occurredAtMs)}, Brand, Borås`,
        datetime: toStockholmTime(occurredAtMs + delayMs).format('YYYY-MM-DD H:mm:ss Z'),
      });

      // Compared as clock time, because a title is ambiguous in the hour that repeats in October.
      expect(toStockholmTime(parseEvent(rawEvent, gazetteer).occurredAt).toArray()).toEqual(
        toStockholmTime(occurredAtMs).toArray(),
      );
    }),
    OPTIONS,
  );
});

it('resolves every municipality in any letter case', () => {
  const names = gazetteer.listMunicipalities().map(({ name }) => name);
  const spellings = fc
    .constantFrom(...names)
    .chain((name) => fc.tuple(fc.constant(name), fc.mixedCase(fc.constant(name))));

  fc.assert(
    fc.property(spellings, ([name, spelling]) => {
      const rawEvent = buildRawPoliceEvent({ name: `4 mars 07.17, Rån, försök, ${spelling}` });

      expect(parseEvent(rawEvent, gazetteer).locationName).toBe(name);
    }),
    OPTIONS,
  );
});
