import { getBarLevels, layoutChart } from '../chartLayout';

const layoutTowns = (populations) =>
  layoutChart({
    towns: populations.map((population, index) => ({ name: `${index}`, population })),
    viewportWidth: 326,
    fontScale: 1,
  });

describe('layoutChart', () => {
  it('fills the viewport with 2 columns', () => {
    expect(layoutTowns([1, 1]).contentWidth).toBe(326);
  });

  it('centres the labels of 2 columns below their bars', () => {
    expect(layoutTowns([1, 1]).labels.map(({ left }) => left)).toEqual([33.5, 196.5]);
  });

  it('keeps 92 columns wide enough for their temperatures', () => {
    expect(layoutTowns(Array(92).fill(1)).columnWidth).toBe(36);
  });

  it('labels both ends and the largest town that fits between them', () => {
    const { labels } = layoutTowns([1, 900, 1, 1, 50, 200, 1, 1, 1, 1]);

    expect(labels.map(({ index }) => index)).toEqual([0, 5, 9]);
  });
});

describe('getBarLevels', () => {
  const getLevels = (temperatures) =>
    getBarLevels(temperatures.map((tempC) => ({ hour: { tempC } })));

  it('spans the temperature range and leaves out a missing value', () => {
    expect(getLevels([-10, null, 0, 10])).toEqual([0, null, 0.5, 1]);
  });

  it('does not exaggerate a small difference', () => {
    expect(getLevels([0, 2.5])).toEqual([0.25, 0.5]);
  });

  it('keeps the other levels when a slightly colder forecast arrives', () => {
    expect(getLevels([3, -11, -12]).slice(0, 2)).toEqual(getLevels([3, -11]));
  });
});
