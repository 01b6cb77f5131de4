import { useState } from "react";
import type { QueryState } from "@/lib/query-state";

/** Holds the first data of `query`, so that a form keeps the version that the user started to edit. */
export function useInitialData<Data>(query: QueryState<Data | null>): QueryState<Data | null> {
  const [initialData, setInitialData] = useState(query.data);
  if (!initialData && query.data) setInitialData(query.data);
  return { ...query, data: initialData ?? query.data };
}
