import { mapQueryState, type QueryState } from "@/lib/query-state";
import type { Customer } from "@domain";
import { useRecord } from "../data/use-record";

/** Like `useRecord`, but a soft-deleted customer counts as missing. */
export function useCustomer(id: string | null | undefined): QueryState<Customer | null> {
  return mapQueryState(useRecord("customers", id), (customer) =>
    customer?.deleted_at === null ? customer : null,
  );
}
