import { randomUUID } from "node:crypto";
import { COMPANY_CHANNEL, getScopeFilters, OWNER_FIELDS } from "@domain";
import {
  ALL_STAFF,
  collectOutcomes,
  insertCallers,
  listAllowedCallers,
  OWNER_AND_SUPERVISORS,
} from "../support/callers";
import { setUpTestServer } from "../support/jest-server";
import {
  buildCustomer,
  buildDeletionRequest,
  buildMessage,
  buildOrder,
  buildProduct,
  buildProfile,
  buildTask,
  buildVisit,
} from "../support/records";
import { setUpRulesClients } from "../support/rules-client";

const server = setUpTestServer();
const connectAs = setUpRulesClients(server);

const OWNER = ["owner"];

/** `buildRecord` gives a valid record of the owner. An operation that a row omits is denied to everybody. */
function defineRow(collection, buildRecord, access, options = {}) {
  const { read = [], get = read, list = read, create = [], update = [] } = access;
  return { title: collection, collection, buildRecord, expected: { get, list, create, update }, ...options };
}

function defineEditableRow(collection, buildRecord) {
  return defineRow(collection, buildRecord, { read: OWNER_AND_SUPERVISORS, create: OWNER, update: OWNER });
}

function defineDerivedRow(collection) {
  const buildRecord = ({ id, team_id }) => ({ id: randomUUID(), [OWNER_FIELDS[collection]]: id, team_id });
  return defineRow(collection, buildRecord, { read: OWNER_AND_SUPERVISORS });
}

function defineChannelRow(channel, read) {
  const options = { title: `messages in channel ${channel}`, getFilters: () => [["channel", "==", channel]] };
  return defineRow("messages", (owner) => buildMessage(owner, { channel }), { read, create: OWNER }, options);
}

function buildEmptyRecord() {
  return { id: randomUUID() };
}

const ROWS = [
  defineEditableRow("customers", (owner) => buildCustomer(owner)),
  defineEditableRow("tasks", (owner) => buildTask(owner)),
  defineEditableRow("visits", buildVisit),
  defineEditableRow("orders", buildOrder),
  defineDerivedRow("activityEvents"),
  defineDerivedRow("figures"),
  defineDerivedRow("targets"),
  defineChannelRow(COMPANY_CHANNEL, ALL_STAFF),
  defineChannelRow("north", ["owner", "teammate", "ownManager", "admin"]),
  defineRow(
    "deletionRequests",
    (owner) => buildDeletionRequest(owner),
    { read: ["owner", "admin"], create: OWNER },
    { getFilters: (owner) => [["user_id", "==", owner.id]] },
  ),
  defineRow("profiles", (owner) => owner, { read: ALL_STAFF, update: OWNER }),
  defineRow("products", () => buildProduct(), { read: ALL_STAFF }),
  defineRow("teams", buildEmptyRecord, { read: ALL_STAFF }),
  defineRow("settings", buildEmptyRecord, { read: ALL_STAFF }),
  defineRow("syncEvents", buildEmptyRecord, { read: ["admin"] }),
  defineRow("tombstones", buildEmptyRecord, { get: ALL_STAFF }),
  defineRow("visitLocks", ({ id }) => ({ id, visit_id: null }), { get: OWNER }),
  defineRow("counters", buildEmptyRecord, {}),
  defineRow("recordKeys", buildEmptyRecord, {}),
];

describe.each(ROWS)("$title", ({ collection, buildRecord, getFilters, expected }) => {
  let callers, record;

  beforeEach(async () => {
    callers = await insertCallers(server);
    const customer = await server.insertRecord("customers", buildCustomer(callers.owner));
    record = await server.insertRecord(collection, buildRecord(callers.owner, customer));
  });

  async function findAllowedCallers(attempt) {
    return listAllowedCallers(await collectOutcomes(callers, (caller) => attempt(connectAs(caller))));
  }

  function getListFilters({ owner, ownManager }) {
    if (collection in OWNER_FIELDS) return getScopeFilters(collection, ownManager, { ownerId: owner.id });
    return getFilters?.(owner);
  }

  test("get", async () => {
    expect(await findAllowedCallers((client) => client.tryGet(collection, record.id))).toEqual(expected.get);
  });

  test("list", async () => {
    const filters = getListFilters(callers);

    expect(await findAllowedCallers((client) => client.tryList(collection, filters))).toEqual(expected.list);
  });

  test("create", async () => {
    const allowedCallers = await findAllowedCallers(async (client) => {
      await server.database.collection(collection).doc(record.id).delete();
      return client.trySet(collection, record);
    });

    expect(allowedCallers).toEqual(expected.create);
  });

  test("update", async () => {
    expect(await findAllowedCallers((client) => client.trySet(collection, record))).toEqual(expected.update);
  });

  test("delete", async () => {
    expect(await findAllowedCallers((client) => client.tryDelete(collection, record.id))).toEqual([]);
  });
});

describe.each(Object.keys(OWNER_FIELDS))("reading %s", (collection) => {
  async function findAllowedCallers(attempt) {
    return listAllowedCallers(await collectOutcomes(await insertCallers(server), attempt));
  }

  test("a missing record is readable by all staff", async () => {
    expect(await findAllowedCallers((caller) => connectAs(caller).tryGet(collection, "missing"))).toEqual(
      ALL_STAFF,
    );
  });

  test("a query without filters is for admins only", async () => {
    expect(await findAllowedCallers((caller) => connectAs(caller).tryList(collection))).toEqual(["admin"]);
  });

  test.each([
    ["widest", () => ({})],
    ["own", (caller) => ({ ownerId: caller.id })],
  ])("a query with the caller's %s scope is allowed", async (_, getScope) => {
    const allowedCallers = await findAllowedCallers((caller) =>
      connectAs(caller).tryList(
        collection,
        caller ? getScopeFilters(collection, caller, getScope(caller)) : [],
      ),
    );

    expect(allowedCallers).toEqual(ALL_STAFF);
  });
});

describe.each([
  ["deactivated", { active: false }],
  ["promoted", { role: "manager" }],
  ["moved to another team", { team_id: "south" }],
])("a rep with a token from before being %s", (_, profileFields) => {
  let rep;

  beforeEach(async () => {
    rep = buildProfile();
    await server.insertRecord("profiles", { ...rep, ...profileFields });
  });

  test("reads their own profile", async () => {
    expect(await connectAs(rep).tryGet("profiles", rep.id)).toBe("allowed");
  });

  test("cannot read their own record", async () => {
    const task = await server.insertRecord("tasks", buildTask(rep));

    expect(await connectAs(rep).tryGet("tasks", task.id)).toBe("denied");
  });

  test("cannot write their own record", async () => {
    expect(await connectAs(rep).trySet("tasks", buildTask(rep))).toBe("denied");
  });
});

test("a manager without a team cannot read a record without a team", async () => {
  const manager = await server.insertRecord("profiles", buildProfile({ role: "manager", team_id: null }));
  const task = await server.insertRecord("tasks", buildTask(buildProfile({ role: "admin" })));

  expect(await connectAs(manager).tryGet("tasks", task.id)).toBe("denied");
});
