import { getTargetId } from "@domain";
import { getRelativeMonth } from "../../support/dates";
import { setUpTestServer } from "../../support/jest-server";
import { buildCustomer, buildOrder, buildTask, buildVisit } from "../../support/records";
import { waitUntil } from "../../support/wait-until";

const server = setUpTestServer();

let admin;
let rep;

beforeEach(async () => {
  [admin, rep] = await Promise.all([server.createUser({ role: "admin" }), server.createUser()]);
});

function updateUser(caller, { id, full_name, role, team_id }, fields) {
  return server.callFunction(caller, "updateUser", { user_id: id, full_name, role, team_id, ...fields });
}

function setUserActive(user, active) {
  return server.callFunction(admin, "setUserActive", { user_id: user.id, active });
}

async function getTeamId(collection, { id }) {
  return (await server.getRecord(collection, id)).team_id;
}

describe("updateUser", () => {
  test("has set the claims by the time a listener sees the new profile", async () => {
    const observedClaims = [];
    const unsubscribe = server.database.doc(`profiles/${rep.id}`).onSnapshot(async () => {
      observedClaims.push((await server.auth.getUser(rep.id)).customClaims);
    });
    // The emulator can miss a write that races with the start of a listener.
    await waitUntil(() => expect(observedClaims).toHaveLength(1));

    await updateUser(admin, rep, { role: "manager", team_id: "south" });

    await waitUntil(() => expect(observedClaims[1]).toEqual({ role: "manager", team_id: "south" })).finally(
      unsubscribe,
    );
  });

  test("invalidates a token that has the former team", async () => {
    await updateUser(admin, rep, { team_id: "south" });

    await expect(server.callFunction(rep, "getServerTime", {})).rejects.toMatchObject({
      reason: "stale_token",
    });
  });

  test("moves the manager's name from the old team to the new one", async () => {
    const manager = await updateUser(admin, rep, { role: "manager" });

    await updateUser(admin, manager, { team_id: "south" });

    expect(await server.listRecords("teams")).toMatchObject([
      { id: "north", manager_id: null },
      { id: "south", manager_id: rep.id },
    ]);
  });

  test("refuses an unknown team", async () => {
    await expect(updateUser(admin, rep, { team_id: "west" })).rejects.toMatchObject({
      reason: "team_unavailable",
    });
  });
});

describe("a change of team", () => {
  test("moves customers, planned visits, unfinished tasks and drafts", async () => {
    const customer = await server.insertRecord("customers", buildCustomer(rep));
    const visit = await server.insertRecord("visits", buildVisit(rep, customer));
    const task = await server.insertRecord("tasks", buildTask(rep, { status: "in_progress" }));
    const draft = await server.insertRecord("orders", buildOrder(rep, customer));

    await updateUser(admin, rep, { team_id: "south" });

    expect(await server.getRecord("customers", customer.id)).toEqual({ ...customer, team_id: "south" });
    expect(await getTeamId("visits", visit)).toBe("south");
    expect(await getTeamId("tasks", task)).toBe("south");
    expect(await getTeamId("orders", draft)).toBe("south");
  });

  test("leaves submitted orders and past visits with the old team", async () => {
    const customer = await server.insertRecord("customers", buildCustomer(rep));
    const order = await server.insertRecord("orders", buildOrder(rep, customer, { status: "submitted" }));
    const visit = await server.insertRecord("visits", buildVisit(rep, customer, { status: "missed" }));

    await updateUser(admin, rep, { team_id: "south" });

    expect(await getTeamId("orders", order)).toBe("north");
    expect(await getTeamId("visits", visit)).toBe("north");
  });

  test("leaves a manager's draft for a rep's customer with that customer's team", async () => {
    const manager = await server.createUser({ role: "manager" });
    const draft = await server.insertRecord("orders", buildOrder(manager, buildCustomer(rep)));

    await updateUser(admin, manager, { team_id: "south" });

    expect(await getTeamId("orders", draft)).toBe("north");
  });

  test("moves current and future targets, but not past ones", async () => {
    const months = [-1, 0, 1].map((offset) => getRelativeMonth(offset));
    await server.insertRecords(
      "targets",
      months.map((month) => ({
        id: getTargetId(rep.id, month),
        rep_id: rep.id,
        team_id: "north",
        month,
        amount: 100,
      })),
    );

    await updateUser(admin, rep, { team_id: "south" });

    expect((await server.listRecords("targets")).map(({ team_id }) => team_id)).toEqual([
      "north",
      "south",
      "south",
    ]);
  });

  test("is completed by saving again after an interruption", async () => {
    const customer = await server.insertRecord("customers", buildCustomer(rep, { team_id: "south" }));

    await updateUser(admin, rep, {});

    expect(await getTeamId("customers", customer)).toBe("north");
  });

  test("leaves the customers of a new admin without a team in their team", async () => {
    const customer = await server.insertRecord("customers", buildCustomer(rep));

    await updateUser(admin, rep, { role: "admin", team_id: null });

    expect(await getTeamId("customers", customer)).toBe("north");
  });
});

describe("setUserActive", () => {
  test("stops a deactivated user from signing in", async () => {
    await setUserActive(rep, false);

    await expect(server.fetchIdToken(rep)).rejects.toThrow("USER_DISABLED");
  });

  test("invalidates the unexpired token of a deactivated user", async () => {
    await setUserActive(rep, false);

    await expect(server.callFunction(rep, "getServerTime", {})).rejects.toMatchObject({
      reason: "account_inactive",
    });
  });

  test("lets a reactivated user work with the same password", async () => {
    await setUserActive(rep, false);
    await setUserActive(rep, true);

    const idToken = await server.fetchIdToken(rep);
    expect(await server.callFunction({ idToken }, "getServerTime", {})).toEqual(expect.any(Number));
  });

  test("deactivates a user who deleted their own Auth user", async () => {
    await server.auth.deleteUser(rep.id);

    expect(await setUserActive(rep, false)).toMatchObject({ active: false });
  });
});

describe("the last admin", () => {
  const DEMOTION = { role: "rep", team_id: "north" };

  test("cannot be demoted", async () => {
    await expect(updateUser(admin, admin, DEMOTION)).rejects.toMatchObject({ reason: "last_admin" });
  });

  test.each([
    ["is deactivated", { active: false }],
    ["has never signed in", { invitation: "sent" }],
  ])("cannot be deactivated while the other admin %s", async (_, fields) => {
    await server.createUser({ role: "admin", ...fields });

    await expect(setUserActive(admin, false)).rejects.toMatchObject({ reason: "last_admin" });
  });

  test("remains, in profile and claims, when two admins demote each other concurrently", async () => {
    const otherAdmin = await server.createUser({ role: "admin" });

    await Promise.allSettled([
      updateUser(admin, otherAdmin, DEMOTION),
      updateUser(otherAdmin, admin, DEMOTION),
    ]);

    const adminProfiles = await server.listRecords("profiles", ["role", "==", "admin"]);
    const { users } = await server.auth.listUsers();
    expect(adminProfiles).toHaveLength(1);
    expect(users.filter((user) => user.customClaims.role === "admin")).toMatchObject([
      { uid: adminProfiles[0].id },
    ]);
  });
});
