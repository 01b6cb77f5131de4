import { without } from "es-toolkit";
import { z } from "zod";
import { getDayKey, getMonthKey, type DayKey, type Instant } from "../calendar";
import { idSchema } from "../fields";
import { LIMITS } from "../limits";
import { priceOrder, type Cents, type OrderTotals } from "../money";
import { canSupervise, type Actor } from "../permissions";
import type { EditableRecord } from "./editable-record";
import { productFieldsSchema } from "./product";

export const ORDER_STATUSES = ["draft", "submitted", "approved", "rejected", "delivered"] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const NON_DRAFT_ORDER_STATUSES: readonly OrderStatus[] = without(ORDER_STATUSES, "draft");
export const BOOKED_ORDER_STATUSES: readonly OrderStatus[] = ["submitted", "approved", "delivered"];
export const APPROVED_ORDER_STATUSES: readonly OrderStatus[] = ["approved", "delivered"];

export const ORDER_MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ["submitted"],
  submitted: ["approved", "rejected"],
  approved: ["delivered"],
  rejected: [],
  delivered: [],
};

/** A line copies its product's fields, so that a submitted order is unaffected by later product edits. */
export const orderLineFieldsSchema = productFieldsSchema.extend({
  product_id: idSchema,
  qty: z.int("quantity_invalid").min(1, "quantity_invalid").max(LIMITS.quantity, "quantity_invalid"),
  discount_pct: z
    .number("discount_invalid")
    .min(0, "discount_invalid")
    .max(LIMITS.discountPercent, "discount_invalid")
    .multipleOf(0.01, "discount_invalid"),
});
export type OrderLineFields = z.infer<typeof orderLineFieldsSchema>;

export const orderLinesSchema = z
  .array(orderLineFieldsSchema)
  .min(1, "lines_required")
  .max(LIMITS.orderLineCount, "too_many_lines")
  .refine((lines) => priceOrder(lines).subtotal <= LIMITS.amountCents, {
    error: "amount_too_large",
    when: ({ issues }) => issues.length === 0,
  });

export const orderFieldsSchema = z.object({
  customer_id: idSchema,
  visit_id: idSchema.nullable(),
  lines: orderLinesSchema,
  /** Set when Submit was tapped without a connection. */
  ready_to_submit: z.boolean(),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export interface OrderLine extends OrderLineFields {
  line_total: Cents;
}

export interface Order extends OrderFields, OrderTotals, EditableRecord {
  rep_id: string;
  customer_name: string;
  lines: OrderLine[];
  status: OrderStatus;
  number: string | null;
  /** Submitting also sets `updated_at`, for the last time, so lists sort every status by that one field. */
  submitted_at: Instant | null;
  /** The day of `submitted_at`, on which the order counts in the figures. */
  day: DayKey | null;
  mistake_note: string | null;
  decided_by: string | null;
  decided_at: Instant | null;
  reject_reason: string | null;
  delivered_at: Instant | null;
  external_ref: string | null;
  sync_state: "pending" | "synced" | "failed";
  sync_attempt_count: number;
  /** When the next push to the internal system is due; null when none is scheduled. */
  next_attempt_at: Instant | null;
}

export interface SyncEvent {
  id: string;
  order_id: string;
  order_number: string;
  attempt: number;
  status: "ok" | "error";
  message: string;
  at: Instant;
}

export function orderNumber(at: Date, timeZone: string, sequence: number): string {
  const month = getMonthKey(getDayKey(at.getTime(), timeZone));
  return `ORD-${month.replace("-", "")}-${String(sequence).padStart(4, "0")}`;
}

/** A manager decides the team's orders except their own; an admin decides any. */
export function canDecideOrder(actor: Actor, order: Order): boolean {
  return canSupervise(actor, order.team_id) && (actor.role === "admin" || order.rep_id !== actor.id);
}
