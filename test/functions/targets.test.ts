import { LIMITS } from "@domain";
import { testCallableAccess } from "../support/callable-table";
import { setUpTestServer } from "../support/jest-server";
import { buildProfile } from "../support/records";

const server = setUpTestServer();
const MONTH = "2027-01";

testCallableAccess(server, [
  {
    name: "setTargets",
    arrangeInput: ({ owner }) => ({ month: MONTH, edits: [{ rep_id: owner.id, amount: 100 }] }),
    allowed: ["admin"],
  },
]);

describe("setTargets", () => {
  let admin;
  beforeEach(async () => {
    admin = await server.createUser({ role: "admin" });
    await server.insertRecords("profiles", [
      buildProfile({ id: "ana" }),
      buildProfile({ id: "ben", team_id: "south" }),
      buildProfile({ id: "deactivated", active: false }),
      buildProfile({ id: "manager", role: "manager" }),
    ]);
  });

  function setTargets(amounts: Record<string, number | null>, month = MONTH) {
    const edits = Object.entries(amounts).map(([rep_id, amount]) => ({ rep_id, amount }));
    return server.callFunction(admin, "setTargets", { month, edits });
  }

  test("stores one target per rep, under the rep's team, when it is repeated", async () => {
    await setTargets({ ana: 100, ben: 900 });
    await setTargets({ ana: 100, ben: 900 });

    expect(await server.listRecords("targets")).toEqual([
      { id: "ana_2027-01", rep_id: "ana", team_id: "north", month: MONTH, amount: 100 },
      { id: "ben_2027-01", rep_id: "ben", team_id: "south", month: MONTH, amount: 900 },
    ]);
  });

  test("removes only the named rep's target of the named month", async () => {
    await setTargets({ ana: 100, ben: 900 });
    await setTargets({ ana: 200 }, "2027-02");

    await setTargets({ ana: null });

    expect((await server.listRecords("targets")).map(({ id }) => id)).toEqual(["ana_2027-02", "ben_2027-01"]);
  });

  test("leaves a corrected target in the team that the rep has since left", async () => {
    await setTargets({ ana: 100 });
    await server.insertRecord("profiles", buildProfile({ id: "ana", team_id: "south" }));

    await setTargets({ ana: 150 });

    expect(await server.listRecords("targets")).toMatchObject([{ team_id: "north", amount: 150 }]);
  });

  test.each(["missing", "deactivated", "manager"])("stores nothing when one profile is %s", async (id) => {
    await expect(setTargets({ ana: 100, [id]: 100 })).rejects.toMatchObject({ reason: "owner_unavailable" });

    expect(await server.listRecords("targets")).toEqual([]);
  });

  test.each([0, 10.5, LIMITS.amountCents + 1])("refuses the amount %d", async (amount) => {
    await expect(setTargets({ ana: amount })).rejects.toMatchObject({ reason: "invalid_input" });
  });
});
