import polyline from '@mapbox/polyline';

import { toScreenPosition, toWorldPosition } from './camera';
import outlines from '../../assets/outlines.json';

const MIN_SEGMENT_LENGTH = 1.5;

const decodeLines = (encodedLines) =>
  encodedLines.map((encodedLine) =>
    polyline
      .decode(encodedLine, outlines.precision)
      .map(([lat, lon]) => toWorldPosition({ lat, lon })),
  );

/** Returns the bundled outlines, each as an array of lines of world positions. */
export const decodeOutlines = () => ({
  land: decodeLines(outlines.land),
  lakes: decodeLines(outlines.lakes),
  borders: decodeLines(outlines.borders),
  roads: decodeLines(outlines.roads),
});

/** Returns which of the 3 × 3 cells around the view contains `position`; 0 is the view itself. */
const getCellIndex = ({ x, y }, size) =>
  (x < 0) + 2 * (x > size.width) + 3 * (y < 0) + 6 * (y > size.height);

const formatLine = (line, camera, size) => {
  const positions = line.map((position) => toScreenPosition(position, camera, size));
  const cellIndexes = positions.map((position) => getCellIndex(position, size));
  const retainedPositions = [];
  positions.forEach((position, index) => {
    const cellIndex = cellIndexes[index];
    const previous = retainedPositions.at(-1);
    const isInsideCell =
      cellIndex === cellIndexes[index - 1] && cellIndex === cellIndexes[index + 1];
    const isRedundant =
      isInsideCell &&
      (cellIndex !== 0 ||
        Math.hypot(position.x - previous.x, position.y - previous.y) < MIN_SEGMENT_LENGTH);
    if (!isRedundant) {
      retainedPositions.push(position);
    }
  });
  const isOutsideView = cellIndexes.every((index) => index !== 0 && index === cellIndexes[0]);
  return isOutsideView
    ? ''
    : `M${retainedPositions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
};

/** Returns SVG path data for `lines` of world positions, without the vertices that cannot be seen. */
export const formatPath = (lines, camera, size) =>
  lines.map((line) => formatLine(line, camera, size)).join('');
