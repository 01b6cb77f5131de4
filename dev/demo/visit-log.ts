import { computeDistanceMeters, type Customer, type Instant, type Visit, type VisitOutcome } from "@domain";
import { generatePositionNear } from "./customers";
import type { Random } from "./random";

const NOTES: Record<VisitOutcome, string[]> = {
  order_taken: [
    "",
    "",
    "Restocked the coffee shelf.",
    "Asked for delivery before the weekend.",
    "Liked the samples.",
  ],
  follow_up: [
    "The buyer was out. Back on Thursday.",
    "Wants a quote for a standing order.",
    "Left samples to taste.",
  ],
  not_interested: ["Still has stock from the last delivery.", "Trying another supplier this month."],
  closed: ["", "Closed for stocktaking."],
};
const NEARBY_RADIUS_DEGREES = 0.0002;
const DISTANT_RADIUS_DEGREES = 0.01;

/** A few check-ins have no position, and a few are far from the customer. */
export function recordCheckIn(random: Random, plan: Visit, { lat, lng }: Customer, at: Instant): Visit {
  const visit: Visit = { ...plan, status: "in_progress", check_in_at: at, updated_at: at };
  if (lat === null || lng === null || random.nextBoolean(0.04)) return { ...visit, location_missing: true };

  const radius = random.nextBoolean(0.03) ? DISTANT_RADIUS_DEGREES : NEARBY_RADIUS_DEGREES;
  const position = generatePositionNear(random, { lat, lng }, radius);
  return {
    ...visit,
    check_in_lat: position.lat,
    check_in_lng: position.lng,
    check_in_accuracy: random.nextInteger(5, 30),
    check_in_distance: computeDistanceMeters(position, { lat, lng }),
  };
}

export function recordCheckOut(random: Random, visit: Visit, outcome: VisitOutcome, at: Instant): Visit {
  return {
    ...visit,
    status: "completed",
    updated_at: at,
    check_out_at: at,
    check_out_lat: visit.check_in_lat,
    check_out_lng: visit.check_in_lng,
    check_out_accuracy: visit.check_in_accuracy,
    outcome,
    notes: random.pickItem(NOTES[outcome]),
  };
}
