import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useClockValue, useFormatters, useTranslation } from '../hooks';
import { joinDetails } from '../lib/formatters';
import { WARNING_APPEARANCE } from './itemAppearance';
import ItemRow from './ItemRow';
import { weatherWarningPropType } from './propTypes';

const lowercaseFirstLetter = (text) => text.charAt(0).toLowerCase() + text.slice(1);

const WarningRow = ({ warning }) => {
  const navigation = useNavigation();
  const { language, translate } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { level, title, areaName, startTime, endTime } = warning;
  const { icon, color, iconColor } = WARNING_APPEARANCE[level];
  const period = useClockValue((nowMs) =>
    translate(endTime ? 'warnings.period' : 'warnings.openPeriod', {
      start:
        Date.parse(startTime) <= nowMs
          ? translate('warnings.now')
          : formatDateTime(startTime, nowMs),
      end: endTime && lowercaseFirstLetter(formatDateTime(endTime, nowMs)),
    }),
  );

  return (
    <ItemRow
      icon={icon}
      color={color}
      iconColor={iconColor}
      title={`${translate(`warnings.levels.${level}`)}: ${title[language]}`}
      description={joinDetails(period, areaName[language])}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('WarningDetail', { warning })}
    />
  );
};

WarningRow.propTypes = { warning: weatherWarningPropType.isRequired };

export default memo(WarningRow);
