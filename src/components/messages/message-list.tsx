import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View, type ListRenderItemInfo } from "react-native";
import { QueryFallback } from "@/components/templates/query-fallback";
import { ScrollContent } from "@/components/templates/scroll-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import type { QueryState } from "@/lib/query-state";
import type { TimelineMessage } from "@domain";
import { MessageRow } from "./message-row";

/** Within this offset the list follows new messages. Beyond it, the visible messages stay still. */
const AUTOSCROLL_THRESHOLD = 120;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

function renderMessage({ item }: ListRenderItemInfo<TimelineMessage>): ReactElement {
  return <MessageRow message={item} />;
}

interface MessageListProps {
  query: QueryState<TimelineMessage[]>;
  listRef: Ref<FlatList<TimelineMessage>>;
  onShowLatest: () => void;
}

export function MessageList({ query, listRef, onShowLatest }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { data: messages, loadMore } = query;
  if (!messages?.length) {
    return (
      <ScrollContent>
        {messages ? (
          <EmptyState icon={IconMessages} title={t("messages.empty")} description={t("messages.emptyHint")} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    );
  }

  return (
    <View className="flex-1">
      {/* An inverted list keeps the latest message in view when the keyboard resizes it. */}
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={messages}
        renderItem={renderMessage}
        contentContainerClassName="py-3"
        keyboardShouldPersistTaps="handled"
        // On Android, text in a list that clips its subviews cannot be selected.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          loadMore && (
            <Button
              variant="link"
              size="small"
              label={t(query.isLoadingMore ? "common.loading" : "messages.showEarlier")}
              isDisabled={query.isLoadingMore || query.isReconnecting}
              onPress={loadMore}
            />
          )
        }
      />
      {isScrolledBack && (
        <IconButton
          icon={IconArrowDown}
          label={t("messages.showLatest")}
          onPress={onShowLatest}
          className="absolute bottom-3 right-4 rounded-full border border-outline bg-card shadow-md"
        />
      )}
    </View>
  );
}
