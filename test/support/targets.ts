import { getTargetId, type Actor, type Cents, type Target } from "@domain";
import { getRelativeMonth } from "./dates";

export function buildTarget(rep: Actor, amount: Cents, month = getRelativeMonth(0)): Target {
  return { id: getTargetId(rep.id, month), rep_id: rep.id, team_id: rep.team_id, month, amount };
}
