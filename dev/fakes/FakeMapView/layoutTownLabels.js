import { projectPoint } from './camera';
import { getMarkerDiameter, getMarkerFrameSize } from '../../../src/components/mapAppearance';

export const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7.5;
const LABEL_SPACING = 26;
const MARKER_SPACING = 2;
const MAX_CANDIDATE_COUNT = 250;

// A box is `{ x, y, width, height }`, with x and y at its centre.
const areBoxesOverlapping = (first, second, spacing = 0) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 + spacing &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2 + spacing;

const isBoxInView = ({ x, y, width, height }, size) =>
  x >= width / 2 && x <= size.width - width / 2 && y >= height / 2 && y <= size.height - height / 2;

/**
 * Chooses the names to draw, largest town first, so that none touches another name, a marker or the
 * edge of the view. The name of a town that a marker covers moves below that marker.
 *
 * @returns {{ town: object, box: object, offsetY: number }[]}
 */
export const layoutTownLabels = ({ towns, markers, camera, size }) => {
  const markerBoxes = markers.map((marker) => {
    const diameter = marker.isSelected ? getMarkerFrameSize(marker) : getMarkerDiameter(marker);
    return { ...projectPoint(marker, camera, size), width: diameter, height: diameter };
  });

  const createLabel = (town) => {
    const position = projectPoint(town, camera, size);
    const box = { ...position, width: town.name.length * CHARACTER_WIDTH, height: LABEL_HEIGHT };
    const markerBox = markerBoxes.find((other) =>
      areBoxesOverlapping({ ...box, width: LABEL_HEIGHT }, other),
    );
    if (markerBox) {
      box.y = markerBox.y + (markerBox.height + LABEL_HEIGHT) / 2 + MARKER_SPACING;
    }
    return { town, box, offsetY: box.y - position.y };
  };

  const labels = [];
  [...towns]
    .sort((first, second) => second.population - first.population)
    .map(createLabel)
    .filter(({ box }) => isBoxInView(box, size))
    .slice(0, MAX_CANDIDATE_COUNT)
    .forEach((label) => {
      const hasCollision =
        markerBoxes.some((box) => areBoxesOverlapping(label.box, box)) ||
        labels.some(({ box }) => areBoxesOverlapping(label.box, box, LABEL_SPACING));
      if (!hasCollision) {
        labels.push(label);
      }
    });
  return labels;
};
