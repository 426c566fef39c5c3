import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { useClockValue, useFormatters, useTranslation } from '../hooks';
import { joinDetails } from '../lib/formatters';
import { translatePoliceType } from '../lib/i18n/policeTypes';
import { getPoliceEventIcon } from './itemAppearance';
import ItemRow from './ItemRow';
import { policeEventPropType } from './propTypes';

/** `positionText`, such as a distance, follows the area's name. */
const PoliceEventRow = ({ event, positionText = undefined }) => {
  const navigation = useNavigation();
  const { language, translate } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const time = useClockValue((nowMs) => formatRelativeTime(event.occurredAt, nowMs));
  const areaName = event.isOwnMunicipality
    ? translate('common.yourMunicipality', { name: event.locationName })
    : event.locationName;

  return (
    <ItemRow
      icon={getPoliceEventIcon(event)}
      color="police"
      title={translatePoliceType(event.type, language)}
      trailingText={time}
      description={joinDetails(areaName, positionText, event.summary)}
      onPress={() => navigation.navigate('PoliceEventDetail', { event })}
    />
  );
};

PoliceEventRow.propTypes = {
  event: policeEventPropType.isRequired,
  positionText: PropTypes.string,
};

export default memo(PoliceEventRow);
