import { getTemperatureRange } from '../../domain/forecast';

// Fits "−20°" with a gap to the next temperature.
const MIN_COLUMN_WIDTH = 36;
const LABEL_WIDTH = 96;
// The scale ends on multiples of this, so most arriving forecasts resize no other bar.
const SCALE_STEP_C = 5;
// A difference of one degree must not fill the whole height.
const MIN_SCALE_SPAN_C = 10;

/** Returns the height of each sample's bar from 0 (coldest) to 1, or null without a forecast. */
export const getBarLevels = (samples) => {
  const temperatures = samples.map(({ hour }) => hour?.tempC ?? null);
  const range = getTemperatureRange(temperatures);
  if (!range) {
    return temperatures;
  }
  const minC = Math.floor(range.minTempC / SCALE_STEP_C) * SCALE_STEP_C;
  const maxC = Math.ceil(range.maxTempC / SCALE_STEP_C) * SCALE_STEP_C;
  const spanC = Math.max(maxC - minC, MIN_SCALE_SPAN_C);
  const middleC = (minC + maxC) / 2;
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
  const centreLabel = (index) => ({
    index,
    left: (index + 0.5) * columnWidth - labelWidth / 2,
    textAlign: 'center',
  });
  const lastIndex = towns.length - 1;
  const labels =
    columnWidth >= labelWidth
      ? [centreLabel(0), centreLabel(lastIndex)]
      : [
          { index: 0, left: 0, textAlign: 'left' },
          { index: lastIndex, left: contentWidth - labelWidth, textAlign: 'right' },
        ];

  [...towns.keys()]
    .slice(1, -1)
    .sort((first, second) => towns[second].population - towns[first].population)
    .forEach((index) => {
      const candidate = centreLabel(index);
      const isConflict = (label) =>
        Math.abs(label.left - candidate.left) < labelWidth ||
        towns[label.index].name === towns[index].name;
      if (!labels.some(isConflict)) {
        labels.push(candidate);
      }
    });

  return {
    columnWidth,
    contentWidth,
    labelWidth,
    labels: labels.sort((first, second) => first.index - second.index),
  };
};
