/** zustand with a registry of its stores, as in the library's testing guide. */
import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function createRegisteredStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { useStore, createStore } = zustand;

export function create(initializer?: Zustand.StateCreator<unknown>) {
  return initializer ? createRegisteredStore(initializer) : createRegisteredStore;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
