import { getPoliceCategory } from '../domain/policeEvents';
import { joinDetails } from '../lib/formatters';
import { translateTrafficType } from '../lib/i18n/trafficTypes';

const ICON_BY_POLICE_CATEGORY = {
  traffic: 'car-emergency',
  violence: 'alert-octagon',
  theft: 'lock-open-variant',
  fire: 'fire',
  other: 'police-badge',
};

const ICON_BY_TRAFFIC_CATEGORY = {
  accident: 'alert',
  closure: 'minus-circle',
  obstacle: 'alert-rhombus',
  roadworks: 'traffic-cone',
  ferry: 'ferry',
  other: 'road-variant',
};

/** Each level has its own shape, so that colour is not the only signal. */
export const WARNING_APPEARANCE = {
  yellow: {
    icon: 'alert-circle',
    color: 'yellowWarning',
    iconColor: 'brandNavy',
    textColor: 'warning',
  },
  orange: {
    icon: 'alert-rhombus',
    color: 'orangeWarning',
    iconColor: 'brandNavy',
    textColor: 'traffic',
  },
  red: { icon: 'alert', color: 'redWarning', iconColor: 'onGradient', textColor: 'danger' },
};

export const ARTICLE_ICON = 'newspaper-variant-outline';

/** The radius of the circle that stands for a position known only to that precision. */
export const AREA_RADIUS_M = { municipality: 7000, county: 50_000 };

export const getPoliceEventIcon = (event) => ICON_BY_POLICE_CATEGORY[getPoliceCategory(event)];

export const getTrafficIncidentIcon = (incident) => ICON_BY_TRAFFIC_CATEGORY[incident.category];

export const getTrafficIncidentTitle = (incident, language) =>
  joinDetails(incident.roadNumber, translateTrafficType(incident.type, language));

export const getSeverityColor = (severity) => (severity >= 4 ? 'danger' : 'textSecondary');
