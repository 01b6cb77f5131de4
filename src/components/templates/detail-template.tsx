import type { ReactElement, ReactNode } from "react";
import type { QueryState } from "@/lib/query-state";
import { RecordGuard } from "./record-guard";
import { Screen } from "./screen";
import { ScrollContent } from "./scroll-content";

interface DetailTemplateProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  renderHeaderActions?: (data: Data) => ReactNode;
  /** Usually an `ActionBar`. */
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function DetailTemplate<Data>({
  title,
  query,
  renderHeaderActions,
  renderFooter,
  children,
}: DetailTemplateProps<Data>): ReactElement {
  return (
    <RecordGuard title={title} query={query}>
      {(data) => (
        <Screen title={title} query={query} headerActions={renderHeaderActions?.(data)}>
          <ScrollContent onRefresh={query.refetch}>{children(data)}</ScrollContent>
          {renderFooter?.(data)}
        </Screen>
      )}
    </RecordGuard>
  );
}
