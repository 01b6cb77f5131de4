import { WriteBatch } from "firebase-admin/firestore";
import { getDayKey } from "@domain";
import { completeDeletionRequest } from "../../../functions/src/accounts/deletion-requests";
import { buildCallContext } from "../../support/callable-table";
import { setUpTestServer } from "../../support/jest-server";
import { buildCustomer, buildOrder, buildTask, buildVisit } from "../../support/records";
import { waitUntil } from "../../support/wait-until";

const server = setUpTestServer();

const NAME = "María Ortega";
const EMAIL = "m.ortega@example.com";
const POSITIONS = {
  check_in_lat: 40.416775,
  check_in_lng: -3.70379,
  check_out_lat: 40.416801,
  check_out_lng: -3.703811,
};
const PERSONAL_DATA = /mar[ií]a|ortega|40\.416|-3\.703|my own words/gi;

let admin;
let rep;
let customer;

beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
  rep = await server.createUser({ full_name: NAME, email: EMAIL });
  customer = await server.insertRecord("customers", buildCustomer(rep, { notes: `Write to ${EMAIL}` }));
  await callForUser("recordDeletionRequest", rep);
});

afterEach(() => jest.restoreAllMocks());

function callForUser(name, user, fields) {
  return server.callFunction(admin, name, { user_id: user.id, ...fields });
}

async function insertPersonalData() {
  const now = Date.now();
  const day = getDayKey(now, "UTC");
  const visitFields = { status: "completed", check_in_at: now, check_out_at: now, outcome: "follow_up" };
  await server.insertRecord(
    "visits",
    buildVisit(rep, customer, { ...visitFields, ...POSITIONS, notes: `Signed, ${NAME}` }),
  );
  await server.insertRecord(
    "tasks",
    buildTask(admin, { title: "Call maria ortega", notes: EMAIL, status: "done", completed_at: now, day }),
  );
  await server.insertRecord(
    "orders",
    buildOrder(rep, customer, {
      status: "rejected",
      reject_reason: `${NAME}: wrong price`,
      mistake_note: `Ask ${NAME}`,
    }),
  );
  await server.insertRecords("messages", [
    { id: "own", channel: "north", sender_id: rep.id, body: "My own words", sent_at: now },
    { id: "mention", channel: "north", sender_id: admin.id, body: "Welcome, MARIA ORTEGA!", sent_at: now },
  ]);
  await waitUntil(async () => {
    const kinds = ["visit_start", "visit_end", "task_done"];
    const events = await server.listRecords("activityEvents", ["kind", "in", kinds]);
    expect(events.filter(({ at }) => at === now)).toHaveLength(kinds.length);
  });
}

async function findPersonalData() {
  const collections = await server.database.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
  return JSON.stringify([documents, await server.auth.listUsers()]).match(PERSONAL_DATA) ?? [];
}

describe("completeDeletionRequest", () => {
  test("leaves no name, address, position or message in any collection or in Auth", async () => {
    await insertPersonalData();

    await callForUser("completeDeletionRequest", rep);

    expect(await findPersonalData()).toEqual([]);
    await expect(server.auth.getUser(rep.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("removes the rest when it is repeated after a failure", async () => {
    await insertPersonalData();
    const { commit } = WriteBatch.prototype;
    jest
      .spyOn(WriteBatch.prototype, "commit")
      .mockImplementationOnce(commit)
      .mockRejectedValueOnce(new Error("UNAVAILABLE"));
    const context = buildCallContext(server, admin);
    await expect(completeDeletionRequest({ user_id: rep.id }, context)).rejects.toThrow("UNAVAILABLE");

    await callForUser("completeDeletionRequest", rep);

    expect(await findPersonalData()).toEqual([]);
  });

  test("keeps orders unchanged", async () => {
    const order = await server.insertRecord("orders", buildOrder(rep, customer, { status: "delivered" }));

    await callForUser("completeDeletionRequest", rep);

    expect(await server.getRecord("orders", order.id)).toEqual(order);
  });

  test("keeps the resolution time when it is repeated", async () => {
    await callForUser("completeDeletionRequest", rep);
    const { resolved_at } = await server.getRecord("deletionRequests", rep.id);

    await callForUser("completeDeletionRequest", rep);

    expect(await server.getRecord("deletionRequests", rep.id)).toMatchObject({ status: "done", resolved_at });
  });

  test("leaves the customers ready for a handover", async () => {
    const recipient = await server.createUser();
    await callForUser("completeDeletionRequest", rep);

    await server.callFunction(admin, "handOverCustomers", {
      owner_id: rep.id,
      recipient_id: recipient.id,
      customer_ids: null,
    });

    expect(await server.getRecord("customers", customer.id)).toMatchObject({ owner_id: recipient.id });
  });

  test("makes a reactivation impossible", async () => {
    await callForUser("completeDeletionRequest", rep);

    await expect(callForUser("setUserActive", rep, { active: true })).rejects.toMatchObject({
      reason: "user_anonymized",
    });
  });

  test("frees the address for a new account", async () => {
    await callForUser("completeDeletionRequest", rep);

    const { id } = await server.callFunction(admin, "inviteUser", {
      full_name: NAME,
      email: EMAIL,
      role: "rep",
      team_id: "north",
    });

    expect(id).not.toBe(rep.id);
  });

  test("refuses the last admin", async () => {
    await callForUser("recordDeletionRequest", admin);

    await expect(callForUser("completeDeletionRequest", admin)).rejects.toMatchObject({
      reason: "last_admin",
    });
  });

  test("refuses a request that was refused", async () => {
    await callForUser("refuseDeletionRequest", rep, { note: "Under legal hold" });

    await expect(callForUser("completeDeletionRequest", rep)).rejects.toMatchObject({
      reason: "request_not_open",
    });
  });
});

describe("refuseDeletionRequest", () => {
  test("stores the note", async () => {
    await callForUser("refuseDeletionRequest", rep, { note: "Under legal hold" });

    expect(await server.getRecord("deletionRequests", rep.id)).toMatchObject({
      status: "refused",
      note: "Under legal hold",
    });
  });

  test("requires a note", async () => {
    await expect(callForUser("refuseDeletionRequest", rep, { note: " " })).rejects.toMatchObject({
      reason: "invalid_input",
    });
  });
});

describe("recordDeletionRequest", () => {
  test("does not restart the deadline of an open request", async () => {
    const request = await server.getRecord("deletionRequests", rep.id);

    await callForUser("recordDeletionRequest", rep);

    expect(await server.getRecord("deletionRequests", rep.id)).toEqual(request);
  });
});
