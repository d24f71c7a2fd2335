import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement, ReactNode } from 'react';

/** Any other presentation sets `display: none` on the screens beneath, which loses their layout. */
export const coveringOptions: NativeStackNavigationOptions = { presentation: 'transparentModal' };

const shown: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  // Otherwise every element in a tab inherits a new value, and is restyled, at each switch.
  pointerEvents: 'auto',
};
const covered: CSSProperties = { ...shown, contentVisibility: 'hidden' };

/** Hides a covered screen but keeps its layout, so that showing it again costs only a paint. */
export function coverable({ children }: { children: ReactElement }): ReactElement {
  return <Coverable>{children}</Coverable>;
}

function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? shown : covered}>{children}</div>;
}
