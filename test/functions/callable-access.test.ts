import { randomUUID } from "node:crypto";
import { CALLABLES } from "@domain";
import { testCallableAccess, tryCall } from "../support/callable-table";
import { ALL_STAFF, insertCallers, OWNER_AND_SUPERVISORS } from "../support/callers";
import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "../support/changes";
import { setUpTestServer } from "../support/jest-server";
import {
  buildCustomer,
  buildLine,
  buildOrder,
  buildProduct,
  buildSubmittedOrder,
  buildTask,
  buildVisit,
} from "../support/records";

const server = setUpTestServer();

test.each(Object.entries(CALLABLES))(
  "%s refuses invalid accounts and unlisted roles before it reads the input",
  async (name, { roles }) => {
    const callers = await insertCallers(server);
    const unlistedCallers = ALL_STAFF.filter((callerName) => !roles.includes(callers[callerName].role));
    const expected = {
      signedOut: "unauthenticated",
      noProfile: "account_inactive",
      deactivated: "account_inactive",
      staleClaims: "stale_token",
      ...Object.fromEntries(unlistedCallers.map((callerName) => [callerName, "forbidden"])),
    };

    const outcomes = {};
    for (const callerName of Object.keys(expected))
      outcomes[callerName] = await tryCall(server, callers[callerName], name, {});

    expect(outcomes).toEqual(expected);
  },
);

describe("the deployed function", () => {
  test("answers a request without a token with an error that is not a refusal", async () => {
    await expect(server.callFunction(null, "getServerTime", {})).rejects.toThrow("UNAUTHENTICATED");
  });

  test.each([
    [{ active: false }, "account_inactive"],
    [{ role: "manager" }, "stale_token"],
    [{ team_id: "south" }, "stale_token"],
  ])("refuses a token issued before the profile change %j", async (fields, reason) => {
    const rep = await server.createUser();
    await server.database.collection("profiles").doc(rep.id).update(fields);

    await expect(server.callFunction(rep, "getServerTime", {})).rejects.toMatchObject({ reason });
  });

  test.each([
    ["an unknown name", "constructor", {}],
    ["an id that is a path", "deleteCustomer", { customer_id: "a/b/c" }],
  ])("refuses %s", async (_, name, input) => {
    const call = server.callFunction(await server.createUser(), name, input);

    await expect(call).rejects.toMatchObject({ reason: "invalid_input" });
  });
});

const SUPERVISORS = ["ownManager", "admin"];

function insertCustomer(owner) {
  return server.insertRecord("customers", buildCustomer(owner));
}

async function insertDraft(owner) {
  const lines = [buildLine(await server.insertRecord("products", buildProduct()))];
  return server.insertRecord("orders", buildOrder(owner, await insertCustomer(owner), { lines }));
}

function insertTask(owner) {
  return server.insertRecord("tasks", buildTask(owner));
}

function insertPlan(owner) {
  return server.insertRecord("visits", buildVisit(owner, buildCustomer(owner)));
}

function defineCustomerRow(name, input, allowed) {
  return {
    name,
    allowed,
    arrangeInput: async ({ owner }) => ({ ...input, customer_id: (await insertCustomer(owner)).id }),
  };
}

function defineOrderRow(name, input, allowed, { takenBy = "owner", status = "submitted" } = {}) {
  async function arrangeInput(callers) {
    const order = buildSubmittedOrder(callers[takenBy], buildCustomer(callers.owner), { status });
    await server.insertRecord("orders", order);
    return { ...input, order_id: order.id };
  }
  return { name, variant: `taken by ${takenBy}`, arrangeInput, allowed };
}

function defineChangeRow(variant, buildChange, allowed = OWNER_AND_SUPERVISORS) {
  return { name: "commitChange", variant, arrangeInput: buildChange, allowed };
}

testCallableAccess(server, [
  { name: "getServerTime", arrangeInput: () => ({}), allowed: ALL_STAFF },
  { name: "recordSignIn", arrangeInput: () => ({ sign_in_id: randomUUID() }), allowed: ALL_STAFF },
  {
    name: "findPhoneOwners",
    arrangeInput: ({ owner }) => ({ phone: "5550142", owner_id: owner.id, customer_id: null }),
    allowed: OWNER_AND_SUPERVISORS,
  },
  defineCustomerRow("setCustomerCode", { code: null }, SUPERVISORS),
  defineCustomerRow("deleteCustomer", {}, OWNER_AND_SUPERVISORS),
  {
    name: "submitOrder",
    async arrangeInput({ owner }) {
      const { id, revision, total } = await insertDraft(owner);
      return { order_id: id, revision, total };
    },
    allowed: OWNER_AND_SUPERVISORS,
  },
  defineOrderRow("approveOrder", { seen_mistake_note: null }, SUPERVISORS),
  defineOrderRow("approveOrder", { seen_mistake_note: null }, ["admin"], { takenBy: "ownManager" }),
  defineOrderRow("approveOrder", { seen_mistake_note: null }, SUPERVISORS, { takenBy: "admin" }),
  defineOrderRow("rejectOrder", { reason: "Wrong price" }, SUPERVISORS),
  defineOrderRow("rejectOrder", { reason: "Wrong price" }, ["admin"], { takenBy: "ownManager" }),
  defineOrderRow("reportOrderMistake", { note: "Wrong shop" }, OWNER_AND_SUPERVISORS),
  defineOrderRow("deliverOrder", {}, ["admin"], { status: "approved" }),
  defineChangeRow("edit a customer", async ({ owner }) =>
    buildUpdateChange("customers", await insertCustomer(owner), { area: "Harbour" }),
  ),
  defineChangeRow(
    "delete a customer",
    async ({ owner }) => buildDeleteChange("customers", await insertCustomer(owner)),
    [],
  ),
  defineChangeRow("edit a draft", async ({ owner }) =>
    buildUpdateChange("orders", await insertDraft(owner), { ready_to_submit: true }),
  ),
  defineChangeRow("delete a draft", async ({ owner }) =>
    buildDeleteChange("orders", await insertDraft(owner)),
  ),
  defineChangeRow("assign a task", ({ owner }) =>
    buildCreateChange("tasks", { title: "Call", due_at: Date.now(), assignee_id: owner.id }),
  ),
  defineChangeRow(
    "reassign a task",
    async ({ owner, teammate }) =>
      buildUpdateChange("tasks", await insertTask(owner), { assignee_id: teammate.id }),
    SUPERVISORS,
  ),
  defineChangeRow(
    "reassign a task to another team",
    async ({ owner, otherManager }) =>
      buildUpdateChange("tasks", await insertTask(owner), { assignee_id: otherManager.id }),
    ["admin"],
  ),
  defineChangeRow("plan a visit", async ({ owner }) =>
    buildCreateChange("visits", {
      customer_id: (await insertCustomer(owner)).id,
      rep_id: owner.id,
      planned_for: "2031-01-01",
    }),
  ),
  defineChangeRow("remove a plan", async ({ owner }) => buildDeleteChange("visits", await insertPlan(owner))),
  defineChangeRow(
    "check in",
    async ({ owner }) => buildUpdateChange("visits", await insertPlan(owner), { check_in_at: Date.now() }),
    ["owner"],
  ),
]);
