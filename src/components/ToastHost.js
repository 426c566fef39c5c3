import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { useAppTheme } from '../hooks';
import { RADIUS } from '../theme';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

const ICON_BY_TYPE = { info: 'information', success: 'check-circle', error: 'alert-circle' };
// Below the headers' controls, and clear of the keyboard.
const TOP_OFFSET = 64;

/** Displays the messages of lib/showToast.js, in the inverse of the theme's colours. */
const ToastHost = () => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  const renderToast = ({ type, text1: message, props: { action }, hide }) => (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name={ICON_BY_TYPE[type]} color="background" />
      <Text weight="medium" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="primaryInverse"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );

  return (
    <ToastManager
      config={{ info: renderToast, success: renderToast, error: renderToast }}
      position="top"
      topOffset={insets.top + TOP_OFFSET}
      showProgressBar={false}
      useModal={false}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { maxWidth: '40%' },
});

export default ToastHost;
