import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useReducedMotion } from '../../hooks';
import { RADIUS } from '../../theme';
import { useFloatingStyle } from './useFloatingStyle';

const TOP_MARGIN = 8;

// The library's default parts are announced as "Bottom Sheet", in English, so each is replaced.
const renderBackground = ({ style }) => <View style={style} />;

const renderBackdrop = ({ animatedIndex, animatedPosition, style }) => (
  <BottomSheetBackdrop
    animatedIndex={animatedIndex}
    animatedPosition={animatedPosition}
    style={style}
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.25}
  />
);

const Handle = () => (
  <View style={styles.handleArea}>
    <View style={[styles.handle, { backgroundColor: useAppTheme().colors.divider }]} />
  </View>
);

/**
 * A bottom sheet as tall as its child, a scrollable of @gorhom/bottom-sheet. It slides out when
 * `isOpen` becomes false or the user drags it down, and then calls `onClosed`.
 */
const Sheet = ({
  isOpen,
  hasBackdrop = false,
  snapPoints = undefined,
  onRequestClose,
  onClosed,
  children,
}) => {
  const { colors } = useAppTheme();
  const floatingStyle = useFloatingStyle();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef(null);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current.close();
    }
  }, [isOpen]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onRequestClose();
        return isOpen;
      });
      return () => subscription.remove();
    }, [isOpen, onRequestClose]),
  );

  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onRequestClose} style={styles.container}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        snapPoints={snapPoints}
        topInset={insets.top + TOP_MARGIN}
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        backdropComponent={hasBackdrop ? renderBackdrop : undefined}
        backgroundComponent={renderBackground}
        backgroundStyle={[styles.background, floatingStyle, { backgroundColor: colors.surface }]}
        handleComponent={Handle}
        onClose={onClosed}
      >
        {children}
      </BottomSheet>
    </View>
  );
};

Sheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  hasBackdrop: PropTypes.bool,
  snapPoints: PropTypes.arrayOf(PropTypes.string),
  onRequestClose: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: RADIUS.card + 4, borderTopRightRadius: RADIUS.card + 4 },
  handleArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  handle: { width: 38, height: 5, borderRadius: 3 },
});

export default Sheet;
