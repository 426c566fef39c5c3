import { HOUR_MS } from '../../lib/durations';
import { assessTrip } from './assessTrip';
import { countSamplesWithoutForecast } from './coverageGaps';

const DEPARTURE_COUNT = 12;

const listDepartureTimesMs = (firstDepartAtMs) => {
  const hourStartMs = Math.floor(firstDepartAtMs / HOUR_MS) * HOUR_MS;
  return Array.from({ length: DEPARTURE_COUNT }, (_, index) =>
    index === 0 ? firstDepartAtMs : hourStartMs + index * HOUR_MS,
  );
};

const hasAdvisory = ({ advisories }, key) => advisories.some((advisory) => advisory.key === key);

const findBestAssessment = (assessments) => {
  // A departure with fewer forecasts scores lower only because less was checked.
  const missingCounts = assessments.map(({ samples }) => countSamplesWithoutForecast(samples));
  const minMissingCount = Math.min(...missingCounts);
  const comparable = assessments.filter((_, index) => missingCounts[index] === minMissingCount);

  const [best = null] = comparable
    .filter(({ advisories }) =>
      advisories.every(({ key }) => assessments.every((other) => hasAdvisory(other, key))),
    )
    .sort((first, second) => first.score - second.score);
  return best;
};

/** Returns `{ code, count }` for the reasons and advisories that `baseline` has and `other` lacks. */
export const listAvoidedHazards = (baseline, other) => {
  const listHazards = ({ reasons, advisories }) => [...advisories, ...reasons];
  const otherKeys = listHazards(other).map(({ key }) => key);
  const codes = listHazards(baseline)
    .filter(({ key }) => !otherKeys.includes(key))
    .map(({ code }) => code);
  return [...new Set(codes)].map((code) => ({
    code,
    count: codes.filter((otherCode) => otherCode === code).length,
  }));
};

/**
 * Assesses `firstDepartAtMs` and the 11 whole hours after it. `best` is the earliest assessment with
 * the lowest score that has no advisory which another lacks, or null when each has one. Without
 * any forecast, `hasForecast` is false and no departure is the best.
 */
export const compareDepartureTimes = (plan, conditions, firstDepartAtMs) => {
  const assessments = listDepartureTimesMs(firstDepartAtMs).map((departAtMs) =>
    assessTrip(plan, conditions, departAtMs),
  );
  const hasForecast = assessments.some(
    ({ samples }) => countSamplesWithoutForecast(samples) < samples.length,
  );
  return { assessments, hasForecast, best: hasForecast ? findBestAssessment(assessments) : null };
};
