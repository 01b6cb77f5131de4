import { foldText, getPrimaryKey, RefusalError } from "@domain";
import { requireAccess } from "../lib/access";
import type { CallableHandler } from "../lib/context";
import { writeKeyHolder } from "../lib/record-keys";
import { runTransaction, type ServerTransaction } from "../lib/transaction";

/** A soft-deleted customer keeps its code for its orders, but does not reserve it. */
async function assertCodeAvailable(
  transaction: ServerTransaction,
  code: string,
  customerId: string,
): Promise<void> {
  const customers = await transaction.queryRecords({
    collection: "customers",
    filters: [
      ["code_key", "==", foldText(code)],
      ["deleted_at", "==", null],
    ],
  });
  if (customers.some(({ id }) => id !== customerId)) throw new RefusalError("code_taken");
}

export const setCustomerCode: CallableHandler<"setCustomerCode"> = (
  { customer_id, code },
  { database, actor },
) =>
  runTransaction(database, async (transaction) => {
    const customer = requireAccess(actor, "customers", await transaction.getRecord("customers", customer_id));
    if (customer.deleted_at !== null) throw new RefusalError("record_deleted");
    if (code !== null) await assertCodeAvailable(transaction, code, customer_id);

    const updatedCustomer = { ...customer, code };
    transaction.setRecord("customers", updatedCustomer);
    if (code !== null) {
      writeKeyHolder(database, transaction, getPrimaryKey("customers", updatedCustomer), customer_id);
    }
    return updatedCustomer;
  });
