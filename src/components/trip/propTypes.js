import PropTypes from 'prop-types';

import { RISK_LEVELS } from '../../domain/trip/calculateRisk';
import {
  hourPointPropType,
  placePropType,
  policeEventPropType,
  trafficIncidentPropType,
} from '../propTypes';

export const riskLevelPropType = PropTypes.oneOf(RISK_LEVELS);
const endpointFields = { from: placePropType.isRequired, to: placePropType.isRequired };
const recordFields = { incident: trafficIncidentPropType, event: policeEventPropType };

const routeFields = {
  polyline: PropTypes.string.isRequired,
  distanceM: PropTypes.number.isRequired,
  durationS: PropTypes.number.isRequired,
  segments: PropTypes.arrayOf(
    PropTypes.shape({
      kind: PropTypes.oneOf(['road', 'estimated', 'ferry']).isRequired,
      name: PropTypes.string,
    }),
  ).isRequired,
};

export const tripRoutePropType = PropTypes.shape(routeFields);

/** The fields that a route plan and the params of the trip map have in common. */
export const tripPropType = PropTypes.shape({
  ...endpointFields,
  route: tripRoutePropType.isRequired,
});

export const savedTripPropType = PropTypes.shape({
  ...endpointFields,
  ...routeFields,
  id: PropTypes.string.isRequired,
  departAt: PropTypes.string.isRequired,
  assessedAt: PropTypes.string.isRequired,
  risk: riskLevelPropType.isRequired,
  riskReasons: PropTypes.arrayOf(PropTypes.string).isRequired,
});

export const routeItemsPropType = PropTypes.arrayOf(
  PropTypes.shape({
    ...recordFields,
    key: PropTypes.string.isRequired,
    routeDistanceM: PropTypes.number.isRequired,
  }),
);

export const weatherSamplesPropType = PropTypes.arrayOf(
  PropTypes.shape({
    routeDistanceM: PropTypes.number.isRequired,
    passingTimeMs: PropTypes.number.isRequired,
    town: placePropType.isRequired,
    hour: hourPointPropType,
  }),
);

export const riskSummaryPropType = PropTypes.shape({
  level: riskLevelPropType.isRequired,
  isIncomplete: PropTypes.bool.isRequired,
  hasAdvisories: PropTypes.bool.isRequired,
  isOutdated: PropTypes.bool,
});

const findingsPropType = PropTypes.arrayOf(PropTypes.shape({ code: PropTypes.string.isRequired }));

export const assessmentPropType = PropTypes.shape({
  departAtMs: PropTypes.number.isRequired,
  level: riskLevelPropType.isRequired,
  score: PropTypes.number.isRequired,
  reasons: findingsPropType.isRequired,
  advisories: findingsPropType.isRequired,
  coverageGaps: findingsPropType.isRequired,
});
