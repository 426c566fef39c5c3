import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { articlePropType, ArticleRow, CardRow, Text } from '../../components';
import { useClockValue, useFormatters } from '../../hooks';
import { SPACING } from '../../theme';

const ArticleListItem = ({ article, isFirstOfDay, isLastOfDay }) => {
  const { formatDay } = useFormatters();
  const dayLabel = useClockValue((nowMs) => isFirstOfDay && formatDay(article.seenAt, nowMs));

  return (
    <View style={isFirstOfDay && styles.firstOfDay}>
      <CardRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
        {isFirstOfDay && (
          <Text variant="cardTitle" role="heading" style={styles.day}>
            {dayLabel}
          </Text>
        )}
        <ArticleRow article={article} opensBrowser />
      </CardRow>
    </View>
  );
};

ArticleListItem.propTypes = {
  article: articlePropType.isRequired,
  isFirstOfDay: PropTypes.bool.isRequired,
  isLastOfDay: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  firstOfDay: { paddingTop: SPACING.betweenCards },
  day: { paddingTop: 11 },
});

export default memo(ArticleListItem);
