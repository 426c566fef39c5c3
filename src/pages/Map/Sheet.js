import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useReducedMotion } from '../../hooks';
import { RADIUS } from '../../theme';
import { useFloatingStyle } from './useFloatingStyle';

const MARGIN = 8;
// The map provider's terms require that its logo and legal link, at the map's bottom edge, are visible.
const ATTRIBUTION_HEIGHT = 38;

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
 * `isOpen` becomes false or the user drags it down, and then calls `onClosed`. With `isModal` it
 * has a backdrop; otherwise it floats above the map, which stays in use.
 */
const Sheet = ({ isOpen, isModal, maxHeight = undefined, onRequestClose, onClosed, children }) => {
  const { colors } = useAppTheme();
  const floatingStyle = useFloatingStyle();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef(null);
  const [snapIndex, setSnapIndex] = useState(-1);

  // The library ignores `close` before its first layout, so it is repeated when the sheet has opened.
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current.close();
    }
  }, [isOpen, snapIndex]);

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
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[styles.container, isOpen ? styles.passThrough : styles.inert]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        detached={!isModal}
        maxDynamicContentSize={maxHeight}
        topInset={insets.top + MARGIN}
        bottomInset={isModal ? 0 : ATTRIBUTION_HEIGHT}
        style={isModal ? undefined : styles.floatingSheet}
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        backdropComponent={isModal ? renderBackdrop : undefined}
        backgroundComponent={renderBackground}
        backgroundStyle={[
          styles.background,
          isModal && styles.modalBackground,
          floatingStyle,
          { backgroundColor: colors.surface },
        ]}
        handleComponent={Handle}
        onChange={setSnapIndex}
        onClose={onClosed}
      >
        {children}
      </BottomSheet>
    </View>
  );
};

Sheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  isModal: PropTypes.bool.isRequired,
  maxHeight: PropTypes.number,
  onRequestClose: PropTypes.func.isRequired,
  onClosed: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0 },
  passThrough: { pointerEvents: 'box-none' },
  // A touch would interrupt the closing animation.
  inert: { pointerEvents: 'none' },
  floatingSheet: { marginHorizontal: MARGIN },
  background: { borderRadius: RADIUS.card + 4 },
  modalBackground: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  handleArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  handle: { width: 38, height: 5, borderRadius: 3 },
});

export default Sheet;
