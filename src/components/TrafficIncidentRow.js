import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { useTranslation } from '../hooks';
import { joinDetails } from '../lib/formatters';
import { getTrafficIncidentIcon, getTrafficIncidentTitle } from './itemAppearance';
import ItemRow from './ItemRow';
import { trafficIncidentPropType } from './propTypes';

/** `positionText`, such as a distance, ends the title line. */
const TrafficIncidentRow = ({ incident, positionText = undefined }) => {
  const navigation = useNavigation();
  const { language, translate } = useTranslation();
  const title = getTrafficIncidentTitle(incident, language);
  const closedText = translate('traffic.roadClosed');
  const needsClosedText = incident.isRoadClosed && !title.includes(closedText);
  const { isLongTerm, locationDescription, message } = incident;
  // A message rarely says where the incident is. For a long-term notice, only that matters.
  const text =
    (isLongTerm && locationDescription) || joinDetails(...new Set([message, locationDescription]));

  return (
    <ItemRow
      icon={getTrafficIncidentIcon(incident)}
      color={isLongTerm && !incident.isRoadClosed ? 'textSecondary' : 'traffic'}
      title={title}
      trailingText={positionText}
      description={joinDetails(needsClosedText && closedText, text.replace(/\s+/g, ' '))}
      onPress={() => navigation.navigate('TrafficIncidentDetail', { incident })}
    />
  );
};

TrafficIncidentRow.propTypes = {
  incident: trafficIncidentPropType.isRequired,
  positionText: PropTypes.string,
};

export default memo(TrafficIncidentRow);
