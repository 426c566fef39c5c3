import { isInSweden } from '../countries';

/**
 * @typedef {import('./sourceStatus').SourceStatus} SourceStatus
 * @typedef {{ code: 'source', source: string, status: SourceStatus }
 *   | { code: 'noForecast', sampleCount: number }
 *   | { code: 'outsideSweden' }
 *   | { code: 'estimatedRoute', share: number }} CoverageGap Something that was not checked.
 */

const RISK_SOURCES = ['traffic', 'police', 'weather', 'warnings'];
const MAX_ESTIMATED_SHARE = 0.25;

const hasRiskValues = ({ hour }) =>
  Boolean(hour) && [hour.tempC, hour.windMs, hour.precipMmH].every(Number.isFinite);

export const countSamplesWithoutForecast = (samples) =>
  samples.filter((sample) => !hasRiskValues(sample)).length;

const getEstimatedShare = ({ segments, distanceM }) =>
  segments
    .filter(({ kind }) => kind === 'estimated')
    .reduce((totalM, { startM, endM }) => totalM + endM - startM, 0) / distanceM;

/** @returns {CoverageGap[]} With any gap, the risk level is a lower bound. */
export const listCoverageGaps = ({ route, samples, sourceStatuses }) => {
  const sampleCount = countSamplesWithoutForecast(samples);
  const share = getEstimatedShare(route);
  return [
    ...RISK_SOURCES.map((source) => ({
      code: 'source',
      source,
      status: sourceStatuses[source],
    })).filter(({ status }) => status !== 'complete'),
    sampleCount > 0 && sourceStatuses.weather !== 'failed' && { code: 'noForecast', sampleCount },
    samples.some(({ place }) => !isInSweden(place)) && { code: 'outsideSweden' },
    share > MAX_ESTIMATED_SHARE && { code: 'estimatedRoute', share },
  ].filter(Boolean);
};
