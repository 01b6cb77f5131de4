import { z } from "zod";
import { idSchema } from "../fields";
import { parsePercentage } from "../money";
import type { LastOrder } from "../records/customer";
import { orderLineFieldsSchema, orderLinesSchema, type OrderLineFields } from "../records/order";
import type { Product } from "../records/product";
import { buildOrderLine } from "../repricing";

function parseQuantity(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : null;
}

/** A line whose quantity and discount are typed text. */
export const typedLineSchema = orderLineFieldsSchema.extend({
  qty: z
    .string()
    .transform((text) => parseQuantity(text) ?? NaN)
    .pipe(orderLineFieldsSchema.shape.qty),
  discount_pct: z
    .string()
    .transform((text) => parsePercentage(text) ?? NaN)
    .pipe(orderLineFieldsSchema.shape.discount_pct),
});
export type TypedLine = z.input<typeof typedLineSchema>;

export const orderFormSchema = z.object({
  customer_id: idSchema,
  lines: z.array(typedLineSchema).pipe(orderLinesSchema),
});
export type OrderFormValues = z.input<typeof orderFormSchema>;
export type OrderFormOutput = z.output<typeof orderFormSchema>;

export function formatTypedLine(line: OrderLineFields): TypedLine {
  return { ...line, qty: String(line.qty), discount_pct: String(line.discount_pct) };
}

/** The lines of `lastOrder` at current prices. `repriceLines` then names and removes the archived products. */
export function buildRepeatLines(
  lastOrder: LastOrder,
  productsById: ReadonlyMap<string, Product>,
): OrderLineFields[] {
  return lastOrder.lines.flatMap((line) => {
    const product = productsById.get(line.product_id);
    return product ? [buildOrderLine(product, line)] : [];
  });
}
