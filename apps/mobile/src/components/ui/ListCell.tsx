import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** FlashList throws if a row's size arrives after the list has shrunk past it, which ends a phone app. */
export function ListCell({ index, onLayout, ...view }: ListCellProps): ReactNode {
  const list = useFlashListContext();
  return (
    <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}
