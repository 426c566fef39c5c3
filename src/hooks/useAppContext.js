import { useStoreState } from 'pullstate';
import { useContext } from 'react';

import { AppContext } from '../store';

export const useServices = () => useContext(AppContext).services;
export const useNativeComponents = () => useContext(AppContext).nativeComponents;
export const useStores = () => useContext(AppContext).stores;
export const useActions = () => useContext(AppContext).actions;

export const useIsOffline = () => useStoreState(useStores().system, (state) => state.isOffline);
