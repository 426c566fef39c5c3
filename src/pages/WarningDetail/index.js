import { StyleSheet, View } from 'react-native';

import {
  Card,
  createRoutePropType,
  DetailLayout,
  FieldCard,
  RowList,
  Tag,
  Text,
  WARNING_APPEARANCE,
  weatherWarningPropType,
} from '../../components';
import { isWarningActive } from '../../domain/weatherWarnings';
import { useFormatters, useNow, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import WarningMap from './WarningMap';

const WARNINGS_URL = 'https://www.smhi.se/vader/prognoser-och-varningar/varningar-och-meddelanden';

const getStatus = (warning, nowMs) => {
  if (isWarningActive(warning, nowMs)) {
    return 'active';
  }
  return Date.parse(warning.startTime) > nowMs ? 'upcoming' : 'ended';
};

/** SMHI's terms forbid altering a warning, so its texts are shown whole and in their order. */
const WarningDetailPage = ({ route }) => {
  const { warning } = route.params;
  const { language, translate } = useTranslation();
  const { formatDateTime } = useFormatters();
  const nowMs = useNow();
  const { level, descriptions, endTime } = warning;
  const { icon, textColor } = WARNING_APPEARANCE[level];
  const provider = translate('source.providers.weather');

  return (
    <DetailLayout
      title={translate('warnings.detailTitle')}
      tags={
        <>
          <Tag icon={icon} color={textColor} text={translate(`warnings.levels.${level}`)} />
          <Tag text={translate(`warnings.statuses.${getStatus(warning, nowMs)}`)} />
        </>
      }
      headline={warning.title[language]}
      byline={joinDetails(provider, warning.areaName[language])}
      url={WARNINGS_URL}
    >
      <WarningMap warning={warning} />
      <FieldCard
        fields={[
          { label: translate('detail.starts'), value: formatDateTime(warning.startTime, nowMs) },
          {
            label: translate('detail.ends'),
            value: endTime
              ? formatDateTime(endTime, nowMs)
              : translate('detail.untilFurtherNotice'),
          },
          {
            label: translate('warnings.issued', { provider }),
            value: formatDateTime(warning.publishedAt, nowMs),
          },
        ]}
      />
      {descriptions.length > 0 && (
        <Card>
          <RowList>
            {descriptions.map(({ title, text }, index) => (
              // eslint-disable-next-line react/no-array-index-key -- The texts have no id and a fixed order.
              <View key={index} style={styles.description}>
                {title[language] !== '' && (
                  <Text weight="semibold" role="heading">
                    {title[language]}
                  </Text>
                )}
                <Text isSelectable>{text[language]}</Text>
              </View>
            ))}
          </RowList>
        </Card>
      )}
    </DetailLayout>
  );
};

WarningDetailPage.propTypes = {
  route: createRoutePropType({ warning: weatherWarningPropType.isRequired }).isRequired,
};

const styles = StyleSheet.create({
  description: { gap: 4, paddingVertical: 12 },
});

export default WarningDetailPage;
