import {
  createRoutePropType,
  DetailLayout,
  FieldCard,
  getSeverityColor,
  getTrafficIncidentIcon,
  getTrafficIncidentTitle,
  PositionMap,
  Tag,
  trafficIncidentPropType,
} from '../../components';
import { getIncidentDistanceM } from '../../domain/trafficIncidents';
import { useDistanceField, useFormatters, useNow, useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';

const TrafficIncidentDetailPage = ({ route }) => {
  const { incident } = route.params;
  const { language, translate } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const nowMs = useNow();
  const distanceField = useDistanceField((place) => getIncidentDistanceM(incident, place));
  const icon = getTrafficIncidentIcon(incident);
  const title = getTrafficIncidentTitle(incident, language);
  const closedText = translate('traffic.roadClosed');
  const { endTime, locationDescription, message, severity } = incident;

  return (
    <DetailLayout
      title={translate('detail.trafficTitle')}
      tags={
        <>
          <Tag icon={icon} color="traffic" text={title} />
          {incident.isRoadClosed && !title.includes(closedText) && (
            <Tag color="danger" text={closedText} />
          )}
          <Tag
            color={getSeverityColor(severity)}
            text={translate(`traffic.severity.${severity}`)}
          />
        </>
      }
      headline={message}
      byline={joinDetails(
        translate('source.providers.traffic'),
        formatRelativeTime(incident.startTime, nowMs),
      )}
      url={incident.url}
    >
      <PositionMap
        point={incident}
        placeName={locationDescription ?? title}
        icon={icon}
        color="traffic"
        lines={incident.lines}
      />
      <FieldCard
        fields={[
          { label: translate('detail.road'), value: incident.roadNumber },
          {
            label: translate('detail.location'),
            value: locationDescription === message ? null : locationDescription,
          },
          { label: translate('detail.starts'), value: formatDateTime(incident.startTime, nowMs) },
          {
            label: translate('detail.ends'),
            value: endTime
              ? formatDateTime(endTime, nowMs)
              : translate('detail.untilFurtherNotice'),
          },
          distanceField,
        ]}
      />
    </DetailLayout>
  );
};

TrafficIncidentDetailPage.propTypes = {
  route: createRoutePropType({ incident: trafficIncidentPropType.isRequired }).isRequired,
};

export default TrafficIncidentDetailPage;
