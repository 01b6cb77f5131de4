import { foldText, getPrimaryKey, RefusalError } from "@domain";
import type { CallableHandler } from "../lib/context";
import { writeKeyHolder } from "../lib/record-keys";
import { runTransaction } from "../lib/transaction";

/** An archived product keeps its SKU, so that restoring it cannot make a duplicate. */
export const saveProduct: CallableHandler<"saveProduct"> = ({ product_id, ...fields }, { database }) =>
  runTransaction(database, async (transaction) => {
    const skuHolders = await transaction.queryRecords({
      collection: "products",
      filters: [["sku_key", "==", foldText(fields.sku)]],
    });
    if (skuHolders.some(({ id }) => id !== product_id)) throw new RefusalError("sku_taken");

    const current = await transaction.getRecord("products", product_id);
    const product = { id: product_id, active: true, ...current, ...fields };
    transaction.setRecord("products", product);
    writeKeyHolder(database, transaction, getPrimaryKey("products", product), product.id);
    return product;
  });

export const setProductActive: CallableHandler<"setProductActive"> = ({ product_id, active }, { database }) =>
  runTransaction(database, async (transaction) => {
    const product = await transaction.getRecord("products", product_id);
    if (product === null) throw new RefusalError("not_found");
    transaction.updateRecord("products", product_id, { active });
    return { ...product, active };
  });
