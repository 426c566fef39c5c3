import { getTemperatureRange } from '../../domain/forecast';

const MIN_COLUMN_WIDTH = 36;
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
 * Lays out `columnCount` bars, which fill `viewportWidth` or overflow it. `labels` are the town
 * labels that fit: both ends, and the columns between whose label overlaps no other.
 */
export const layoutChart = ({ columnCount, viewportWidth, fontScale }) => {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * fontScale, viewportWidth / columnCount);
  const contentWidth = columnWidth * columnCount;
  const labelWidth = Math.min(LABEL_WIDTH * fontScale, contentWidth / 2);
  const lastLeft = contentWidth - labelWidth;

  const labels = [{ index: 0, left: 0, textAlign: 'left' }];
  for (let index = 1; index < columnCount - 1; index += 1) {
    const left = (index + 0.5) * columnWidth - labelWidth / 2;
    if (left >= labels.at(-1).left + labelWidth && left + labelWidth <= lastLeft) {
      labels.push({ index, left, textAlign: 'center' });
    }
  }
  labels.push({ index: columnCount - 1, left: lastLeft, textAlign: 'right' });

  return { columnWidth, contentWidth, labelWidth, labels };
};
