import { groupBy, orderBy } from "es-toolkit";
import type { DayRange, Instant } from "../calendar";
import { getBookedAmount, sumFigures, type Figures, type Totals } from "../records/figures";
import { findLastActivityTime } from "./activity";

export interface RepSummary {
  /** The rep's id. */
  id: string;
  totals: Totals;
  lastActivityAt: Instant | null;
}

/** One summary for each of `repIds`, followed by anyone else with work in `dayRange`, such as a former rep. */
export function summarizeReps(
  figures: readonly Figures[],
  dayRange: DayRange,
  repIds: readonly string[],
): RepSummary[] {
  const figuresByRep = groupBy(figures, ({ rep_id }) => rep_id);
  const listedIds = new Set(repIds);

  function summarizeRep(id: string): RepSummary {
    const repFigures = figuresByRep[id] ?? [];
    return {
      id,
      totals: sumFigures(repFigures, dayRange),
      lastActivityAt: findLastActivityTime(repFigures, dayRange),
    };
  }

  const otherSummaries = Object.keys(figuresByRep)
    .filter((id) => !listedIds.has(id))
    .map(summarizeRep)
    .filter(({ totals }) => Object.values(totals).some((value) => value !== 0));
  return [...repIds.map(summarizeRep), ...otherSummaries];
}

/** The highest booked amount first. Ties keep their order. */
export function rankReps(summaries: readonly RepSummary[]): RepSummary[] {
  return orderBy(summaries, [({ totals }) => getBookedAmount(totals)], ["desc"]);
}
