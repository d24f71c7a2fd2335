import { useEffect, useState } from 'react';

/** The value once it has stopped changing. Objects are compared by what they hold. */
export function useDebounced<Value>(value: Value, waitMs = 200): Value {
  const [settled, setSettled] = useState(value);
  const isSettled = JSON.stringify(value) === JSON.stringify(settled);
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, isSettled, waitMs]);
  return settled;
}
