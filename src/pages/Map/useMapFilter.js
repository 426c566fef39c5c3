import { useState } from 'react';

import { DEFAULT_HIDDEN_TYPES, MAP_LAYERS } from '../../domain/mapItems';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useActions, useRunEdit, useSetting } from '../../hooks';
import { toggleValue } from '../../lib/toggleValue';

const ALL_LAYERS = Object.fromEntries(MAP_LAYERS.map((layer) => [layer, true]));

/** The layers start from Settings and follow a change there. Only the time window is stored. */
export const useMapFilter = () => {
  const { updateSettings } = useActions();
  const runEdit = useRunEdit();
  const windowH = useSetting('mapWindowH');
  const defaultLayers = useSetting('mapLayers');
  const [hiddenTypes, setHiddenTypes] = useState(DEFAULT_HIDDEN_TYPES);
  const [layers, setLayers] = useState(defaultLayers);
  const [appliedDefaultLayers, setAppliedDefaultLayers] = useState(defaultLayers);
  if (appliedDefaultLayers !== defaultLayers) {
    setAppliedDefaultLayers(defaultLayers);
    setLayers(defaultLayers);
  }

  const setWindowH = (mapWindowH) => runEdit(() => updateSettings({ mapWindowH }));
  const hasDefaultTypes =
    hiddenTypes.length === DEFAULT_HIDDEN_TYPES.length &&
    hiddenTypes.every((type) => DEFAULT_HIDDEN_TYPES.includes(type));

  return {
    layers,
    hiddenTypes,
    windowH,
    isChanged: !hasDefaultTypes || windowH !== DEFAULT_SETTINGS.mapWindowH,
    toggleLayer: (layer) => setLayers((previous) => ({ ...previous, [layer]: !previous[layer] })),
    showAllLayers: () => setLayers(ALL_LAYERS),
    toggleType: (type) => setHiddenTypes((previous) => toggleValue(previous, type)),
    setWindowH,
    resetFilter: () => {
      setHiddenTypes(DEFAULT_HIDDEN_TYPES);
      setWindowH(DEFAULT_SETTINGS.mapWindowH);
    },
  };
};
