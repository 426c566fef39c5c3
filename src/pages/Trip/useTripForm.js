import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useDefaultPlace } from '../../hooks';

// An endpoint that follows the device position, else the home place.
const DEFAULT_PLACE = 'default';

/** Returns the form's `trip`, in the shape that `validateTrip` takes, and the ways to change it. */
export const useTripForm = () => {
  const selection = useRoute().params?.selection;
  const { place: defaultPlace, isLocating } = useDefaultPlace();
  const [endpoints, setEndpoints] = useState({ from: DEFAULT_PLACE, to: null });
  const [departAtMs, setDepartAtMs] = useState(null);

  // The place search returns its result in the params, which a press on the tab resets.
  const [appliedSelection, setAppliedSelection] = useState(null);
  if (selection && selection !== appliedSelection) {
    const { field, place } = selection;
    setAppliedSelection(selection);
    setEndpoints({ ...endpoints, [field]: place.kind === 'gps' ? DEFAULT_PLACE : place });
  }

  const resolvePlace = (endpoint) => (endpoint === DEFAULT_PLACE ? defaultPlace : endpoint);

  return {
    trip: { from: resolvePlace(endpoints.from), to: resolvePlace(endpoints.to), departAtMs },
    isFieldLocating: (field) => isLocating && endpoints[field] === DEFAULT_PLACE,
    swapEndpoints: () => setEndpoints(({ from, to }) => ({ from: to, to: from })),
    setDepartAtMs,
  };
};
