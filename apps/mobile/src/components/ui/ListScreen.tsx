import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ApiList } from '@/hooks/useApiQuery';
import { space } from '@/theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { ListCell } from './ListCell';
import {
  columnOf,
  ScreenFrame,
  useBottomInset,
  usePullToRefresh,
  type ScreenFrameProps,
} from './ScreenFrame';
import { EmptyState, QueryView, shownDataOf, type EmptyStateProps } from './States';
import { Text } from './Text';

interface ListScreenProps<Item> extends ScreenFrameProps {
  list: ApiList<{ items: Item[] }>;
  /** Rows are recycled, so state inside one must not outlive its item. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** The item's `id` by default. */
  keyOf?: (item: Item) => string;
  /** Puts a heading above each run of items that give the same text. */
  groupOf?: (item: Item) => string;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty: EmptyStateProps;
  loading?: string;
}

/** A screen whose body is a paged list. Its children are its sheets. */
export function ListScreen<Item>({
  list,
  renderItem,
  keyOf = (item) => (item as { id: string }).id,
  groupOf,
  header,
  empty,
  loading,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const items = shownDataOf(list)?.items ?? [];
  const column = columnOf(frame.wide);
  const paddingBottom = space.xl + useBottomInset();

  function headingAbove(item: Item, index: number): string | undefined {
    const previous = items[index - 1];
    const group = groupOf?.(item);
    return previous && groupOf?.(previous) === group ? undefined : group;
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = headingAbove(item, index);
    return (
      <Stack gap="sm" style={[column, { paddingTop: space.md }]}>
        {!!heading && (
          <Text variant="overline" role="heading" aria-level={2} style={{ marginTop: space.sm }}>
            {heading}
          </Text>
        )}
        {renderItem(item, index)}
      </Stack>
    );
  }

  // While the items stay the same, the rows wait for whatever else has changed, such as a sheet.
  const rows = { data: items, renderItem: renderRow };
  const earlierRows = useDeferredValue(rows);

  return (
    <ScreenFrame {...frame}>
      <FlashList
        {...usePullToRefresh()}
        tabIndex={0}
        {...(earlierRows.data === items ? earlierRows : rows)}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => list.hasNextPage && !list.error && list.fetchNextPage()}
        onViewableItemsChanged={({ viewableItems }) => {
          const indexes = viewableItems.flatMap(({ index }) => index ?? []);
          if (indexes.length > 0) list.showRows(Math.min(...indexes), Math.max(...indexes));
        }}
        ListHeaderComponent={
          <Stack gap="lg" style={[column, { paddingTop: header ? space.lg : space.xs }]}>
            {header}
            <QueryView query={list} loading={loading}>
              {() => items.length === 0 && <EmptyState {...empty} />}
            </QueryView>
          </Stack>
        }
        ListFooterComponent={
          <View style={[column, { paddingTop: space.md, paddingBottom }]}>
            <ShowMore list={list} />
          </View>
        }
      />
      {children}
    </ScreenFrame>
  );
}

/** Loads a list's next page, if it has one. */
export function ShowMore({ list }: { list: ApiList<unknown> }): ReactNode {
  if (!list.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      busyLabel="Loading more…"
      variant="link"
      small
      needsNetwork
      busy={list.isFetchingNextPage}
      onPress={list.fetchNextPage}
    />
  );
}
