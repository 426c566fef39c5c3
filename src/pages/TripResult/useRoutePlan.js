import { useEffect, useState } from 'react';

import { createRoutePlan } from '../../domain/trip/routePlan';
import { useServices } from '../../hooks';

const LOADING_STATE = { status: 'loading', plan: null };

const loadPlan = async ({ routing, geocode }, { from, to, savedRoute }) => {
  const route = savedRoute ?? (await routing.findRoute(from, to));
  return route
    ? { status: 'ready', plan: await createRoutePlan({ from, to, route }, geocode) }
    : { status: 'noRoute', plan: null };
};

/**
 * Returns `{ status, plan, retry }`; `status` is `loading`, `ready`, `noRoute` or `failed`. Routes
 * are computed on the device and kept out of the query cache, which would store the endpoints.
 */
export const useRoutePlan = ({ from, to, savedRoute }) => {
  const { sources } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    let isCurrent = true;
    if (isLoading) {
      loadPlan(sources, { from, to, savedRoute })
        .catch(() => ({ status: 'failed', plan: null }))
        .then((result) => isCurrent && setState(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [isLoading, sources, from, to, savedRoute]);

  return { ...state, retry: () => setState(LOADING_STATE) };
};
