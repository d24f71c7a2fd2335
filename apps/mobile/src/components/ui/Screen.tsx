import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { space } from '@/theme';
import {
  columnOf,
  ScreenFrame,
  useBottomInset,
  usePullToRefresh,
  type ScreenFrameProps,
} from './ScreenFrame';

/** A scrolling page, with space between its children. */
export function Screen({ children, ...frame }: ScreenFrameProps): ReactNode {
  const paddingBottom = space.xl + useBottomInset();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...usePullToRefresh()} />}
        contentContainerStyle={[
          columnOf(frame.wide),
          { flexGrow: 1, gap: space.lg, paddingTop: space.lg, paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
