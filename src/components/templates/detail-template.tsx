import type { ReactElement, ReactNode } from "react";
import { NotFound } from "./not-found";
import { QueryFallback } from "./query-fallback";
import { Screen } from "./screen";
import { ScrollContent } from "./scroll-content";
import type { QueryState } from "@/lib/query-state";

interface RecordGateProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading, offline, error or "Not found" screen until `query` has a record. */
export function RecordGate<Data>({ title, query, children }: RecordGateProps<Data>): ReactElement {
  const { data } = query;
  if (data !== undefined && data !== null) return children(data);
  return <Screen title={title}>{data === null ? <NotFound /> : <QueryFallback query={query} />}</Screen>;
}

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
    <RecordGate title={title} query={query}>
      {(data) => (
        <Screen title={title} query={query} headerActions={renderHeaderActions?.(data)}>
          <ScrollContent onRefresh={query.refetch}>{children(data)}</ScrollContent>
          {renderFooter?.(data)}
        </Screen>
      )}
    </RecordGate>
  );
}
