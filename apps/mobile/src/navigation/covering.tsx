import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const coveringOptions: NativeStackNavigationOptions = {};

/** A phone's own navigation takes a covered screen out of sight and out of reach. */
export function coverable({ children }: { children: ReactElement }): ReactElement {
  return children;
}
