import {
  DAY_MS,
  getDayKey,
  HOUR_MS,
  LIMITS,
  LOCALES,
  MINUTE_MS,
  ORDER_STATUSES,
  OWNER_FIELDS,
  TASK_MOVES,
  TASK_STATUSES,
} from "@domain";
import { setUpTestServer } from "../support/jest-server";
import {
  buildCompletedVisit,
  buildCustomer,
  buildDeletionRequest,
  buildMessage,
  buildOrder,
  buildProfile,
  buildTask,
  buildVisit,
} from "../support/records";
import { setUpRulesClients } from "../support/rules-client";
import { INVALID_FIELDS, INVALID_METADATA } from "./invalid-fields";

const server = setUpTestServer();
const connectAs = setUpRulesClients(server);

let rep, client, customer;

beforeEach(async () => {
  rep = await server.insertRecord("profiles", buildProfile());
  customer = await server.insertRecord("customers", buildCustomer(rep));
  client = connectAs(rep);
});

/** The entries of `overridesList` with which the rules accept `record`. */
async function filterAccepted(collection, record, overridesList) {
  const accepted = [];
  for (const overrides of overridesList) {
    if ((await client.trySet(collection, record, overrides)) === "allowed") accepted.push(overrides);
  }
  return accepted;
}

/** The unmodified record goes last, to prove that each denial was due to its invalid field. */
async function expectOnlyValidAccepted(collection, record, invalidFields) {
  expect(await filterAccepted(collection, record, [...invalidFields, {}])).toEqual([{}]);
}

const BUILDERS = {
  customers: () => buildCustomer(rep),
  tasks: () => buildTask(rep),
  visits: () => buildVisit(rep, customer),
  orders: () => buildOrder(rep, customer),
};

describe.each(Object.entries(BUILDERS))("%s", (collection, buildRecord) => {
  const invalidFields = [...INVALID_METADATA, ...INVALID_FIELDS[collection]];

  test("a create with a forged, server-only or invalid field is denied", async () => {
    await expectOnlyValidAccepted(collection, buildRecord(), invalidFields);
  });

  test("an update with a forged, server-only or invalid field is denied", async () => {
    await expectOnlyValidAccepted(
      collection,
      await server.insertRecord(collection, buildRecord()),
      invalidFields,
    );
  });

  test("a teammate cannot take the record over", async () => {
    const record = buildRecord();

    await server.insertRecord(collection, { ...record, [OWNER_FIELDS[collection]]: "other" });

    expect(await client.trySet(collection, record)).toBe("denied");
  });
});

test.each(["tasks", "visits", "orders"])(
  "a new record in %s needs a live, readable customer",
  async (collection) => {
    const deletedCustomer = buildCustomer(rep, { deleted_at: 1 });
    const teammateCustomer = buildCustomer(buildProfile());
    await server.insertRecords("customers", [deletedCustomer, teammateCustomer]);
    const record = { ...BUILDERS[collection](), customer_id: customer.id, customer_name: customer.name };

    await expectOnlyValidAccepted(collection, record, [
      { customer_id: "missing" },
      { customer_id: deletedCustomer.id },
      { customer_id: teammateCustomer.id },
    ]);
  },
);

test("a soft-deleted customer cannot be edited or restored", async () => {
  const deleted = await server.insertRecord("customers", buildCustomer(rep, { deleted_at: 1 }));

  expect(await filterAccepted("customers", deleted, [{ notes: "Open" }, { deleted_at: null }])).toEqual([]);
});

test.each(ORDER_STATUSES.slice(1))("a %s order cannot be edited or made a draft again", async (status) => {
  const order = await server.insertRecord("orders", buildOrder(rep, customer, { status }));

  expect(await filterAccepted("orders", order, [{ total: 1 }, { status: "draft" }])).toEqual([]);
});

describe("task status", () => {
  function withStatus(task, status) {
    const completion = { completed_at: task.updated_at, day: getDayKey(task.updated_at, "UTC") };
    return { ...task, status, ...(status === "done" && completion) };
  }

  test.each(TASK_STATUSES)("moves from %s as TASK_MOVES says", async (from) => {
    const allowedStatuses = [];
    for (const to of TASK_STATUSES.filter((status) => status !== from)) {
      const task = buildTask(rep);
      await server.insertRecord("tasks", withStatus(task, from));
      if ((await client.trySet("tasks", withStatus(task, to))) === "allowed") allowedStatuses.push(to);
    }

    expect(allowedStatuses).toEqual(TASK_MOVES[from]);
  });

  test("a completion counts on the day of the edit", async () => {
    const task = await server.insertRecord("tasks", buildTask(rep, { status: "in_progress" }));

    await expectOnlyValidAccepted("tasks", withStatus(task, "done"), [
      { completed_at: null },
      { day: null },
      { day: "2020-01-01" },
    ]);
  });
});

describe("a completed visit", () => {
  test("needs consistent times and an outcome", async () => {
    const visit = buildCompletedVisit(rep, customer);

    await expectOnlyValidAccepted("visits", visit, [
      { outcome: null },
      { check_out_at: null },
      { check_out_at: visit.check_in_at - 1 },
      { check_out_at: visit.check_in_at + DAY_MS },
      { check_in_at: Date.now() + HOUR_MS, check_out_at: Date.now() + 2 * HOUR_MS },
      { day: "2020-01-01" },
      { check_in_lat: null },
      { auto_closed: true },
    ]);
  });

  test("keeps its times and its status", async () => {
    const visit = await server.insertRecord("visits", buildCompletedVisit(rep, customer));
    const plan = { status: "planned", check_in_at: null, check_out_at: null };

    await expectOnlyValidAccepted("visits", visit, [
      { check_in_at: visit.check_in_at - 1 },
      { check_out_at: visit.check_out_at + 1 },
      plan,
    ]);
  });
});

describe("own profile", () => {
  test("takes every locale", async () => {
    const edits = [...LOCALES, null].map((locale) => ({ locale }));

    expect(await filterAccepted("profiles", rep, edits)).toEqual(edits);
  });

  test("takes no other edit", async () => {
    await expectOnlyValidAccepted("profiles", rep, [
      { locale: "xx" },
      { role: "admin" },
      { team_id: "south" },
      { active: false },
      { full_name: "Other" },
      { email: "other@example.com" },
      { invitation: "sent" },
      { anonymized: true },
    ]);
  });
});

describe("messages", () => {
  test("a forged or invalid field is denied", async () => {
    await expectOnlyValidAccepted("messages", buildMessage(rep), [
      { sender_id: "other" },
      { channel: "south" },
      { channel: null },
      { body: " " },
      { sent_at: Date.now() + 10 * MINUTE_MS },
      { sent_at: Date.now() - 10 * MINUTE_MS },
      { unknown_field: true },
    ]);
  });

  test.each(["x", "ñ", "語", "🍞"])("the body holds 2,000 times %s and no more", async (character) => {
    const body = character.repeat(LIMITS.messageLength);

    await expectOnlyValidAccepted("messages", buildMessage(rep, { body }), [{ body: body + character }]);
  });

  test("an admin posts in the channel of any team that exists", async () => {
    const admin = await server.insertRecord("profiles", buildProfile({ role: "admin" }));
    client = connectAs(admin);

    await expectOnlyValidAccepted("messages", buildMessage(admin, { channel: "south" }), [
      { channel: "east" },
      { channel: null },
    ]);
  });

  test("the sender can check that an id is unused", async () => {
    expect(await client.tryGet("messages", "missing")).toBe("allowed");
  });
});

describe("deletion requests", () => {
  test("a forged or invalid field is denied", async () => {
    await expectOnlyValidAccepted("deletionRequests", buildDeletionRequest(rep), [
      { user_id: "other" },
      { status: "done" },
      { requested_at: Date.now() - DAY_MS },
      { resolved_at: 1 },
      { note: "Approved" },
    ]);
  });

  test("a second request under another id is denied", async () => {
    expect(await client.trySet("deletionRequests", buildDeletionRequest(rep, { id: "second" }))).toBe(
      "denied",
    );
  });

  test.each([
    ["refused", "allowed"],
    ["open", "denied"],
    ["done", "denied"],
  ])("reopening a request with status %s is %s", async (status, expected) => {
    await server.insertRecord("deletionRequests", buildDeletionRequest(rep, { status }));

    expect(await client.trySet("deletionRequests", buildDeletionRequest(rep))).toBe(expected);
  });
});
