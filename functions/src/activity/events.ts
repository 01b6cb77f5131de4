import type { ActivityEvent, Actor, Customer, Instant, Order, Task, Visit } from "@domain";

type OptionalField = "decision" | "lat" | "lng";
type EventFields = Omit<ActivityEvent, "id" | OptionalField> & Partial<Pick<ActivityEvent, OptionalField>>;

/** The id is derived from the action, so writing an event twice stores it once. */
function buildEvent(fields: EventFields): ActivityEvent {
  return { id: `${fields.kind}_${fields.entity_id}`, decision: null, lat: null, lng: null, ...fields };
}

export function getSignInEventId(userId: string, signInId: string): string {
  return `sign_in_${userId}_${signInId}`;
}

export function buildSignInEvent({ id, team_id }: Actor, signInId: string, at: Instant): ActivityEvent {
  const event = buildEvent({ kind: "sign_in", user_id: id, team_id, entity_id: id, entity_label: "", at });
  return { ...event, id: getSignInEventId(id, signInId) };
}

/** An imported customer, whose `created_by` is null, has no event. */
export function buildCustomerEvents(customer: Customer): ActivityEvent[] {
  if (customer.created_by === null) return [];
  return [
    buildEvent({
      kind: "customer_add",
      user_id: customer.created_by,
      team_id: customer.team_id,
      entity_id: customer.id,
      entity_label: customer.name,
      at: customer.created_at,
    }),
  ];
}

export function buildTaskEvents(task: Task): ActivityEvent[] {
  if (task.completed_at === null) return [];
  return [
    buildEvent({
      kind: "task_done",
      user_id: task.assignee_id,
      team_id: task.team_id,
      entity_id: task.id,
      entity_label: task.title,
      at: task.completed_at,
    }),
  ];
}

/** An automatic close is not an action of the rep, so it has no "visit_end". */
export function buildVisitEvents(visit: Visit): ActivityEvent[] {
  if (visit.check_in_at === null) return [];
  const subject = {
    user_id: visit.rep_id,
    team_id: visit.team_id,
    entity_id: visit.id,
    entity_label: visit.customer_name,
  };
  const startEvent = buildEvent({
    ...subject,
    kind: "visit_start",
    at: visit.check_in_at,
    lat: visit.check_in_lat,
    lng: visit.check_in_lng,
  });
  if (visit.check_out_at === null || visit.auto_closed) return [startEvent];

  const endEvent = buildEvent({
    ...subject,
    kind: "visit_end",
    at: visit.check_out_at,
    lat: visit.check_out_lat,
    lng: visit.check_out_lng,
  });
  return [startEvent, endEvent];
}

function getOrderSubject(order: Order): Pick<ActivityEvent, "team_id" | "entity_id" | "entity_label"> {
  return { team_id: order.team_id, entity_id: order.id, entity_label: order.number ?? "" };
}

/** `userId` differs from the order's rep when a manager submits the rep's draft. */
export function buildSubmitEvent(order: Order, userId: string, at: Instant): ActivityEvent {
  return buildEvent({ ...getOrderSubject(order), kind: "order_submit", user_id: userId, at });
}

export function buildDecisionEvent(order: Order, userId: string, at: Instant): ActivityEvent {
  const decision = order.status === "rejected" ? "rejected" : "approved";
  return buildEvent({ ...getOrderSubject(order), kind: "order_decision", user_id: userId, at, decision });
}
