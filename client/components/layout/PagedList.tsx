import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { contentColumn, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { RowList } from '@/hooks/useRows';
import { QueryView } from '../feedback/QueryView';
import { Skeleton } from '../feedback/Skeleton';
import { ScrollScreen } from './ScrollScreen';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  list: RowList<unknown>;
  /** The rows of `list`, optionally filtered or interleaved with headings. */
  items: Item[] | undefined;
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** A virtualized list with pull to refresh, endless paging and every load state. */
export function PagedList<Item extends { id: string }>({
  list: { query, refresh },
  items = [],
  emptyState,
  renderItem,
  getItemType,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { hasNextPage, isFetchingNextPage } = query;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
  }

  const refreshControl = (
    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.muted} />
  );

  return (
    <QueryView query={query}>
      {() =>
        items.length === 0 ? (
          <ScrollScreen refreshControl={refreshControl} keyboardShouldPersistTaps="handled">
            <View style={styles.emptyState}>{emptyState}</View>
          </ScrollScreen>
        ) : (
          <View style={styles.list}>
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              getItemType={getItemType}
              renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
              onEndReached={loadNextPage}
              onEndReachedThreshold={2}
              refreshControl={refreshControl}
              // Anchoring the first visible row would hide a new entry inserted above it.
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              ListFooterComponent={isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
              contentContainerStyle={styles.content}
            />
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingButton + spacing.xxl },
  emptyState: { flexGrow: 1, paddingBottom: sizes.floatingButton },
  item: { paddingVertical: spacing.xs },
});
