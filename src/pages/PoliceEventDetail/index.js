import {
  AREA_RADIUS_M,
  createRoutePropType,
  DetailLayout,
  FieldCard,
  getPoliceEventIcon,
  policeEventPropType,
  PositionMap,
  Tag,
} from '../../components';
import { getEventDistanceM, isDistanceMeaningful } from '../../domain/policeEvents';
import { useDistanceField, useFormatters, useNow, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import { translatePoliceType } from '../../lib/i18n/policeTypes';

const PoliceEventDetailPage = ({ route }) => {
  const { event } = route.params;
  const { language, translate } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const nowMs = useNow();
  const isCountyWide = event.locationPrecision === 'county';
  const distanceField = useDistanceField((place) => {
    const distanceM = getEventDistanceM(event, place);
    return isDistanceMeaningful(distanceM) ? distanceM : null;
  });
  const icon = getPoliceEventIcon(event);

  return (
    <DetailLayout
      title={translate('detail.policeTitle')}
      tags={<Tag icon={icon} color="police" text={translatePoliceType(event.type, language)} />}
      headline={event.summary || event.name}
      byline={joinDetails(
        translate('source.providers.police'),
        formatRelativeTime(event.occurredAt, nowMs),
      )}
      url={event.url}
    >
      <PositionMap
        point={event}
        placeName={event.locationName}
        icon={icon}
        color="police"
        areaRadiusM={AREA_RADIUS_M[event.locationPrecision]}
        note={translate(`detail.areaNote.${event.locationPrecision}`)}
      />
      <FieldCard
        fields={[
          { label: translate('detail.area'), value: event.locationName },
          { label: translate('detail.county'), value: isCountyWide ? null : event.county },
          { label: translate('detail.happened'), value: formatDateTime(event.occurredAt, nowMs) },
          { label: translate('detail.published'), value: formatDateTime(event.datetime, nowMs) },
          distanceField,
          { label: translate('detail.policeHeading'), value: event.name },
        ]}
      />
    </DetailLayout>
  );
};

PoliceEventDetailPage.propTypes = {
  route: createRoutePropType({ event: policeEventPropType.isRequired }).isRequired,
};

export default PoliceEventDetailPage;
