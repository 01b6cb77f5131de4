import { getMonthRange, listDays, type DayKey } from "../calendar";
import type { Cents } from "../money";
import type { Target } from "../records/company";

export type Pace =
  | { status: "reached" }
  | { status: "missed"; difference: Cents }
  | {
      status: "ahead" | "even" | "behind";
      difference: Cents;
      requiredPerDay: Cents;
      remainingDayCount: number;
    };

/** The fraction of the target, rounded down to a whole percent, so that 100% always means reached. */
export function getTargetProgress(approvedAmount: Cents, targetAmount: Cents): number {
  return Math.floor((approvedAmount * 100) / targetAmount) / 100;
}

/** Compares `approvedAmount` with the target spread evenly over its calendar days. `today` is a remaining day. */
export function getPace(
  approvedAmount: Cents,
  target: Pick<Target, "month" | "amount">,
  today: DayKey,
): Pace {
  const remainingAmount = target.amount - approvedAmount;
  if (remainingAmount <= 0) return { status: "reached" };

  const days = listDays(getMonthRange(target.month));
  const remainingDayCount = days.filter((day) => day >= today).length;
  if (remainingDayCount === 0) return { status: "missed", difference: remainingAmount };

  const expectedAmount = Math.round((target.amount * (days.length - remainingDayCount)) / days.length);
  const paceFields = {
    difference: Math.abs(approvedAmount - expectedAmount),
    requiredPerDay: Math.ceil(remainingAmount / remainingDayCount),
    remainingDayCount,
  };
  if (approvedAmount === expectedAmount) return { status: "even", ...paceFields };
  return { status: approvedAmount > expectedAmount ? "ahead" : "behind", ...paceFields };
}
