import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * A value as it was when this screen was last on top. A covered screen stays mounted, and would
 * otherwise go through every project's tasks again after each edit that is made over it.
 */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState({ value, isFocused });
  if (held.isFocused !== isFocused) setHeld({ value, isFocused });
  return isFocused ? value : held.value;
}
