const zustand = jest.requireActual('zustand');

const stores = new Set();

/** Zustand's `create`, which also registers the store for `resetStores`. */
export function create(initializeState) {
  const store = zustand.create(initializeState);
  stores.add(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
