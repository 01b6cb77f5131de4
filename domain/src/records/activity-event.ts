import type { Instant } from "../calendar";

export const ACTIVITY_KINDS = [
  "sign_in",
  "visit_start",
  "visit_end",
  "order_submit",
  "order_decision",
  "task_done",
  "customer_add",
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export interface ActivityEvent {
  id: string;
  user_id: string;
  team_id: string | null;
  kind: ActivityKind;
  entity_id: string;
  /** The customer name, order number or task title; empty for "sign_in". Never an employee's name. */
  entity_label: string;
  /** Set for "order_decision" only. */
  decision: "approved" | "rejected" | null;
  at: Instant;
  lat: number | null;
  lng: number | null;
}
