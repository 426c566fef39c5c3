import { useScrollToTop } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentPadding, useRefreshControl } from '../hooks';
import { SPACING } from '../theme';

/** The scrolling column of cards of a screen. */
const CardScrollView = ({ isRefreshable = false, children }) => {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[contentPadding, styles.content]}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
    >
      {children}
    </ScrollView>
  );
};

CardScrollView.propTypes = { isRefreshable: PropTypes.bool, children: PropTypes.node.isRequired };

const styles = StyleSheet.create({
  content: { gap: SPACING.betweenCards },
});

export default CardScrollView;
