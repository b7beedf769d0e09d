import { createContext, useContext } from 'react';
import type { Services } from 'src/services';
import type { Stores } from 'src/store';

interface AppScope extends Stores {
  services: Services;
}

export const AppContext = createContext<AppScope | null>(null);

export function useApp(): AppScope {
  const scope = useContext(AppContext);
  if (!scope) {
    throw new Error('useApp needs a root made by createApp');
  }
  return scope;
}
