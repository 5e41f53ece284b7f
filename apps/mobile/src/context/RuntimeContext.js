/** Supplies the services and stores that `createRuntime` built. */

import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export function useServices() {
  return useContext(RuntimeContext).services;
}

export function useStores() {
  return useContext(RuntimeContext).stores;
}
