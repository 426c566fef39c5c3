const STEPS_C = [1, 2, 5, 10, 20];
const MAX_INTERVAL_COUNT = 4;

const getBounds = ({ minTempC, maxTempC }, stepC) => {
  const bottom = Math.floor(minTempC / stepC);
  return { bottom, top: Math.max(Math.ceil(maxTempC / stepC), bottom + 1) };
};

/** Returns 2 or more round temperatures that enclose `range`, in descending order. */
export const getAxisTicks = (range) => {
  const stepC =
    STEPS_C.find((candidateC) => {
      const { bottom, top } = getBounds(range, candidateC);
      return top - bottom <= MAX_INTERVAL_COUNT;
    }) ?? STEPS_C.at(-1);
  const { bottom, top } = getBounds(range, stepC);
  return Array.from({ length: top - bottom + 1 }, (_, index) => (top - index) * stepC);
};
