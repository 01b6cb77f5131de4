import type { ReactElement } from "react";
import type { QueryState } from "@/lib/query-state";
import { NotFound } from "./not-found";
import { QueryFallback } from "./query-fallback";
import { Screen } from "./screen";

interface RecordGuardProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading, offline, error or "Not found" screen until `query` has a record. */
export function RecordGuard<Data>({ title, query, children }: RecordGuardProps<Data>): ReactElement {
  const { data } = query;
  if (data !== undefined && data !== null) return children(data);
  return <Screen title={title}>{data === null ? <NotFound /> : <QueryFallback query={query} />}</Screen>;
}
