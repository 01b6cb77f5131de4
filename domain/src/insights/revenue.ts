import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthKey,
  getMonthRange,
  listDays,
  type DayKey,
  type DayRange,
  type MonthKey,
} from "../calendar";
import { getBookedAmount, sumFigures, sumTotals, type Figures, type Totals } from "../records/figures";

export interface DayTotals {
  day: DayKey;
  totals: Totals;
}

export function countBookedOrders(totals: Totals): number {
  return totals.awaiting_order_count + totals.approved_order_count;
}

/** Every day of `month` up to `today`, including those without figures. */
export function listDayTotals(figures: readonly Figures[], month: MonthKey, today: DayKey): DayTotals[] {
  return listDays(getMonthRange(month))
    .filter((day) => day <= today)
    .map((day) => ({ day, totals: sumTotals(figures.flatMap(({ days }) => days[day]?.totals ?? [])) }));
}

/** A finished month is compared whole. A running one is compared over the days so far that both months have. */
function getComparedRanges(month: MonthKey, today: DayKey): [current: DayRange, previous: DayRange] {
  const current = getMonthRange(month);
  const previous = getMonthRange(addMonths(month, -1));
  if (month !== getMonthKey(today)) return [current, previous];

  const lastDayOffset = Math.min(
    countDaysBetween(current.from, today),
    countDaysBetween(previous.from, previous.to),
  );
  const truncateRange = ({ from }: DayRange) => ({ from, to: addDays(from, lastDayOffset) });
  return [truncateRange(current), truncateRange(previous)];
}

/**
 * The relative change of the booked amount against the previous month; `figures` holds both months.
 * Null when the previous month's days have no bookings.
 */
export function getBookedChange(figures: readonly Figures[], month: MonthKey, today: DayKey): number | null {
  const [currentRange, previousRange] = getComparedRanges(month, today);
  const currentAmount = getBookedAmount(sumFigures(figures, currentRange));
  const previousAmount = getBookedAmount(sumFigures(figures, previousRange));
  return previousAmount === 0 ? null : (currentAmount - previousAmount) / previousAmount;
}
