import { COMPANY_ID, getTargetId } from "@domain";
import { buildSubmitEvent } from "../../../functions/src/activity/events";
import { buildEmptyFigures, summarizeRecords } from "../../../functions/src/figures/counting";
import {
  buildCompletedVisit,
  buildCustomer,
  buildDeletionRequest,
  buildLine,
  buildMessage,
  buildOpenVisit,
  buildOrder,
  buildProduct,
  buildProfile,
  buildSubmittedOrder,
  buildTask,
  buildVisit,
} from "../../support/records";

export const COMPANY = { id: COMPANY_ID, name: "Acme", currency: "EUR", time_zone: "UTC" };

const MONTH = "2027-01";
export const TODAY = "2027-01-07";
export const NOW = Date.parse(`${TODAY}T12:00Z`);

// The builders read the current time.
jest.useFakeTimers({ now: NOW });

export const rep = buildProfile({ id: "rep", full_name: "Maya Lind" });
export const manager = buildProfile({ role: "manager" });
export const admin = buildProfile({ role: "admin" });
const product = buildProduct({ id: "beans", name: "Espresso beans" });
const customer = buildCustomer(rep, { id: "shop", name: "Corner Shop" });
const submittedOrder = buildSubmittedOrder(rep, customer, { id: "submitted" });
const countedRecords = {
  orders: [
    submittedOrder,
    buildOrder(rep, customer, { id: "draft", lines: [buildLine(product)] }),
    buildSubmittedOrder(rep, customer, {
      id: "approved",
      status: "approved",
      decided_by: manager.id,
      decided_at: NOW,
      sync_state: "failed",
      sync_attempt_count: 1,
    }),
  ],
  visits: [
    buildVisit(rep, customer, { id: "planned" }),
    buildOpenVisit(rep, customer, { id: "open" }),
    buildCompletedVisit(rep, customer, { id: "completed", auto_closed: true }),
  ],
  tasks: [buildTask(rep, { id: "task", title: "Collect the price list" })],
};

/** Lists of records by collection. */
export const SERVER_RECORDS = {
  ...countedRecords,
  settings: [COMPANY],
  teams: [{ id: "north", name: "North" }],
  profiles: [rep, manager, admin],
  products: [product],
  customers: [customer],
  messages: [buildMessage(manager, { body: "Good morning" })],
  deletionRequests: [buildDeletionRequest(rep)],
  activityEvents: [buildSubmitEvent(submittedOrder, rep.id, NOW)],
  targets: [
    { id: getTargetId(rep.id, MONTH), rep_id: rep.id, team_id: "north", month: MONTH, amount: 50_000 },
  ],
  figures: [
    {
      ...buildEmptyFigures({ repId: rep.id, teamId: "north", day: TODAY }),
      days: { [TODAY]: summarizeRecords(countedRecords) },
    },
  ],
};
