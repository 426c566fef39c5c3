import { useState } from 'react';

/**
 * Returns `[scope, setScope]`. Each navigation with `params.scope` selects that scope. Choosing a
 * `place` selects `local`, the only list that it changes; a new device position does not.
 */
export const useSelectedScope = (params, place) => {
  const overridePlace = place?.kind === 'search' ? place : null;
  const [scope, setScope] = useState(params?.scope ?? 'local');
  const [appliedParams, setAppliedParams] = useState(params);
  const [appliedPlace, setAppliedPlace] = useState(overridePlace);

  if (overridePlace !== appliedPlace) {
    setAppliedPlace(overridePlace);
    setScope('local');
  }
  if (params !== appliedParams) {
    setAppliedParams(params);
    setScope((currentScope) => params?.scope ?? currentScope);
  }
  return [scope, setScope];
};
