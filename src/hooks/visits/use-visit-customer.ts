import type { Customer, Visit } from "@domain";
import { useCustomer } from "../customers/use-customer";
import { useWorkingSet } from "../data/use-working-set";

/** The visit's customer, at no read when it is the user's own. Undefined while loading, null when unavailable. */
export function useVisitCustomer({ customer_id }: Visit): Customer | null | undefined {
  const ownCustomer = useWorkingSet("customers").data?.find(({ id }) => id === customer_id);
  const otherCustomer = useCustomer(ownCustomer ? null : customer_id).data;
  return ownCustomer ?? otherCustomer;
}
