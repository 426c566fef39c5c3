import {
  getPoliceEventIcon,
  getTrafficIncidentIcon,
  getTrafficIncidentTitle,
} from '../../components';
import { findTownName } from '../../domain/trip/routeTowns';
import { getDayOffset } from '../../lib/formatters';

/**
 * @typedef {{ key: string, icon: string, text: string, points?: number, incident?: object,
 *   event?: object }} RiskLine
 */

const ICON_BY_WEATHER_CODE = {
  freezingPrecipitation: 'snowflake-alert',
  strongWind: 'weather-windy',
  heavyPrecipitation: 'weather-pouring',
  freezingRain: 'car-traction-control',
  frostAfterRain: 'car-traction-control',
};
const SCORED_SOURCES = ['traffic', 'police', 'weather'];
const UNCHECKED_SOURCES_BY_GAP_CODE = {
  noForecast: ['weather'],
  outsideSweden: ['traffic', 'police'],
};
const NAMED_PRECIPITATION_TYPES = ['snow', 'sleet', 'freezingRain'];

/** Returns the clock time, after the weekday when `timeMs` is on another day than `referenceMs`. */
export const formatPassingTime = ({ formatClockTime, formatWeekday }, timeMs, referenceMs) =>
  getDayOffset(timeMs, referenceMs) === 0
    ? formatClockTime(timeMs)
    : `${formatWeekday(timeMs)} ${formatClockTime(timeMs)}`;

export const joinList = (texts, translate) =>
  texts.length > 1
    ? translate('trip.list', { first: texts.slice(0, -1).join(', '), last: texts.at(-1) })
    : texts[0];

const describeWarning = ({ level, title }, { translate, language }) =>
  `${translate(`warnings.levels.${level}`)}: ${title[language]}`;

const describeWeather = ({ hour, town, passingTimeMs }, { translate, formatters, departAtMs }) => {
  const type = NAMED_PRECIPITATION_TYPES.includes(hour.precipType) ? hour.precipType : 'other';
  return {
    type: translate(`risk.precipitationTypes.${type}`),
    temperature: formatters.formatTemperature(hour.tempC),
    wind: formatters.formatWindSpeed(hour.windMs),
    precipitation: formatters.formatPrecipitation(hour.precipMmH),
    town: town.name,
    time: formatPassingTime(formatters, passingTimeMs, departAtMs),
  };
};

/** Describes a RiskReason, or an Advisory other than a warning. */
const describeFinding = ({ key, code, points, incident, event, sample }, context) => {
  const createLine = (icon, values) => ({
    key,
    icon,
    points,
    incident,
    event,
    text: context.translate(`risk.findings.${code}`, values),
  });
  if (incident) {
    return createLine(getTrafficIncidentIcon(incident), {
      title: getTrafficIncidentTitle(incident, context.language),
      road: incident.roadNumber,
      town: findTownName(context.plan, incident.routeDistanceM),
    });
  }
  if (event) {
    return createLine(getPoliceEventIcon(event), {
      town: event.locationName,
      time: context.formatters.formatClockTime(event.occurredAt),
    });
  }
  return createLine(ICON_BY_WEATHER_CODE[code], describeWeather(sample, context));
};

const describeGap = ({ code, source, status, sampleCount, share }, { translate, formatters }) => ({
  key: source ?? code,
  icon: 'help-circle-outline',
  text: translate(`risk.gaps.${status ?? code}`, {
    source: source && translate(`risk.sourceTitles.${source}`),
    count: sampleCount,
    share: formatters.formatPercent(share * 100),
  }),
});

const describeZeroScore = (coverageGaps, { translate }) => {
  const uncheckedSources = coverageGaps.flatMap(
    ({ code, source }) => UNCHECKED_SOURCES_BY_GAP_CODE[code] ?? source,
  );
  const checkedSources = SCORED_SOURCES.filter((name) => !uncheckedSources.includes(name)).map(
    (name) => translate(`risk.sources.${name}`),
  );
  const text = translate('risk.zeroScore', { sources: joinList(checkedSources, translate) });
  return checkedSources.length > 0 ? [{ key: 'zeroScore', icon: 'check', text }] : [];
};

/**
 * Returns the texts of an assessment: `warningTexts`, and `reasonLines`, `advisoryLines` and
 * `gapLines` as RiskLines.
 */
export const describeRisk = (assessment, plan, localization) => {
  const { reasons, advisories, coverageGaps, departAtMs } = assessment;
  const context = { ...localization, plan, departAtMs };
  const describeFindings = (findings) => findings.map((item) => describeFinding(item, context));
  return {
    warningTexts: advisories.flatMap(({ warning }) =>
      warning ? describeWarning(warning, localization) : [],
    ),
    reasonLines:
      reasons.length > 0 ? describeFindings(reasons) : describeZeroScore(coverageGaps, context),
    advisoryLines: describeFindings(advisories.filter(({ warning }) => !warning)),
    gapLines: coverageGaps.map((gap) => describeGap(gap, context)),
  };
};

/** Returns the `riskReasons` of a SavedTrip for the result of `describeRisk`. */
export const listRiskSentences = ({ warningTexts, reasonLines, advisoryLines, gapLines }) => [
  ...warningTexts,
  ...[...advisoryLines, ...reasonLines, ...gapLines].map(({ text, points }) =>
    points ? `${text} (+${points})` : text,
  ),
];
