import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockValue, useFormatters, useIsStackedLayout, useTranslation } from '../hooks';
import { joinDetails, joinLabels } from '../lib/formatters';
import { getLanguageCode, translateLanguageName } from '../lib/i18n/regionNames';
import { articlePropType } from './propTypes';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Opens the article's detail, or with `opensBrowser` the article itself. A featured row has a large
 * title and the colours for a GradientCard.
 */
const ArticleRow = ({ article, opensBrowser = false, showsPlace = false, isFeatured = false }) => {
  const navigation = useNavigation();
  const { language } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const time = useClockValue((nowMs) => formatRelativeTime(article.seenAt, nowMs));
  const { url, title, domain } = article;
  const isStacked = useIsStackedLayout();
  const languageCode = getLanguageCode(article.language);
  const detailColor = isFeatured ? 'onGradientSecondary' : 'textSecondary';

  const openArticle = () =>
    opensBrowser
      ? navigation.navigate('Browser', { url, title })
      : navigation.navigate('ArticleDetail', { article });

  return (
    <Touchable
      label={joinLabels(title, domain, time, translateLanguageName(article.language, language))}
      onPress={openArticle}
      style={[styles.row, isFeatured && styles.featuredRow]}
    >
      <Text
        variant={isFeatured ? 'heading' : 'body'}
        weight={isFeatured ? 'bold' : 'medium'}
        color={isFeatured ? 'onGradient' : 'text'}
        numberOfLines={isStacked ? 8 : 4}
      >
        {title}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color={detailColor} style={styles.source}>
          {joinDetails(showsPlace && article.placeName, domain, time, isStacked && languageCode)}
        </Text>
        {!isStacked && (
          <Text variant="label" color={detailColor}>
            {languageCode}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

ArticleRow.propTypes = {
  article: articlePropType.isRequired,
  opensBrowser: PropTypes.bool,
  showsPlace: PropTypes.bool,
  isFeatured: PropTypes.bool,
};

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 11 },
  featuredRow: { gap: 10, paddingTop: 6, paddingBottom: 10 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  source: { flex: 1 },
});

export default memo(ArticleRow);
