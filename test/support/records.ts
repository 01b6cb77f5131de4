import { randomUUID } from "node:crypto";
import {
  buildOrderLine,
  COMPANY_CHANNEL,
  EMPTY_VISIT_LOG,
  foldText,
  getDayKey,
  MINUTE_MS,
  orderNumber,
  priceOrder,
  type Actor,
  type Customer,
  type DeletionRequest,
  type EditableRecord,
  type Message,
  type Order,
  type OrderLineFields,
  type Product,
  type Profile,
  type Task,
  type Visit,
} from "@domain";

// Builders of complete, valid records. Default day keys are in UTC.

function buildMetadata(owner: Actor): EditableRecord {
  const now = Date.now();
  return {
    id: randomUUID(),
    team_id: owner.team_id,
    created_by: owner.id,
    created_at: now,
    updated_at: now,
    revision: randomUUID(),
    former_owner_ids: [],
    handed_over_at: null,
  };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  const id = fields.id ?? randomUUID();
  return {
    id,
    full_name: "Test User",
    email: `${id}@example.com`,
    role: "rep",
    team_id: fields.role === "admin" ? null : "north",
    active: true,
    locale: null,
    invitation: "accepted",
    anonymized: false,
    created_at: Date.now(),
    ...fields,
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  const id = fields.id ?? randomUUID();
  return {
    id,
    sku: id.slice(0, 8).toUpperCase(),
    name: "Espresso beans",
    unit: "case",
    unit_price: 10_000,
    active: true,
    ...fields,
  };
}

export function buildCustomer(owner: Actor, fields: Partial<Customer> = {}): Customer {
  const name = fields.name ?? "Corner Shop";
  return {
    ...buildMetadata(owner),
    name,
    sort_key: foldText(name),
    type: "retailer",
    contact_person: "",
    phone: "0205550142",
    area: "",
    address: "",
    lat: null,
    lng: null,
    notes: "",
    owner_id: owner.id,
    code: null,
    last_visit_at: null,
    last_order: null,
    deleted_at: null,
    ...fields,
  };
}

/** An open task that is due now. */
export function buildTask(assignee: Actor, fields: Partial<Task> = {}): Task {
  return {
    ...buildMetadata(assignee),
    title: "Collect the price list",
    notes: "",
    due_at: Date.now(),
    assignee_id: assignee.id,
    customer_id: null,
    customer_name: null,
    status: "open",
    completed_at: null,
    day: null,
    ...fields,
  };
}

/** A visit that is planned for today. */
export function buildVisit(rep: Actor, customer: Customer, fields: Partial<Visit> = {}): Visit {
  const day = fields.planned_for ?? getDayKey(fields.check_in_at ?? Date.now(), "UTC");
  return {
    ...buildMetadata(rep),
    ...EMPTY_VISIT_LOG,
    customer_id: customer.id,
    customer_name: customer.name,
    rep_id: rep.id,
    planned_for: day,
    plan_index: 0,
    status: "planned",
    day,
    location_missing: false,
    auto_closed: false,
    ...fields,
  };
}

/** A planned visit with a position that started 20 minutes ago, or at `check_in_at`. Its lock is a separate record. */
export function buildOpenVisit(rep: Actor, customer: Customer, fields: Partial<Visit> = {}): Visit {
  return buildVisit(rep, customer, {
    status: "in_progress",
    check_in_at: Date.now() - 20 * MINUTE_MS,
    check_in_lat: 52.37,
    check_in_lng: 4.9,
    ...fields,
  });
}

/** A visit that lasted 10 minutes. */
export function buildCompletedVisit(rep: Actor, customer: Customer, fields: Partial<Visit> = {}): Visit {
  const visit = buildOpenVisit(rep, customer, fields);
  return {
    ...visit,
    status: "completed",
    check_out_at: visit.check_in_at! + 10 * MINUTE_MS,
    outcome: "follow_up",
    ...fields,
  };
}

export function buildLine(product: Product, qty = 1, discountPercent = 0): OrderLineFields {
  return buildOrderLine(product, { qty, discount_pct: discountPercent });
}

/** A draft. Its totals are computed from `lines`. */
export function buildOrder(
  rep: Actor,
  customer: Customer,
  {
    lines = [buildLine(buildProduct())],
    ...fields
  }: Partial<Omit<Order, "lines">> & { lines?: OrderLineFields[] } = {},
): Order {
  return {
    ...buildMetadata(rep),
    ...priceOrder(lines),
    team_id: customer.team_id,
    rep_id: rep.id,
    customer_id: customer.id,
    customer_name: customer.name,
    visit_id: null,
    ready_to_submit: false,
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
    ...fields,
  };
}

/** An order that was submitted now, or at `submitted_at`. */
export function buildSubmittedOrder(
  rep: Actor,
  customer: Customer,
  fields: Parameters<typeof buildOrder>[2] = {},
): Order {
  const submittedAt = fields.submitted_at ?? Date.now();
  return buildOrder(rep, customer, {
    status: "submitted",
    number: orderNumber(new Date(submittedAt), "UTC", 1),
    submitted_at: submittedAt,
    updated_at: submittedAt,
    day: getDayKey(submittedAt, "UTC"),
    ...fields,
  });
}

export function buildMessage(sender: Actor, fields: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    channel: COMPANY_CHANNEL,
    sender_id: sender.id,
    body: "Good morning",
    sent_at: Date.now(),
    ...fields,
  };
}

export function buildDeletionRequest({ id }: Actor, fields: Partial<DeletionRequest> = {}): DeletionRequest {
  return {
    id,
    user_id: id,
    status: "open",
    requested_at: Date.now(),
    resolved_at: null,
    note: "",
    ...fields,
  };
}
