import { sortBy } from "es-toolkit";
import type { DayKey } from "../calendar";
import type { Visit, VisitStatus } from "../records/visit";

const ROUND_STATUS_ORDER: readonly VisitStatus[] = ["in_progress", "planned", "missed", "completed"];

/** The visits of `day` that were planned: those still to make first, each group in calling order. */
export function listRound(visits: readonly Visit[], day: DayKey): Visit[] {
  return sortBy(
    visits.filter((visit) => visit.day === day && visit.planned_for !== null),
    [({ status }) => ROUND_STATUS_ORDER.indexOf(status), "plan_index", "created_at"],
  );
}

export function isPlanned({ status }: Visit): boolean {
  return status === "planned";
}

/** By day. Within a day, started visits come first, by check-in, and the others follow in calling order. */
export function sortVisitsChronologically(visits: readonly Visit[]): Visit[] {
  return sortBy(visits, ["day", ({ check_in_at }) => check_in_at ?? Infinity, "plan_index", "created_at"]);
}
