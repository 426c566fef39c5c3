import { getTemperatureRange } from '../../domain/forecast';

const MIN_COLUMN_WIDTH = 32;
const LABEL_WIDTH = 96;
// A difference of one degree must not fill the whole height.
const MIN_TEMPERATURE_SPAN_C = 8;

/** Returns the height of each sample's bar from 0 (the coldest) to 1, or null without a forecast. */
export const getBarLevels = (samples) => {
  const temperatures = samples.map(({ hour }) => hour?.tempC ?? null);
  const range = getTemperatureRange(temperatures);
  const spanC = range && Math.max(range.maxTempC - range.minTempC, MIN_TEMPERATURE_SPAN_C);
  const middleC = range && (range.maxTempC + range.minTempC) / 2;
  return temperatures.map((tempC) => (tempC === null ? null : 0.5 + (tempC - middleC) / spanC));
};

/**
 * Lays out one column per item of `towns`; they fill `viewportWidth` or overflow it. `labels` are
 * the town labels that fit without overlap: both ends, then the largest towns, each name once.
 */
export const layoutChart = ({ towns, viewportWidth, fontScale }) => {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * fontScale, viewportWidth / towns.length);
  const contentWidth = columnWidth * towns.length;
  const labelWidth = Math.min(LABEL_WIDTH * fontScale, contentWidth / 2);
  const labels = [
    { index: 0, left: 0, textAlign: 'left' },
    { index: towns.length - 1, left: contentWidth - labelWidth, textAlign: 'right' },
  ];

  [...towns.keys()]
    .slice(1, -1)
    .sort((first, second) => towns[second].population - towns[first].population)
    .forEach((index) => {
      const left = (index + 0.5) * columnWidth - labelWidth / 2;
      const isConflict = (label) =>
        Math.abs(label.left - left) < labelWidth || towns[label.index].name === towns[index].name;
      if (!labels.some(isConflict)) {
        labels.push({ index, left, textAlign: 'center' });
      }
    });

  return {
    columnWidth,
    contentWidth,
    labelWidth,
    labels: labels.sort((first, second) => first.index - second.index),
  };
};
