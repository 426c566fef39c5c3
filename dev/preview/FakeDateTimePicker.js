import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../src/components';
import { useAppTheme } from '../../src/hooks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/durations';
import { RADIUS } from '../../src/theme';

const WHEELS = [
  { name: 'day', stepMs: DAY_MS, format: { weekday: 'short', day: 'numeric', month: 'short' } },
  { name: 'hour', stepMs: HOUR_MS, format: { hour: '2-digit', hourCycle: 'h23' } },
  { name: 'minute', stepMs: MINUTE_MS, format: { minute: '2-digit' } },
];
const ROW_OFFSETS = [-1, 0, 1];

/** Imitates the wheels of iOS. Pressing a value above or below the middle row selects it. */
const FakeDateTimePicker = ({ value, minimumDate, locale, timeZoneName, onValueChange }) => {
  const { colors } = useAppTheme();

  const renderRow = ({ name, stepMs, format }, offset) => {
    const date = new Date(value.getTime() + offset * stepMs);
    return (
      <Touchable
        key={offset}
        label={`${name} ${offset}`}
        isDisabled={offset < 0 && date < minimumDate}
        onPress={() => onValueChange({}, date)}
        style={styles.row}
      >
        <Text variant="cardTitle" weight="regular" color={offset === 0 ? 'text' : 'textSecondary'}>
          {date.toLocaleString(locale, { ...format, timeZone: timeZoneName }).padStart(2, '0')}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.wheels}>
      <View style={[styles.selection, { backgroundColor: colors.surfaceVariant }]} />
      {WHEELS.map((wheel) => (
        <View key={wheel.name}>{ROW_OFFSETS.map((offset) => renderRow(wheel, offset))}</View>
      ))}
    </View>
  );
};

FakeDateTimePicker.propTypes = {
  value: PropTypes.instanceOf(Date).isRequired,
  minimumDate: PropTypes.instanceOf(Date).isRequired,
  locale: PropTypes.string.isRequired,
  timeZoneName: PropTypes.string.isRequired,
  onValueChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center', gap: 12, marginBottom: 8 },
  selection: {
    position: 'absolute',
    top: '35%',
    bottom: '35%',
    left: 0,
    right: 0,
    borderRadius: RADIUS.badge,
  },
  row: { alignItems: 'center' },
});

export default FakeDateTimePicker;
