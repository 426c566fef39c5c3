const formatPoint = (x, y) => `${x.toFixed(1)},${y.toFixed(1)}`;

/** Returns the SVG path of a Catmull-Rom spline through `points`, an array of `{ x, y }`. */
export const createCurvePath = (points) =>
  points
    .map((end, index) => {
      if (index === 0) {
        return `M${formatPoint(end.x, end.y)}`;
      }
      const start = points[index - 1];
      const previous = points[index - 2] ?? start;
      const next = points[index + 1] ?? end;
      // Control points at thirds of the segment keep x monotonic when time steps are uneven.
      const thirdX = (end.x - start.x) / 3;
      const startControl = formatPoint(start.x + thirdX, start.y + (end.y - previous.y) / 6);
      const endControl = formatPoint(end.x - thirdX, end.y - (next.y - start.y) / 6);
      return `C${startControl} ${endControl} ${formatPoint(end.x, end.y)}`;
    })
    .join(' ');
