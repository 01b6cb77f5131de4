import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import type { CachedResult } from "@/offline/record-cache";
import type { Collection } from "@domain";

/** Observes a result that a listener writes into the cache. */
export function useCachedResult<C extends Collection>(queryKey: QueryKey): CachedResult<C> | undefined {
  return useQuery<CachedResult<C>>({ queryKey, queryFn: skipToken }).data;
}
