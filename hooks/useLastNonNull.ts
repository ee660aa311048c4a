import { useState } from 'react';

/**
 * A screen renders once more while it is being dismissed, after its session or profile has gone.
 * This keeps the last value for that render. It throws if the value was null from the start.
 */
export function useLastNonNull<T extends object>(value: T | null, description: string): T {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  const result = value ?? lastValue;
  if (result === null) throw new Error(`This component requires ${description}.`);
  return result;
}
