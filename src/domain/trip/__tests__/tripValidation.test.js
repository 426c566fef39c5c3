import { buildTown, DEPART_AT_MS, getRoutePoint } from '../../../../test/fixtures/trip';
import { validateTrip } from '../tripValidation';

const buildTrip = (overrides) => ({
  from: buildTown('Sörby', getRoutePoint(0)),
  to: buildTown('Norrby', getRoutePoint(100)),
  departAtMs: null,
  ...overrides,
});

describe('validateTrip', () => {
  it('accepts two Swedish towns without a departure time', () => {
    expect(validateTrip(buildTrip(), DEPART_AT_MS)).toEqual({});
  });

  it('requires both endpoints', () => {
    expect(validateTrip(buildTrip({ from: null, to: null }), DEPART_AT_MS)).toEqual({
      from: 'required',
      to: 'required',
    });
  });

  it('rejects endpoints 499 m apart', () => {
    const to = buildTown('Grannby', getRoutePoint(0.499));

    expect(validateTrip(buildTrip({ to }), DEPART_AT_MS)).toEqual({ to: 'tooClose' });
  });

  it('accepts endpoints 501 m apart', () => {
    const to = buildTown('Grannby', getRoutePoint(0.501));

    expect(validateTrip(buildTrip({ to }), DEPART_AT_MS)).toEqual({});
  });

  it.each(['NO', 'DK', 'FI', 'AX'])('accepts a destination in %s', (countryCode) => {
    const to = buildTown('Utby', getRoutePoint(100), { countryCode });

    expect(validateTrip(buildTrip({ to }), DEPART_AT_MS)).toEqual({});
  });

  it.each(['from', 'to'])('rejects %s outside the region', (field) => {
    const place = buildTown('Hamburg', { lat: 53.55, lon: 9.99 }, { countryCode: 'DE' });

    expect(validateTrip(buildTrip({ [field]: place }), DEPART_AT_MS)).toEqual({
      [field]: 'outsideRegion',
    });
  });

  it('accepts a departure in the current minute', () => {
    expect(validateTrip(buildTrip({ departAtMs: DEPART_AT_MS }), DEPART_AT_MS + 59_000)).toEqual(
      {},
    );
  });

  it('rejects a departure in the previous minute', () => {
    expect(validateTrip(buildTrip({ departAtMs: DEPART_AT_MS }), DEPART_AT_MS + 60_000)).toEqual({
      departAtMs: 'inPast',
    });
  });
});
