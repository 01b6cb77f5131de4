import type { Cents } from "./money";
import type { OrderLineFields } from "./records/order";
import type { Product } from "./records/product";

export interface PriceChange {
  product_id: string;
  name: string;
  old_price: Cents;
  /** Null when the product is archived or missing. */
  new_price: Cents | null;
}

export interface Repricing {
  /** The lines at current prices, without those whose product is unavailable. */
  lines: OrderLineFields[];
  price_changes: PriceChange[];
}

export function buildOrderLine(
  { id, sku, name, unit, unit_price }: Product,
  { qty, discount_pct }: Pick<OrderLineFields, "qty" | "discount_pct">,
): OrderLineFields {
  return { product_id: id, sku, name, unit, unit_price, qty, discount_pct };
}

export function repriceLines(
  lines: readonly OrderLineFields[],
  productsById: ReadonlyMap<string, Product>,
): Repricing {
  const repricing: Repricing = { lines: [], price_changes: [] };
  for (const line of lines) {
    const product = productsById.get(line.product_id);
    if (product?.active) repricing.lines.push(buildOrderLine(product, line));

    const newPrice = product?.active ? product.unit_price : null;
    if (newPrice !== line.unit_price) {
      repricing.price_changes.push({
        product_id: line.product_id,
        name: line.name,
        old_price: line.unit_price,
        new_price: newPrice,
      });
    }
  }
  return repricing;
}
