import { MINUTE_MS } from '../../lib/durations';
import { RISK_LEVELS } from './calculateRisk';
import { hasSourceFailure } from './coverageGaps';

/**
 * @typedef {{ level: 'low' | 'medium' | 'high', isIncomplete: boolean, hasAdvisories: boolean,
 *   isOutdated?: boolean }} RiskSummary
 */

const MAX_CURRENT_AGE_MS = 30 * MINUTE_MS;

/** @returns {RiskSummary} */
export const summarizeRisk = ({ level, coverageGaps, advisories }) => ({
  level,
  isIncomplete: coverageGaps.length > 0,
  hasAdvisories: advisories.length > 0,
});

/** @returns {RiskSummary} */
export const summarizeSavedRisk = ({ risk, isRiskIncomplete, hasAdvisories = false }) => ({
  level: risk,
  isIncomplete: isRiskIncomplete,
  hasAdvisories,
});

/** Returns true for the only risk that may be shown as safe. */
export const isAllClear = ({ level, isIncomplete, hasAdvisories, isOutdated }) =>
  level === 'low' && !isIncomplete && !hasAdvisories && !isOutdated;

export const isAssessmentOutdated = ({ assessedAt }, nowMs) =>
  Math.abs(nowMs - Date.parse(assessedAt)) > MAX_CURRENT_AGE_MS;

const compareRisks = (first, second) =>
  RISK_LEVELS.indexOf(first.level) - RISK_LEVELS.indexOf(second.level) ||
  first.hasAdvisories - second.hasAdvisories;

/** A source failure can hide a hazard, so such an `assessment` can only raise the saved risk. */
export const canReplaceSavedRisk = (savedTrip, assessment) =>
  !hasSourceFailure(assessment) ||
  compareRisks(summarizeRisk(assessment), summarizeSavedRisk(savedTrip)) > 0;
