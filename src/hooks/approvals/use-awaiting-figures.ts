import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import {
  addDays,
  getMonthKey,
  getMonthRange,
  isSupervisor,
  type DayRange,
  type Figures,
  type Scope,
} from "@domain";
import { useRecords } from "../data/use-records";
import { useFigures } from "../figures/use-figures";
import { buildApprovalQueueQuery } from "./queries";

/**
 * The figures of every day since the oldest undecided order, for a supervisor. Their awaiting measures give
 * the live size of the whole queue, for the cost of reading one order.
 */
export function useAwaitingFigures(scope?: Scope): { figures: Figures[]; dayRange: DayRange } {
  const actor = useActor();
  const isEnabled = isSupervisor(actor);
  const monthRange = getMonthRange(getMonthKey(useToday()));
  const oldestOrder = useRecords(buildApprovalQueueQuery(actor, 1, scope), { isEnabled }).data?.[0];
  const oldestDay = oldestOrder?.day ?? monthRange.from;
  const hasEarlierOrders = oldestDay < monthRange.from;

  const monthFigures = useFigures(monthRange, scope, { isEnabled }).data ?? [];
  const earlierRange = { from: oldestDay, to: addDays(monthRange.from, -1) };
  const earlierFigures = useFigures(earlierRange, scope, { isEnabled: hasEarlierOrders }).data ?? [];

  if (!hasEarlierOrders) return { figures: monthFigures, dayRange: monthRange };
  return { figures: [...earlierFigures, ...monthFigures], dayRange: { from: oldestDay, to: monthRange.to } };
}
