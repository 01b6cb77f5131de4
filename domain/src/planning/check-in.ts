import { z } from "zod";
import { notesSchema } from "../fields";
import { computeDistanceMeters, type Coordinates, type Position } from "../geo";
import type { Customer } from "../records/customer";
import {
  isDistantCheckIn,
  MAX_CHECK_IN_DISTANCE_METERS,
  VISIT_OUTCOMES,
  visitLogSchema,
  type Visit,
  type VisitLog,
} from "../records/visit";

/** What the rep enters to end a visit. */
export const checkOutFormSchema = z.object({
  outcome: visitLogSchema.shape.outcome.pipe(z.enum(VISIT_OUTCOMES, "visits.outcomeRequired")),
  notes: notesSchema,
});
export type CheckOutFormValues = z.input<typeof checkOutFormSchema>;
export type CheckOutFormOutput = z.output<typeof checkOutFormSchema>;

export type VisitFlag = "no_location" | "distant" | "auto_closed";

export function listVisitFlags(visit: Visit): VisitFlag[] {
  const flags: VisitFlag[] = [];
  if (visit.location_missing) flags.push("no_location");
  if (isDistantCheckIn(visit)) flags.push("distant");
  if (visit.auto_closed) flags.push("auto_closed");
  return flags;
}

export function buildCheckInPosition(position: Position, { lat, lng }: Customer): Partial<VisitLog> {
  return {
    check_in_lat: position.lat,
    check_in_lng: position.lng,
    check_in_accuracy: position.accuracy,
    check_in_distance: lat === null || lng === null ? null : computeDistanceMeters(position, { lat, lng }),
  };
}

export function buildCheckOutPosition({ lat, lng, accuracy }: Position): Partial<VisitLog> {
  return { check_out_lat: lat, check_out_lng: lng, check_out_accuracy: accuracy };
}

/** The check-in's position, for a customer that has none. A coarse fix would get later check-ins flagged. */
export function suggestCustomerPosition(customer: Customer, visit: Visit): Coordinates | null {
  const { check_in_lat: lat, check_in_lng: lng, check_in_accuracy: accuracy } = visit;
  if (customer.lat !== null || lat === null || lng === null) return null;
  return (accuracy ?? 0) > MAX_CHECK_IN_DISTANCE_METERS ? null : { lat, lng };
}
