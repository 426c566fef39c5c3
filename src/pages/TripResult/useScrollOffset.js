import { useState } from 'react';
import { Animated } from 'react-native';

/** Returns an Animated `offset` along `axis`, and the `handleScroll` of its Animated.ScrollView. */
export const useScrollOffset = (axis) => {
  const [scroll] = useState(() => {
    const offset = new Animated.Value(0);
    const mapping = { nativeEvent: { contentOffset: { [axis]: offset } } };
    return { offset, handleScroll: Animated.event([mapping], { useNativeDriver: true }) };
  });
  return scroll;
};
