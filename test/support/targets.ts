import {
  addMonths,
  getDayKey,
  getMonthKey,
  getTargetId,
  type Actor,
  type Cents,
  type MonthKey,
  type Target,
} from "@domain";

/** The month that is `monthOffset` months after the current one, in UTC. */
export function getRelativeMonth(monthOffset: number): MonthKey {
  return addMonths(getMonthKey(getDayKey(Date.now(), "UTC")), monthOffset);
}

export function buildTarget(rep: Actor, amount: Cents, month = getRelativeMonth(0)): Target {
  return { id: getTargetId(rep.id, month), rep_id: rep.id, team_id: rep.team_id, month, amount };
}
