import { combineQueryStates, type QueryState } from "@/lib/query-state";
import { buildRepeatLines, repriceLines, type Order, type Repricing } from "@domain";
import { useCustomer } from "../customers/use-customer";
import { useInitialData } from "../data/use-initial-data";
import { useRecord } from "../data/use-record";
import { useProductIndex } from "../use-product-index";

/** What an order form starts from. At most one field is set; with none, the form is empty. */
export type OrderFormParams = {
  /** The draft to edit. */
  id?: string;
  /** The customer of a new order. */
  customerId?: string;
  /** The order whose customer and lines are copied. */
  copyOrderId?: string;
  /** The customer whose last order is repeated. */
  repeatCustomerId?: string;
};

export interface OrderSource extends Repricing {
  draft: Order | null;
  /** Empty while no customer is chosen. */
  customerId: string;
}

/** The initial content of an order form, at current prices.  */
export function useOrderSource({
  id,
  customerId,
  copyOrderId,
  repeatCustomerId,
}: OrderFormParams): QueryState<OrderSource | null> {
  const orderQuery = useRecord("orders", id ?? copyOrderId);
  const customerQuery = useCustomer(repeatCustomerId);
  const productQuery = useProductIndex();

  function buildSource(): OrderSource | undefined {
    const [order, customer, products] = [orderQuery.data, customerQuery.data, productQuery.data];
    if (order === undefined || customer === undefined || products === undefined) return undefined;

    const repeatedLines = customer?.last_order
      ? buildRepeatLines(customer.last_order, products.productsById)
      : [];
    return {
      ...repriceLines(order?.lines ?? repeatedLines, products.productsById),
      // Edits to a draft that has since been submitted or deleted continue as a new order.
      draft: id && order?.status === "draft" ? order : null,
      customerId: order?.customer_id ?? customer?.id ?? customerId ?? "",
    };
  }
  return useInitialData(combineQueryStates([orderQuery, customerQuery, productQuery], buildSource()));
}
