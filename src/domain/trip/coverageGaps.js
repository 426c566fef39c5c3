import { isInSweden } from '../countries';

/**
 * @typedef {import('./sourceStatus').SourceStatus} SourceStatus
 * @typedef {{ code: 'source', source: string, status: SourceStatus }
 *   | { code: 'noForecast', sampleCount: number }
 *   | { code: 'coarseForecast' }
 *   | { code: 'outsideSweden' }
 *   | { code: 'estimatedRoute', share: number }} CoverageGap Something that was not checked.
 */

const RISK_SOURCES = ['traffic', 'police', 'weather', 'warnings'];
const FAILURE_STATUSES = ['failed', 'stale', 'partial'];
const MAX_ESTIMATED_SHARE = 0.25;
// After about 60 h SMHI's entries are 6 or 12 h apart, and precipitation is a mean over that time.
const MAX_FORECAST_INTERVAL_HOURS = 3;

const hasRiskValues = ({ hour }) =>
  Boolean(hour) && [hour.tempC, hour.windMs, hour.precipMmH].every(Number.isFinite);

const hasCoarseForecast = ({ hour }) => hour?.intervalHours > MAX_FORECAST_INTERVAL_HOURS;

/** Returns true when each sample of an assessment has a forecast close to its passing time. */
export const hasDetailedForecast = ({ samples }) =>
  samples.every((sample) => hasRiskValues(sample) && !hasCoarseForecast(sample));

/** Returns true when an assessment lacks data that a later request can deliver. */
export const hasSourceFailure = ({ coverageGaps }) =>
  coverageGaps.some(({ status }) => FAILURE_STATUSES.includes(status));

const getEstimatedShare = ({ segments, distanceM }) =>
  segments
    .filter(({ kind }) => kind === 'estimated')
    .reduce((totalM, { startM, endM }) => totalM + endM - startM, 0) / distanceM;

/** @returns {CoverageGap[]} With any gap, the risk level is a lower bound. */
export const listCoverageGaps = ({ route, samples, sourceStatuses }) => {
  const sampleCount = samples.filter((sample) => !hasRiskValues(sample)).length;
  const hasForecastFailure = ['failed', 'partial'].includes(sourceStatuses.weather);
  const share = getEstimatedShare(route);
  return [
    ...RISK_SOURCES.map((source) => ({
      code: 'source',
      source,
      status: sourceStatuses[source],
    })).filter(({ status }) => status !== 'complete'),
    sampleCount > 0 && !hasForecastFailure && { code: 'noForecast', sampleCount },
    samples.some(hasCoarseForecast) && { code: 'coarseForecast' },
    samples.some(({ place }) => !isInSweden(place)) && { code: 'outsideSweden' },
    share > MAX_ESTIMATED_SHARE && { code: 'estimatedRoute', share },
  ].filter(Boolean);
};
