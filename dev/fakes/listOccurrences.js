import { createRandom } from './createRandom';

/**
 * Returns the occurrences from `startMs` to `endMs` of something that happens once, at a random
 * time, in every `intervalMs`. An occurrence keeps its `timeMs` and its `random` sequence as the
 * range advances, so the record that is generated from it is stable.
 */
export const listOccurrences = (seed, { intervalMs, startMs, endMs }) => {
  const firstIndex = Math.floor(startMs / intervalMs);
  const intervalCount = Math.floor(endMs / intervalMs) - firstIndex + 1;
  return Array.from({ length: intervalCount }, (_, offset) => {
    const index = firstIndex + offset;
    const random = createRandom(`${index} ${seed}`);
    return { index, random, timeMs: Math.floor((index + random.getFraction()) * intervalMs) };
  }).filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
};
