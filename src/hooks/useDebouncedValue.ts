// Follows a value once it has stopped changing.
import { useEffect, useState } from 'react';
import { useAppServices } from './useAppServices';

export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useAppServices();
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => clock.setTimer(delayMs, () => setSettledValue(value)), [clock, delayMs, value]);
  return settledValue;
}
