import { omit } from "es-toolkit";
import { createStore } from "zustand";
import { useActor } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { readPosition } from "@/lib/read-position";
import {
  buildCheckInPosition,
  buildCheckOutPosition,
  EMPTY_VISIT_LOG,
  type CheckOutFormOutput,
  type Customer,
  type Instant,
  type Visit,
} from "@domain";

/** The check-ins that await a fix: `check_in_at` by visit id. */
export const pendingFixStore = createStore<Record<string, Instant | null>>(() => ({}));

function clearPendingFix({ id }: Visit): void {
  pendingFixStore.setState((pendingFixes) => omit(pendingFixes, [id]), true);
}

/** Each action resolves once it is saved on the phone. A position follows as a further update. */
interface VisitActions {
  /** Starts `plan` if there is one, else an unplanned visit. */
  checkIn: (customer: Customer, plan: Visit | undefined) => Promise<Visit>;
  checkOut: (visit: Visit, fields: CheckOutFormOutput) => Promise<void>;
  undoCheckIn: (visit: Visit) => Promise<void>;
}

export function useVisitActions(): VisitActions {
  const actor = useActor();
  const { clock, editor } = useWorkspace();
  const { crashReporter, location } = useServices();

  /** The latest version of `visit`, or null if its check-in has been undone. */
  function findSameCheckIn({ id, check_in_at }: Visit): Visit | null {
    const latestVisit = editor.findRecord("visits", id);
    return latestVisit?.check_in_at === check_in_at ? latestVisit : null;
  }

  async function recordCheckInPosition(visit: Visit, customer: Customer): Promise<void> {
    const isPending = () => pendingFixStore.getState()[visit.id] === visit.check_in_at;
    pendingFixStore.setState({ [visit.id]: visit.check_in_at });
    try {
      const position = await readPosition(location);
      const latestVisit = findSameCheckIn(visit);
      if (position && latestVisit && isPending())
        await editor.updateRecord("visits", latestVisit, buildCheckInPosition(position, customer));
    } finally {
      if (isPending()) clearPendingFix(visit);
    }
  }

  async function recordCheckOutPosition(visit: Visit): Promise<void> {
    const position = await readPosition(location);
    const latestVisit = findSameCheckIn(visit);
    if (position && latestVisit)
      await editor.updateRecord("visits", latestVisit, buildCheckOutPosition(position));
  }

  return {
    async checkIn(customer, plan) {
      const fields = { customer_id: customer.id, rep_id: actor.id, check_in_at: clock.getNow() };
      const visit = await (plan
        ? editor.updateRecord("visits", plan, fields)
        : editor.createRecord("visits", fields));
      recordCheckInPosition(visit, customer).catch(crashReporter.reportError);
      return visit;
    },

    async checkOut(visit, fields) {
      await editor.updateRecord("visits", visit, { ...fields, check_out_at: clock.getNow() });
      recordCheckOutPosition(visit).catch(crashReporter.reportError);
    },

    async undoCheckIn(visit) {
      // A fix can arrive while the undo is being written, when `findSameCheckIn` still finds the check-in.
      clearPendingFix(visit);
      if (visit.planned_for === null) await editor.deleteRecord("visits", visit);
      else await editor.updateRecord("visits", visit, EMPTY_VISIT_LOG);
    },
  };
}
