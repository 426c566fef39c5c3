import {
  AREA_RADIUS_M,
  ARTICLE_ICON,
  articlePropType,
  createRoutePropType,
  DetailLayout,
  FieldCard,
  PositionMap,
  Tag,
} from '../../components';
import { useFormatters, useNow, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import { translateCountryName, translateLanguageName } from '../../lib/i18n/regionNames';

const ArticleDetailPage = ({ route }) => {
  const { article } = route.params;
  const { language, translate } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const nowMs = useNow();

  return (
    <DetailLayout
      title={translate('detail.articleTitle')}
      tags={
        <Tag icon={ARTICLE_ICON} color="news" text={translate(`now.newsTitles.${article.scope}`)} />
      }
      headline={article.title}
      byline={joinDetails(article.domain, formatRelativeTime(article.seenAt, nowMs))}
      url={article.url}
    >
      {article.lat !== null && (
        <PositionMap
          point={article}
          placeName={article.placeName}
          icon={ARTICLE_ICON}
          color="news"
          areaRadiusM={AREA_RADIUS_M.municipality}
          note={translate('detail.areaNote.article')}
        />
      )}
      <FieldCard
        fields={[
          { label: translate('detail.outlet'), value: article.domain },
          { label: translate('detail.town'), value: article.placeName },
          { label: translate('detail.indexed'), value: formatDateTime(article.seenAt, nowMs) },
          {
            label: translate('detail.language'),
            value: translateLanguageName(article.language, language),
          },
          {
            label: translate('detail.country'),
            value: translateCountryName(article.sourceCountry, language),
          },
        ]}
      />
    </DetailLayout>
  );
};

ArticleDetailPage.propTypes = {
  route: createRoutePropType({ article: articlePropType.isRequired }).isRequired,
};

export default ArticleDetailPage;
