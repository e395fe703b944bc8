import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SkeletonList } from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { spacing } from "@/theme";

import { QueryContent } from "./QueryContent";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  emptyMessage: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

export function PagedList<Item extends { id: string | number }>({
  query,
  emptyMessage,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  // Pages overlap when a record is added between two requests.
  const pageItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = [...new Map(pageItems.map((item) => [item.id, item])).values()];

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<QueryContent query={query} />}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={query.data ? emptyMessage : null}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) {
          void query.fetchNextPage();
        }
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.sm },
});
