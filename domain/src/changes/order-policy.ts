import { priceOrder } from "../money";
import { orderFieldsSchema, type Order } from "../records/order";
import { RefusalError } from "../refusal";
import type { ChangeContext, ChangePolicy } from "./change";
import { followCustomer, requireCustomer } from "./ownership";

const DRAFT_FIELDS = {
  status: "draft",
  number: null,
  submitted_at: null,
  day: null,
  mistake_note: null,
  decided_by: null,
  decided_at: null,
  reject_reason: null,
  delivered_at: null,
  external_ref: null,
  sync_state: "pending",
  sync_attempt_count: 0,
  next_attempt_at: null,
} as const satisfies Partial<Order>;

function assertDraft(order: Order): void {
  if (order.status !== "draft") throw new RefusalError("order_locked");
}

function attachCustomer(draft: Omit<Order, "customer_name">, context: ChangeContext<"orders">): Order {
  const customer = requireCustomer(context);
  const order = { ...draft, customer_name: customer.name, team_id: customer.team_id };
  return followCustomer("orders", order, context);
}

export const orderPolicy: ChangePolicy<"orders"> = {
  fieldsSchema: orderFieldsSchema,
  defaultFields: { visit_id: null, ready_to_submit: false },
  getLabel: (order) => order.customer_name,
  assertDeletable: assertDraft,

  buildRecord(fields, metadata, context) {
    const { actor, current } = context;
    const editedFields = { ...metadata, ...fields, ...priceOrder(fields.lines) };
    if (current === null)
      return attachCustomer({ ...DRAFT_FIELDS, ...editedFields, rep_id: actor.id }, context);

    assertDraft(current);
    const order = { ...current, ...editedFields };
    return fields.customer_id === current.customer_id ? order : attachCustomer(order, context);
  },
};
