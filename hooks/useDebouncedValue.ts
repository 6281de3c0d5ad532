import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 300;

/** Returns `value` once it has stayed the same for 300 ms. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
