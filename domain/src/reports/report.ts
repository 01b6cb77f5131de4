import { keyBy, sumBy, uniq } from "es-toolkit";
import { isActiveRep } from "../accounts/user";
import type { DayRange } from "../calendar";
import { getTargetProgress } from "../insights/pace";
import { summarizeReps } from "../insights/rep-summaries";
import type { Cents } from "../money";
import type { Actor } from "../permissions";
import type { Scope } from "../query";
import type { Target } from "../records/company";
import { sumTotals, type Figures, type Totals } from "../records/figures";
import type { Profile } from "../records/profile";

/** Each has a `…_visit_count` in `Totals`. A visit can have more than one. */
export const REPORT_FLAGS = ["no_location", "distant", "auto_closed", "missed"] as const;
export type ReportFlag = (typeof REPORT_FLAGS)[number];

export type ReportFilter = DayRange & Scope;

export interface ReportMeasures {
  totals: Totals;
  overdueTaskCount: number;
  /** `progress` is the approved fraction of `amount`. */
  target: { amount: Cents; progress: number } | null;
}

export interface ReportRow extends ReportMeasures {
  /** The rep's id. */
  id: string;
}

export interface Report {
  rows: ReportRow[];
  total: ReportMeasures;
}

interface ReportSources {
  /** The result of `listPeopleInScope`. */
  people: readonly Profile[];
  figures: readonly Figures[];
  /** Empty unless the range is a whole month. */
  targets: readonly Target[];
  /** By assignee id; zero counts are omitted. */
  overdueTaskCounts: Readonly<Record<string, number>>;
}

/** Everyone who can have open work in `scope`: inactive people too, and admins, whose work stays in a team. */
export function listPeopleInScope(profiles: readonly Profile[], actor: Actor, scope: Scope): Profile[] {
  if (scope.ownerId !== undefined) return profiles.filter(({ id }) => id === scope.ownerId);
  const teamId = actor.role === "admin" ? scope.teamId : actor.team_id;
  return profiles.filter(({ team_id }) => teamId === undefined || team_id === teamId || team_id === null);
}

function measureTarget(approvedAmount: Cents, amount: Cents): ReportMeasures["target"] {
  return amount === 0 ? null : { amount, progress: getTargetProgress(approvedAmount, amount) };
}

function sumRows(rows: readonly ReportRow[]): ReportMeasures {
  return {
    totals: sumTotals(rows.map((row) => row.totals)),
    overdueTaskCount: sumBy(rows, (row) => row.overdueTaskCount),
    // The sales of people without a target would inflate the percentage.
    target: measureTarget(
      sumBy(rows, (row) => (row.target ? row.totals.approved_amount : 0)),
      sumBy(rows, (row) => row.target?.amount ?? 0),
    ),
  };
}

/** One row for each active rep, and for anyone else with figures, a target or overdue tasks. */
export function buildReport(sources: ReportSources, dayRange: DayRange): Report {
  const { people, figures, targets, overdueTaskCounts } = sources;
  const targetsByRep = keyBy(targets, (target) => target.rep_id);
  const activeRepIds = people.filter(isActiveRep).map(({ id }) => id);
  const repIds = uniq([...activeRepIds, ...Object.keys(targetsByRep), ...Object.keys(overdueTaskCounts)]);
  const rows = summarizeReps(figures, dayRange, repIds).map(({ id, totals }) => ({
    id,
    totals,
    overdueTaskCount: overdueTaskCounts[id] ?? 0,
    target: measureTarget(totals.approved_amount, targetsByRep[id]?.amount ?? 0),
  }));
  return { rows, total: sumRows(rows) };
}

export function isReportEmpty({ total }: Report): boolean {
  const hasFigures = Object.values(total.totals).some((value) => value !== 0);
  return !hasFigures && total.overdueTaskCount === 0 && total.target === null;
}

/** In milliseconds, over the completed visits that were not closed automatically; null when there are none. */
export function getAverageVisitDuration(totals: Totals): number | null {
  const timedVisitCount = totals.completed_visit_count - totals.auto_closed_visit_count;
  return timedVisitCount === 0 ? null : totals.visit_duration_ms / timedVisitCount;
}
