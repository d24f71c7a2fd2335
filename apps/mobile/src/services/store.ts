import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

/** A value that code outside React can read, change and watch. */
export interface Store<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<Value>(initial: Value): Store<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A store that outlives a restart, once `restore` has run. It is shared by all accounts. */
export function createSavedStore<Value>(
  key: string,
  initial: Value,
): Store<Value> & { restore: () => Promise<void> } {
  const store = createStore(initial);
  return {
    ...store,
    set(value) {
      store.set(value);
      void AsyncStorage.setItem(key, JSON.stringify(value));
    },
    async restore() {
      const saved = await AsyncStorage.getItem(key);
      if (saved) store.set(JSON.parse(saved));
    },
  };
}

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}
