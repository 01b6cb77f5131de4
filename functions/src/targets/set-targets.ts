import { mapAsync } from "es-toolkit";
import { getTargetId, isActiveRep, RefusalError, type Target } from "@domain";
import type { CallableHandler } from "../lib/context";
import { runTransaction, type ServerTransaction } from "../lib/transaction";

/** An existing target keeps its team, so that correcting an earlier month does not move it after its rep. */
async function buildTarget(
  transaction: ServerTransaction,
  fields: Pick<Target, "rep_id" | "month" | "amount">,
): Promise<Target> {
  const id = getTargetId(fields.rep_id, fields.month);
  const current = await transaction.getRecord("targets", id);
  if (current) return { ...current, ...fields };

  const profile = await transaction.getRecord("profiles", fields.rep_id);
  if (!profile || !isActiveRep(profile)) throw new RefusalError("owner_unavailable");
  return { id, team_id: profile.team_id, ...fields };
}

export const setTargets: CallableHandler<"setTargets"> = ({ month, edits }, { database }) =>
  runTransaction(database, async (transaction) => {
    const assignments = edits.flatMap(({ rep_id, amount }) =>
      amount === null ? [] : { rep_id, month, amount },
    );
    const removals = edits.filter(({ amount }) => amount === null);
    const targets = await mapAsync(assignments, (fields) => buildTarget(transaction, fields));

    for (const target of targets) transaction.setRecord("targets", target);
    for (const { rep_id } of removals) transaction.deleteRecord("targets", getTargetId(rep_id, month));
  });
