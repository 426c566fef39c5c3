const MIN_SHOWN_MM = 0.05;
const MIN_WHOLE_NUMBER_MM = 10;

/** Returns "0.4 mm" or "12 mm"; null for a dry period and "–" for a missing amount. */
export const formatPrecipitationAmount = (precipMm, formatNumber) => {
  if (precipMm === null) {
    return '–';
  }
  const fractionDigits = precipMm < MIN_WHOLE_NUMBER_MM ? 1 : 0;
  return precipMm < MIN_SHOWN_MM ? null : `${formatNumber(precipMm, { fractionDigits })} mm`;
};
