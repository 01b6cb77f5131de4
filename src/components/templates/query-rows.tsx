import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyNote } from "@/components/ui/empty-state";
import type { QueryState } from "@/lib/query-state";
import { QueryFallback } from "./query-fallback";

interface QueryRowsProps<Item> {
  query: QueryState<Item[]>;
  emptyText: string;
  renderRow: (item: Item) => ReactElement;
}

/** A short list inside a card or tile, with its loading, offline and empty states and "Show more". */
export function QueryRows<Item extends { id: string }>({
  query,
  emptyText,
  renderRow,
}: QueryRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} isCompact />;
  if (query.data.length === 0) return <EmptyNote text={emptyText} />;
  return (
    <>
      {query.data.map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {query.loadMore && (
        <Button
          variant="link"
          size="small"
          label={t("common.showMore")}
          isDisabled={query.isReconnecting || query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </>
  );
}
