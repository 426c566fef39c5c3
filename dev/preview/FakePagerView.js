import PropTypes from 'prop-types';
import { Children, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { stylePropType } from '../../src/components';

/** A paging ScrollView with the part of react-native-pager-view's interface that the app uses. */
const FakePagerView = ({ initialPage, onPageSelected, style, children }) => {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const positionRef = useRef(initialPage);

  const scrollToPosition = () =>
    scrollViewRef.current.scrollTo({ x: positionRef.current * width, animated: false });

  const handleScroll = ({ nativeEvent }) => {
    const position = Math.round(nativeEvent.contentOffset.x / width);
    if (position !== positionRef.current) {
      positionRef.current = position;
      onPageSelected({ nativeEvent: { position } });
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      // A browser ignores scrolling while the screen is hidden, and lays it out again when shown.
      onLayout={scrollToPosition}
      style={style}
    >
      {Children.map(children, (page) => (
        <View style={[styles.page, { width }]}>{page}</View>
      ))}
    </ScrollView>
  );
};

FakePagerView.propTypes = {
  initialPage: PropTypes.number.isRequired,
  onPageSelected: PropTypes.func.isRequired,
  style: stylePropType.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  page: { height: '100%' },
});

export default FakePagerView;
