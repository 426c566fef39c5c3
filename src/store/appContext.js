import { createContext } from 'react';

import { createDatabase } from '../database';
import { createActions } from './actions';
import { createQueryClient } from './queryClient';
import { createStores } from './stores';

export const AppContext = createContext(null);

/** Returns the value of AppContext: all the state of one app instance. */
export const createAppContext = ({ services, nativeComponents }) => {
  const database = createDatabase(services.fileSystem);
  const queryClient = createQueryClient(database.cacheEntries);
  const stores = createStores();
  const actions = createActions({ stores, database, queryClient, services });
  return { services, nativeComponents, stores, actions, queryClient };
};
