import type { Workspace } from "@/session/workspace";
import type { Order, SubmitResult } from "@domain";

/** Sends the draft's waiting changes, then submits exactly the revision and total of `draft`. */
export async function submitDraft({ sender, callFunction }: Workspace, draft: Order): Promise<SubmitResult> {
  await sender.flushRecord(draft.id);
  return callFunction("submitOrder", { order_id: draft.id, revision: draft.revision, total: draft.total });
}
