import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { useAppTheme } from '../hooks';
import { joinLabels } from '../lib/formatters';
import { RADIUS } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICON_BY_TYPE = { info: 'information', success: 'check-circle', error: 'alert-circle' };
// Below the headers' controls, and clear of the keyboard.
const TOP_OFFSET = 64;

/** Displays the messages of lib/showToast.js, in the inverse of the theme's colours. */
const ToastHost = () => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  const renderToast = ({ type, text1: message, props: { action }, hide }) => {
    const style = [styles.toast, { backgroundColor: colors.text }];
    const content = (
      <>
        <Icon name={ICON_BY_TYPE[type]} color="background" />
        <Text weight="medium" color="background" style={styles.message}>
          {message}
        </Text>
      </>
    );
    if (!action) {
      return (
        <View role="alert" style={style}>
          {content}
        </View>
      );
    }

    const runAction = () => {
      hide();
      action.onPress();
    };
    // The library makes the toast one accessibility element, which VoiceOver activates with a tap at
    // its centre. A button that covered only the action's label would be unreachable.
    return (
      <Touchable label={joinLabels(message, action.label)} onPress={runAction} style={style}>
        {content}
        <Text variant="control" color="primaryInverse" style={styles.action}>
          {action.label}
        </Text>
      </Touchable>
    );
  };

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
