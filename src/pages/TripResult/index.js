import PropTypes from 'prop-types';

import { createRoutePropType, placePropType } from '../../components';
import { tripRoutePropType } from '../../components/trip/propTypes';
import { getTripTitle } from '../../components/trip/tripAppearance';
import { useIsOffline, useSavedTrips } from '../../hooks';
import LiveResult from './LiveResult';
import MissingRoute from './MissingRoute';
import SavedResult from './SavedResult';
import { useRoutePlan } from './useRoutePlan';

const TripResultPage = ({ route: { params } }) => {
  const isOffline = useIsOffline();
  const savedTrip = useSavedTrips().find(({ id }) => id === params.savedTripId);
  const { status, plan, retry } = useRoutePlan(params);

  if (savedTrip && isOffline) {
    return <SavedResult savedTrip={savedTrip} />;
  }
  return plan ? (
    <LiveResult plan={plan} requestedAtMs={params.departAtMs} savedTripId={params.savedTripId} />
  ) : (
    <MissingRoute title={getTripTitle(params)} status={status} onRetry={retry} />
  );
};

TripResultPage.propTypes = {
  route: createRoutePropType({
    from: placePropType.isRequired,
    to: placePropType.isRequired,
    departAtMs: PropTypes.number,
    savedTripId: PropTypes.string,
    savedRoute: tripRoutePropType,
  }).isRequired,
};

export default TripResultPage;
