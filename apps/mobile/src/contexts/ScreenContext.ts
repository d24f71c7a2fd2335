import { createContext, type ReactNode } from 'react';

interface ScreenPlace {
  /** A root, such as a tab, has a large title and no way back. */
  isRoot: boolean;
  isFocused: boolean;
  /** Shown at the end of the header of every tab. */
  headerEnd?: ReactNode;
}

export const ScreenContext = createContext<ScreenPlace>({ isRoot: true, isFocused: true });
