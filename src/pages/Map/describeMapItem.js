import {
  ARTICLE_ICON,
  getPoliceEventIcon,
  getSeverityColor,
  getTrafficIncidentIcon,
  getTrafficIncidentTitle,
} from '../../components';
import { translatePoliceType } from '../../lib/i18n/policeTypes';

const describePoliceEvent = (event, { language, translate }) => ({
  icon: getPoliceEventIcon(event),
  title: translatePoliceType(event.type, language),
  source: translate('source.providers.police'),
  placeName: event.locationName,
  summary: event.summary || event.name,
  note: translate(`detail.areaNote.${event.locationPrecision}`),
  tag: event.locationPrecision === 'county' ? { text: translate('map.countyWide') } : null,
  route: ['PoliceEventDetail', { event }],
});

const describeTrafficIncident = (incident, { language, translate }) => ({
  icon: getTrafficIncidentIcon(incident),
  title: getTrafficIncidentTitle(incident, language),
  source: translate('source.providers.traffic'),
  placeName:
    incident.locationDescription === incident.message ? null : incident.locationDescription,
  summary: incident.message.replace(/\s+/g, ' '),
  note: null,
  tag: incident.isRoadClosed
    ? { text: translate('traffic.roadClosed'), color: 'danger' }
    : {
        text: translate(`traffic.severity.${incident.severity}`),
        color: getSeverityColor(incident.severity),
      },
  route: ['TrafficIncidentDetail', { incident }],
});

// GDELT sends no text of an article, so it has no summary.
const describeArticle = (article, { translate }) => ({
  icon: ARTICLE_ICON,
  title: article.title,
  source: article.domain,
  placeName: article.placeName,
  summary: null,
  note: translate('detail.areaNote.article'),
  tag: null,
  route: ['ArticleDetail', { article }],
});

const DESCRIBE_BY_LAYER = {
  police: describePoliceEvent,
  traffic: describeTrafficIncident,
  news: describeArticle,
};

/** Returns what a marker, a row and a sheet show of `item`. `route` is the arguments of `navigate`. */
export const describeMapItem = ({ layer, record }, localization) =>
  DESCRIBE_BY_LAYER[layer](record, localization);
