import { Children, type ReactNode } from 'react';
import { Row, Stack } from '@/components/ui';
import { useIsDesktop } from '@/theme';

/** Each child is a column on a desktop. On a phone they follow one another. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  if (!useIsDesktop()) return <Stack>{children}</Stack>;
  return (
    <Row equal gap="xl">
      {Children.toArray(children)}
    </Row>
  );
}
