import { z } from "zod";
import { HOUR_MS, type DayKey } from "../calendar";
import {
  dayKeySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
} from "../fields";
import type { EditableRecord } from "./editable-record";

export const VISIT_STATUSES = ["planned", "in_progress", "completed", "missed"] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const VISIT_OUTCOMES = ["order_taken", "follow_up", "not_interested", "closed"] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

export const MAX_VISIT_DURATION_MS = 12 * HOUR_MS;
export const MAX_CHECK_IN_DISTANCE_METERS = 300;

const metersSchema = z.number().min(0).nullable();

export const visitPlanSchema = z.object({
  customer_id: idSchema,
  rep_id: idSchema,
  planned_for: dayKeySchema.nullable(),
  /** The calling order within `planned_for`, ascending. */
  plan_index: z.number(),
});

/** What the rep records at the customer. Nobody else may set these fields. */
export const visitLogSchema = z.object({
  check_in_at: instantSchema.nullable(),
  check_in_lat: latitudeSchema.nullable(),
  check_in_lng: longitudeSchema.nullable(),
  check_in_accuracy: metersSchema,
  /** Metres from the customer's stored position. */
  check_in_distance: metersSchema,
  check_out_at: instantSchema.nullable(),
  check_out_lat: latitudeSchema.nullable(),
  check_out_lng: longitudeSchema.nullable(),
  check_out_accuracy: metersSchema,
  outcome: z.enum(VISIT_OUTCOMES).nullable(),
  notes: notesSchema,
});
export type VisitLog = z.infer<typeof visitLogSchema>;

export const EMPTY_VISIT_LOG: VisitLog = {
  check_in_at: null,
  check_in_lat: null,
  check_in_lng: null,
  check_in_accuracy: null,
  check_in_distance: null,
  check_out_at: null,
  check_out_lat: null,
  check_out_lng: null,
  check_out_accuracy: null,
  outcome: null,
  notes: "",
};

export const visitFieldsSchema = visitPlanSchema.extend(visitLogSchema.shape);
export type VisitFields = z.infer<typeof visitFieldsSchema>;

export interface Visit extends VisitFields, EditableRecord {
  customer_name: string;
  status: VisitStatus;
  /** The check-in day, else the planned day: the day on which the visit counts in the figures. */
  day: DayKey;
  location_missing: boolean;
  auto_closed: boolean;
}

/** Names the rep's in-progress visit, so that the rules can refuse a second one. */
export interface VisitLock {
  /** The rep's id. */
  id: string;
  visit_id: string | null;
}

export function getVisitDuration({ check_in_at, check_out_at }: Visit): number | null {
  return check_in_at === null || check_out_at === null ? null : check_out_at - check_in_at;
}

export function isDistantCheckIn({ check_in_distance, check_in_accuracy }: Visit): boolean {
  return (check_in_distance ?? 0) - (check_in_accuracy ?? 0) > MAX_CHECK_IN_DISTANCE_METERS;
}
