import { type StoreApi, useStore } from 'zustand';
import type { StoreStates } from '../stores/createStores';
import { useAppContext } from './AppContext';

/** Subscribes to part of one store. `select` must return a stable value, not a new object. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  select: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useAppContext().stores[name];
  return useStore(store, select);
}
