import type { Subscribe } from '../services/system';

interface ExternalStore<Value> {
  getValue: () => Value;
  updateValue: (getNextValue: (value: Value) => Value) => void;
  subscribe: Subscribe;
}

/** Holds view state that unrelated components share. Read it with `useSyncExternalStore`. */
export function createExternalStore<Value>(initialValue: Value): ExternalStore<Value> {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    updateValue(getNextValue) {
      value = getNextValue(value);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
