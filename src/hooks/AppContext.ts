import { createContext, use } from 'react';
import type { Services } from '../services/Services';
import type { Stores } from '../stores/createStores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}
