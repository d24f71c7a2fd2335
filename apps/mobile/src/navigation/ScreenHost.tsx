import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScreenContext } from '@/contexts/ScreenContext';
import { createStore } from '@/services/store';
import { CrashGuard } from './CrashGuard';

interface ScreenHostProps {
  isRoot: boolean;
  headerEnd?: ReactNode;
  children: ReactNode;
}

export function ScreenHost({ isRoot, headerEnd, children }: ScreenHostProps): ReactNode {
  // A screen is first shown as it was left. Only then is it told, and so refetches.
  const isOnTop = useDeferredValue(useIsFocused());
  const [isFocused] = useState(() => createStore(isOnTop));
  useEffect(() => isFocused.set(isOnTop), [isFocused, isOnTop]);
  const place = useMemo(() => ({ isRoot, isFocused, headerEnd }), [isRoot, isFocused, headerEnd]);
  return (
    <ScreenContext value={place}>
      <CrashGuard>{children}</CrashGuard>
    </ScreenContext>
  );
}
