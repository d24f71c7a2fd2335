import { createContext, type ReactNode } from 'react';
import { createStore, type Store } from '@/services/store';

interface ScreenPlace {
  /** A root, such as a tab, has a large title and no way back. */
  isRoot: boolean;
  /** False while it is covered. A store, so that a change does not render the whole screen. */
  isFocused: Store<boolean>;
  /** Shown at the end of the header of every tab. */
  headerEnd?: ReactNode;
}

export const ScreenContext = createContext<ScreenPlace>({
  isRoot: true,
  isFocused: createStore(true),
});
