import { FlashList } from "@shopify/flash-list";
import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { RowSelectionContext, type RowSelection } from "@/components/ui/list-row";
import { SectionHeading } from "@/components/ui/section-heading";
import { SwipeRow, type SwipeAction } from "@/components/ui/swipe-row";
import type { QueryState } from "@/lib/query-state";
import { QueryFallback } from "./query-fallback";
import { ScrollContent } from "./scroll-content";

/** By default FlashList holds the visible rows still, which hides a row that is added at the top. */
const SCROLL_ANCHORING = { disabled: true };

export interface RecordListProps<Item> {
  query: QueryState<Item[]>;
  /** Usually a `ListRow`. */
  renderRow: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Replaces `empty` with "No matches". */
  isFiltered?: boolean;
  /** Consecutive items with the same title share one heading. */
  getSectionTitle?: (item: Item) => string;
  getSwipeAction?: (item: Item) => SwipeAction | null;
  getSelection?: (item: Item) => RowSelection | null;
}

/** Virtualized, striped rows with their loading, offline, error and empty states. It fills its parent. */
export function RecordList<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  isFiltered,
  getSectionTitle,
  getSwipeAction,
  getSelection,
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data: items, loadMore } = query;
  if (!items) return <QueryFallback query={query} />;
  if (items.length === 0 && !loadMore) {
    const noMatches = {
      icon: IconSearchOff,
      title: t("common.noMatches"),
      description: t("common.noMatchesHint"),
    };
    return (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyState {...(isFiltered ? noMatches : empty)} />
      </ScrollContent>
    );
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items?.[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection =
      sectionTitle !== undefined && (!previousItem || getSectionTitle?.(previousItem) !== sectionTitle);
    const swipeAction = getSwipeAction?.(item);
    const row = <View className={index % 2 === 0 ? "bg-card" : "bg-stripe"}>{renderRow(item)}</View>;
    return (
      <RowSelectionContext value={getSelection?.(item) ?? null}>
        {startsSection && <SectionHeading title={sectionTitle} />}
        {swipeAction ? <SwipeRow {...swipeAction}>{row}</SwipeRow> : row}
      </RowSelectionContext>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={false}
      onRefresh={query.refetch}
      onEndReached={loadMore}
      ListFooterComponent={
        <View className="min-h-11">
          {loadMore && (
            <Button
              variant="link"
              size="small"
              label={t(query.isLoadingMore ? "common.loading" : "common.showMore")}
              isDisabled={query.isLoadingMore || query.isReconnecting}
              onPress={loadMore}
            />
          )}
        </View>
      }
    />
  );
}
