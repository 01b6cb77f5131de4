import { deleteWithTombstone } from "@domain";
import { requireAccess } from "../lib/access";
import type { CallableHandler } from "../lib/context";
import { runTransaction } from "../lib/transaction";

/** Soft-deletes a customer that has orders, and deletes any other outright. Planned visits go with it. */
export const deleteCustomer: CallableHandler<"deleteCustomer"> = (
  { customer_id },
  { database, actor, now },
) =>
  runTransaction(database, async (transaction) => {
    const customer = await transaction.getRecord("customers", customer_id);
    if (customer === null || requireAccess(actor, "customers", customer).deleted_at !== null) return;

    const customerFilter = ["customer_id", "==", customer_id] as const;
    const [orders, plannedVisits] = await Promise.all([
      transaction.queryRecords({ collection: "orders", filters: [customerFilter], limit: 1 }),
      transaction.queryRecords({
        collection: "visits",
        filters: [customerFilter, ["status", "==", "planned"]],
      }),
    ]);

    for (const visit of plannedVisits) deleteWithTombstone(transaction, "visits", visit.id, now);
    if (orders.length > 0) transaction.updateRecord("customers", customer_id, { deleted_at: now });
    else deleteWithTombstone(transaction, "customers", customer_id, now);
  });
