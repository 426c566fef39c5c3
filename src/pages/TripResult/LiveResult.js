import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WarningCard } from '../../components';
import { tripPropType } from '../../components/trip/propTypes';
import { assessTrip, selectPassedIncidents } from '../../domain/trip/assessTrip';
import { compareDepartureTimes } from '../../domain/trip/compareDepartureTimes';
import { groupRouteItems } from '../../domain/trip/routeItems';
import { useNow, useTranslation } from '../../hooks';
import { SPACING } from '../../theme';
import DepartureComparisonCard from './DepartureComparisonCard';
import { describeRisk } from './describeRisk';
import PendingRiskCard from './PendingRiskCard';
import ResultLayout from './ResultLayout';
import RiskCard from './RiskCard';
import RouteItemsCard from './RouteItemsCard';
import RouteNewsCard from './RouteNewsCard';
import TemperatureCard from './TemperatureCard';
import { useTripConditions } from './useTripConditions';
import { useTripSaving } from './useTripSaving';

/** A route with its current conditions. A departure that has passed is assessed from now. */
const LiveResult = ({ plan, requestedAtMs = null, savedTripId = undefined }) => {
  const localization = useTranslation();
  const nowMs = useNow();
  const { conditions, isLoading, queries } = useTripConditions(plan);
  const { trafficQuery, policeQuery, warningsQuery, forecastQueries } = queries;
  const { incidents, policeEvents } = conditions;

  const [selectedAtMs, setSelectedAtMs] = useState(null);
  const firstDepartAtMs = Math.max(requestedAtMs ?? nowMs, nowMs);
  const departAtMs = Math.max(selectedAtMs ?? firstDepartAtMs, firstDepartAtMs);

  const assessment = useMemo(
    () => assessTrip(plan, conditions, departAtMs),
    [plan, conditions, departAtMs],
  );
  const description = useMemo(
    () => (isLoading ? null : describeRisk(assessment, plan, localization)),
    [isLoading, assessment, plan, localization],
  );
  const comparison = useMemo(
    () => (isLoading ? null : compareDepartureTimes(plan, conditions, firstDepartAtMs)),
    [isLoading, plan, conditions, firstDepartAtMs],
  );
  const groups = useMemo(
    () =>
      groupRouteItems(
        { incidents: selectPassedIncidents(plan, incidents, departAtMs), policeEvents },
        nowMs,
      ),
    [plan, incidents, policeEvents, departAtMs, nowMs],
  );
  const { isSaved, save } = useTripSaving({
    plan,
    savedTripId,
    selectedAtMs,
    assessment,
    description,
  });

  return (
    <ResultLayout
      trip={plan}
      departAtMs={departAtMs}
      items={groups.currentItems}
      isSaved={isSaved}
      onSave={isLoading ? undefined : save}
    >
      <View style={styles.riskSection}>
        <WarningCard
          warnings={assessment.advisories.flatMap(({ warning }) => warning ?? [])}
          query={warningsQuery}
        />
        {isLoading ? (
          <PendingRiskCard forecastQueries={forecastQueries} />
        ) : (
          <RiskCard assessment={assessment} description={description} />
        )}
      </View>
      <TemperatureCard samples={assessment.samples} forecastQueries={forecastQueries} />
      <DepartureComparisonCard
        comparison={comparison}
        departAtMs={departAtMs}
        onSelect={setSelectedAtMs}
      />
      <RouteItemsCard
        groups={groups}
        trafficQuery={trafficQuery}
        policeQuery={policeQuery}
        isPartlyAbroad={assessment.coverageGaps.some(({ code }) => code === 'outsideSweden')}
      />
      <RouteNewsCard plan={plan} />
    </ResultLayout>
  );
};

LiveResult.propTypes = {
  plan: tripPropType.isRequired,
  requestedAtMs: PropTypes.number,
  savedTripId: PropTypes.string,
};

const styles = StyleSheet.create({
  riskSection: { gap: SPACING.betweenCards },
});

export default LiveResult;
