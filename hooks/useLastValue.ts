import { useState } from 'react';

/**
 * Returns the latest non-null `value`, so that a closing sheet keeps its content.
 * `value` must keep its identity between renders.
 */
export function useLastValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
