import { createStore, type StateCreator, type StoreApi, useStore } from 'zustand';

import { type Services, useServices } from '@/services/services';

type StoreDefinition<State> = readonly [
  useSelection: <Selection>(selector: (state: State) => Selection) => Selection,
  getStore: (services: Services) => StoreApi<State>,
];

/**
 * Defines a store that is created on first use, once for each set of services.
 *
 * @example
 * export const [useCounterStore, getCounterStore] = defineStore<CounterState>((services) => (set, get) => ({}));
 */
export function defineStore<State>(
  define: (services: Services) => StateCreator<State>,
): StoreDefinition<State> {
  const stores = new WeakMap<Services, StoreApi<State>>();

  function getStore(services: Services): StoreApi<State> {
    const store = stores.get(services) ?? createStore(define(services));
    stores.set(services, store);
    return store;
  }

  function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useServices()), selector);
  }

  return [useSelection, getStore];
}
