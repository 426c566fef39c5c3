const findLowerBound = (tuples, value) => {
  let lowIndex = 0;
  let highIndex = tuples.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (tuples[middleIndex][0] < value) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
};

/** Returns the tuples with `min <= tuple[0] < max`. `tuples` is sorted by its first element. */
export const sliceSortedRange = (tuples, min, max) =>
  tuples.slice(findLowerBound(tuples, min), findLowerBound(tuples, max));
