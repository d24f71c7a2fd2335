import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

/** Mounts its children a moment after the frame around them, so that a tap is answered first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : <View testID="loading" />;
}
