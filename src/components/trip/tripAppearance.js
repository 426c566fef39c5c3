import { isAllClear } from '../../domain/trip/riskSummary';

const APPEARANCE_BY_LEVEL = {
  low: { color: 'success', icon: 'shield-check' },
  medium: { color: 'warning', icon: 'alert' },
  high: { color: 'danger', icon: 'alert-octagon' },
};

export const getTripTitle = ({ from, to }) => `${from.name} → ${to.name}`;

const getCaveatIcon = ({ isIncomplete, hasAdvisories }) => {
  if (hasAdvisories) {
    return 'alert-circle-outline';
  }
  return isIncomplete ? 'help-circle-outline' : undefined;
};

/**
 * Returns `{ color, icon, caveatIcon, labelKey }` for a RiskSummary. Low is neutral unless it is all
 * clear. Medium and High keep their colours when incomplete, because grey would understate them.
 */
export const getRiskAppearance = (risk) => {
  const caveatIcon = getCaveatIcon(risk);
  const isNeutral = risk.level === 'low' && !isAllClear(risk);
  return {
    ...(isNeutral
      ? { color: 'textSecondary', icon: caveatIcon ?? 'history' }
      : APPEARANCE_BY_LEVEL[risk.level]),
    caveatIcon,
    labelKey: `risk.${risk.isIncomplete ? 'lowerBounds' : 'titles'}.${risk.level}`,
  };
};
