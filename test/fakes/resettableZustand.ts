// Replaces zustand in Jest, and records each store so that tests do not share state.
const zustand = jest.requireActual('zustand');
const stores = [];

export function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
