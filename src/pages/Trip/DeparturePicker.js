import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAppTheme, useNativeComponents, useNow, useTranslation } from '../../hooks';
import { STOCKHOLM_TIME_ZONE } from '../../lib/stockholmTime';
import { SPACING } from '../../theme';

// The locale also selects the 24-hour clock on iOS.
const PICKER_LOCALES = { en: 'en-GB', sv: 'sv-SE' };

/**
 * Picks a time in Stockholm's zone: inline on iOS, and in a date dialog followed by a time dialog
 * on Android. Android reopens its dialog when a callback changes, so both callbacks must be stable.
 */
const DeparturePicker = ({ departAtMs = null, onChange, onClose }) => {
  const { DateTimePicker } = useNativeComponents();
  const { mode: themeMode } = useAppTheme();
  const { language } = useTranslation();
  const nowMs = useNow();
  const [step, setStep] = useState({
    mode: Platform.OS === 'android' ? 'date' : 'datetime',
    value: new Date(Math.max(departAtMs ?? nowMs, nowMs)),
  });

  const handleValueChange = useCallback(
    (event, value) => {
      if (step.mode === 'date') {
        setStep({ mode: 'time', value });
        return;
      }
      onChange(value.getTime());
      if (step.mode === 'time') {
        onClose();
      } else {
        setStep({ mode: 'datetime', value });
      }
    },
    [step.mode, onChange, onClose],
  );

  return (
    <DateTimePicker
      mode={step.mode}
      value={step.value}
      display={step.mode === 'datetime' ? 'spinner' : 'default'}
      minimumDate={new Date(nowMs)}
      timeZoneName={STOCKHOLM_TIME_ZONE}
      locale={PICKER_LOCALES[language]}
      is24Hour
      themeVariant={themeMode}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      style={styles.picker}
    />
  );
};

DeparturePicker.propTypes = {
  departAtMs: PropTypes.number,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  // The wheels need the full width of the card on a 320-point screen.
  picker: { alignSelf: 'center', marginHorizontal: -SPACING.card },
});

export default DeparturePicker;
