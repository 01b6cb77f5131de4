import { useActor } from "@/contexts/account-context";
import { sumFigures } from "@domain";
import { useAwaitingFigures } from "./use-awaiting-figures";

/** The number of orders that the user can decide, which excludes a manager's own. */
export function useApprovalCount(): number {
  const actor = useActor();
  const { figures, dayRange } = useAwaitingFigures();
  const decidableFigures = figures.filter(({ rep_id }) => actor.role === "admin" || rep_id !== actor.id);
  return sumFigures(decidableFigures, dayRange).awaiting_order_count;
}
