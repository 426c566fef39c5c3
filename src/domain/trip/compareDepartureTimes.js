import { HOUR_MS } from '../../lib/durations';
import { assessTrip } from './assessTrip';
import { hasDetailedForecast, hasSourceFailure } from './coverageGaps';

const DEPARTURE_COUNT = 12;

const listDepartureTimesMs = (firstDepartAtMs) => {
  const hourStartMs = Math.floor(firstDepartAtMs / HOUR_MS) * HOUR_MS;
  return Array.from({ length: DEPARTURE_COUNT }, (_, index) =>
    index === 0 ? firstDepartAtMs : hourStartMs + index * HOUR_MS,
  );
};

const hasAdvisory = ({ advisories }, key) => advisories.some((advisory) => advisory.key === key);

const findBestAssessment = (assessments) => {
  // The source statuses are the same for every departure.
  if (hasSourceFailure(assessments[0])) {
    return { best: null, noBestCode: 'sourceFailure' };
  }
  // A departure that lacks a forecast would score lower only because less was checked.
  const candidates = assessments.filter(hasDetailedForecast);
  if (candidates.length === 0) {
    return { best: null, noBestCode: 'noForecast' };
  }
  const [best] = candidates
    .filter(({ advisories }) =>
      advisories.every(({ key }) => assessments.every((other) => hasAdvisory(other, key))),
    )
    .sort((first, second) => first.score - second.score);
  return best ? { best } : { best: null, noBestCode: 'advisories' };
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
 * the lowest score that has no advisory which another lacks. When it is null, `noBestCode` is
 * `sourceFailure`, `noForecast` or `advisories`.
 */
export const compareDepartureTimes = (plan, conditions, firstDepartAtMs) => {
  const assessments = listDepartureTimesMs(firstDepartAtMs).map((departAtMs) =>
    assessTrip(plan, conditions, departAtMs),
  );
  return { assessments, ...findBestAssessment(assessments) };
};
