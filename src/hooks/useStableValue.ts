import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns the same reference for as long as `value` is deeply equal to it. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isDeepEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
