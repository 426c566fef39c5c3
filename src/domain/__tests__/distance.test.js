import { getDistanceM, getDistanceToLineM, roundPoint } from '../distance';

describe('getDistanceM', () => {
  it('returns 397 km from Stockholm to Göteborg', () => {
    const distanceM = getDistanceM({ lat: 59.3293, lon: 18.0686 }, { lat: 57.7089, lon: 11.9746 });

    expect(Math.round(distanceM / 1000)).toBe(397);
  });
});

describe('getDistanceToLineM', () => {
  const line = [
    { lat: 60, lon: 15 },
    { lat: 60, lon: 16 },
  ];

  it('measures to the inside of a segment', () => {
    expect(getDistanceToLineM({ lat: 60.01, lon: 15.5 }, line)).toBeCloseTo(1112, 0);
  });

  it('measures to the end of the line for a point beyond it', () => {
    const point = { lat: 60, lon: 17 };

    expect(getDistanceToLineM(point, line)).toBe(getDistanceM(point, line[1]));
  });
});

describe('roundPoint', () => {
  it('keeps only lat and lon, with 2 decimals', () => {
    expect(roundPoint({ name: 'Solna', lat: 59.36004, lon: 18.00586 })).toEqual({
      lat: 59.36,
      lon: 18.01,
    });
  });
});
