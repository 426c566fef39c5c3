import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { placePropType } from '../../../components';
import { getDailyOutlook } from '../../../domain/dailyOutlook';
import { getTemperatureRange } from '../../../domain/forecast';
import { useAppTheme } from '../../../hooks';
import { RADIUS } from '../../../theme';
import { hoursPropType } from '../propTypes';
import DayRow from './DayRow';

const DailyOutlook = ({ place, hours, nowMs }) => {
  const { colors } = useAppTheme();
  const days = getDailyOutlook(hours, nowMs);
  const scale = getTemperatureRange(days.flatMap((day) => [day.minTempC, day.maxTempC]));

  return (
    scale && (
      <View style={[styles.panel, { backgroundColor: colors.gradientPanel }]}>
        {days.map((day) => (
          <DayRow key={day.noonTime} place={place} day={day} scale={scale} />
        ))}
      </View>
    )
  );
};

DailyOutlook.propTypes = {
  place: placePropType.isRequired,
  hours: hoursPropType.isRequired,
  nowMs: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADIUS.button },
});

export default memo(DailyOutlook);
