import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import { handOverCustomers } from "../../../functions/src/accounts/handover";
import { buildCallContext } from "../../support/callable-table";
import { buildCreateChange } from "../../support/changes";
import { setUpTestServer } from "../../support/jest-server";
import {
  buildCustomer,
  buildLine,
  buildOrder,
  buildProduct,
  buildTask,
  buildVisit,
} from "../../support/records";

const server = setUpTestServer();

let manager;
let owner;
let recipient;
let customer;

beforeEach(async () => {
  [manager, owner, recipient] = await Promise.all([
    server.createUser({ role: "manager" }),
    server.createUser(),
    server.createUser(),
  ]);
  customer = await server.insertRecord("customers", buildCustomer(owner));
});

afterEach(() => jest.restoreAllMocks());

function buildInput(fields) {
  return { owner_id: owner.id, recipient_id: recipient.id, customer_ids: null, ...fields };
}

function callHandover(fields, caller = manager) {
  return server.callFunction(caller, "handOverCustomers", buildInput(fields));
}

/** Runs the handler in this process, with `interfere` between its first read and its first write. */
function runHandoverWith(interfere) {
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, "commit").mockImplementationOnce(async function () {
    await interfere();
    return commit.call(this);
  });
  return handOverCustomers(buildInput(), buildCallContext(server, manager));
}

async function insertOpenWork(forCustomer) {
  return {
    visit: await server.insertRecord("visits", buildVisit(owner, forCustomer)),
    task: await server.insertRecord("tasks", buildTask(owner, { customer_id: forCustomer.id })),
    draft: await server.insertRecord("orders", buildOrder(owner, forCustomer)),
  };
}

describe("handOverCustomers", () => {
  test("moves only the selected customers, with their open work", async () => {
    const { visit, task, draft } = await insertOpenWork(customer);
    await insertOpenWork(await server.insertRecord("customers", buildCustomer(owner)));
    await server.insertRecord("tasks", buildTask(owner));

    await callHandover({ customer_ids: [customer.id] });

    expect(await server.listRecords("customers", ["owner_id", "==", recipient.id])).toMatchObject([
      { id: customer.id },
    ]);
    expect(await server.listRecords("visits", ["rep_id", "==", recipient.id])).toMatchObject([
      { id: visit.id },
    ]);
    expect(await server.listRecords("tasks", ["assignee_id", "==", recipient.id])).toMatchObject([
      { id: task.id },
    ]);
    expect(await server.listRecords("orders", ["rep_id", "==", recipient.id])).toMatchObject([
      { id: draft.id },
    ]);
  });

  test("includes tasks without a customer when everything is handed over", async () => {
    await insertOpenWork(customer);
    await server.insertRecord("tasks", buildTask(owner));

    expect(await callHandover()).toEqual({ customers: 1, visits: 1, tasks: 2, orders: 1 });
  });

  test("leaves past work credited to the owner", async () => {
    await server.insertRecord("visits", buildVisit(owner, customer, { status: "missed" }));
    await server.insertRecord("tasks", buildTask(owner, { status: "cancelled" }));
    await server.insertRecord("orders", buildOrder(owner, customer, { status: "submitted" }));

    expect(await callHandover()).toEqual({ customers: 1, visits: 0, tasks: 0, orders: 0 });
  });

  test("changes only the ownership fields, across teams for an admin", async () => {
    const admin = await server.createUser({ role: "admin" });
    const southRep = await server.createUser({ team_id: "south" });

    await callHandover({ recipient_id: southRep.id }, admin);

    expect(await server.getRecord("customers", customer.id)).toEqual({
      ...customer,
      owner_id: southRep.id,
      team_id: "south",
      former_owner_ids: [owner.id],
      handed_over_at: expect.any(Number),
    });
  });

  test("moves more customers than fit on a page", async () => {
    await server.insertRecords(
      "customers",
      range(500).map(() => buildCustomer(owner, { created_by: null })),
    );

    expect(await callHandover()).toMatchObject({ customers: 501 });
  });

  test("ignores a selected customer of somebody else", async () => {
    const otherCustomer = await server.insertRecord("customers", buildCustomer(manager));

    expect(await callHandover({ customer_ids: [otherCustomer.id] })).toMatchObject({ customers: 0 });
  });

  test.each(["owner_id", "recipient_id"])("refuses a manager when %s is in another team", async (field) => {
    const southRep = await server.createUser({ team_id: "south" });

    await expect(callHandover({ [field]: southRep.id })).rejects.toMatchObject({ reason: "forbidden" });
  });

  test("refuses a deactivated recipient", async () => {
    const inactiveUser = await server.createUser({ active: false });

    await expect(callHandover({ recipient_id: inactiveUser.id })).rejects.toMatchObject({
      reason: "owner_unavailable",
    });
  });

  test("moves the rest when it is repeated after a failure", async () => {
    await insertOpenWork(customer);
    const failNextCommit = () => WriteBatch.prototype.commit.mockRejectedValueOnce(new Error("UNAVAILABLE"));
    await expect(runHandoverWith(failNextCommit)).rejects.toThrow("UNAVAILABLE");

    expect(await callHandover()).toEqual({ customers: 1, visits: 0, tasks: 1, orders: 1 });
  });

  test("gives the recipient a customer's task that the owner had queued", async () => {
    const change = buildCreateChange("tasks", {
      title: "Follow up",
      due_at: Date.now(),
      assignee_id: owner.id,
      customer_id: customer.id,
    });
    await callHandover();

    await server.callFunction(owner, "commitChange", change);

    expect(await server.getRecord("tasks", change.record_id)).toMatchObject({ assignee_id: recipient.id });
  });

  test("gives the recipient a draft that the owner had queued", async () => {
    const change = buildCreateChange("orders", {
      customer_id: customer.id,
      lines: [buildLine(buildProduct())],
    });
    await callHandover();

    await server.callFunction(owner, "commitChange", change);

    expect(await server.getRecord("orders", change.record_id)).toMatchObject({ rep_id: recipient.id });
  });
});

describe("a write during a handover", () => {
  test("keeps an order that is submitted with its rep", async () => {
    const draft = await server.insertRecord("orders", buildOrder(owner, customer));

    await runHandoverWith(() => server.insertRecord("orders", { ...draft, status: "submitted" }));

    expect(await server.getRecord("orders", draft.id)).toMatchObject({
      status: "submitted",
      rep_id: owner.id,
    });
  });

  test("keeps a visit that is started with its rep", async () => {
    const visit = await server.insertRecord("visits", buildVisit(owner, customer));

    await runHandoverWith(() =>
      server.insertRecord("visits", { ...visit, status: "in_progress", check_in_at: Date.now() }),
    );

    expect(await server.getRecord("visits", visit.id)).toMatchObject({
      status: "in_progress",
      rep_id: owner.id,
    });
  });

  test("keeps an edit of a customer that is moved", async () => {
    await runHandoverWith(() =>
      server.insertRecord("customers", { ...customer, notes: "Closed on Mondays" }),
    );

    expect(await server.getRecord("customers", customer.id)).toMatchObject({
      notes: "Closed on Mondays",
      owner_id: recipient.id,
    });
  });

  test("follows the recipient to a new team", async () => {
    await runHandoverWith(() => server.database.doc(`profiles/${recipient.id}`).update({ team_id: "south" }));

    expect(await server.getRecord("customers", customer.id)).toMatchObject({ team_id: "south" });
  });
});
