import { useMemo } from 'react';

import { LOCAL_RADIUS_M, roundPoint } from '../domain/distance';
import { getLastActivityChangeMs, selectLocalIncidents } from '../domain/trafficIncidents';
import { useTrafficIncidents } from './sourceQueries';
import { useClockValue } from './useClock';

const NO_INCIDENTS = [];

/** Returns the traffic `query` around `place`, and `localIncidents` from `selectLocalIncidents`. */
export const useLocalTraffic = (place) => {
  const query = useTrafficIncidents([{ ...roundPoint(place), radiusM: LOCAL_RADIUS_M }]);
  const incidents = query.data?.incidents ?? NO_INCIDENTS;
  const timeMs = useClockValue((nowMs) => getLastActivityChangeMs(incidents, nowMs));
  const localIncidents = useMemo(
    () => selectLocalIncidents(incidents, place, timeMs),
    [incidents, place, timeMs],
  );
  return { query, localIncidents };
};
