import { COMPANY_CHANNEL, COMPANY_ID } from "@domain";
import { setUpTestServer } from "../../support/jest-server";
import { buildCustomer, buildOrder } from "../../support/records";

const server = setUpTestServer();

let admin;

beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
});

function insertOrder(status) {
  return server.insertRecord(
    "orders",
    buildOrder(admin, buildCustomer(admin, { team_id: "south" }), { status }),
  );
}

describe("updateCompany", () => {
  const FIELDS = { name: "Northwind", currency: "USD", time_zone: "UTC" };

  test("changes the currency and time zone while there are only drafts", async () => {
    await insertOrder("draft");

    await server.callFunction(admin, "updateCompany", {
      ...FIELDS,
      currency: "eur",
      time_zone: "Europe/Madrid",
    });

    expect(await server.getRecord("settings", COMPANY_ID)).toMatchObject({
      currency: "EUR",
      time_zone: "Europe/Madrid",
    });
  });

  test.each([{ currency: "EUR" }, { time_zone: "Europe/Madrid" }])(
    "refuses %j after an order is submitted",
    async (fields) => {
      await insertOrder("submitted");

      await expect(
        server.callFunction(admin, "updateCompany", { ...FIELDS, ...fields }),
      ).rejects.toMatchObject({ reason: "company_locked" });
    },
  );

  test("renames the company after an order is submitted", async () => {
    await insertOrder("submitted");

    expect(await server.callFunction(admin, "updateCompany", FIELDS)).toMatchObject({ name: "Northwind" });
  });
});

describe("getCompanyOptions", () => {
  test("names the currencies in the requested locale", async () => {
    const options = await server.callFunction(admin, "getCompanyOptions", { locale: "es" });

    expect(options.currency).toContainEqual({ value: "MXN", label: "MXN · peso mexicano" });
  });
});

describe("saveTeam", () => {
  test("creates one team when it is repeated", async () => {
    await server.callFunction(admin, "saveTeam", { team_id: "west", name: "West" });
    await server.callFunction(admin, "saveTeam", { team_id: "west", name: "West" });

    expect(await server.listRecords("teams", ["name", "==", "West"])).toEqual([
      { id: "west", name: "West", manager_id: null },
    ]);
  });

  test("keeps the manager of a renamed team", async () => {
    const team = await server.insertRecord("teams", { id: "west", name: "West", manager_id: "manager" });

    await server.callFunction(admin, "saveTeam", { team_id: "west", name: "Coast" });

    expect(await server.getRecord("teams", "west")).toEqual({ ...team, name: "Coast" });
  });

  test("refuses another team's name in any case", async () => {
    await expect(
      server.callFunction(admin, "saveTeam", { team_id: "west", name: " NORTH " }),
    ).rejects.toMatchObject({ reason: "team_name_taken" });
  });

  test("refuses the company channel's id", async () => {
    await expect(
      server.callFunction(admin, "saveTeam", { team_id: COMPANY_CHANNEL, name: "West" }),
    ).rejects.toMatchObject({ reason: "invalid_input" });
  });
});

describe("deleteTeam", () => {
  test("deletes an unused team", async () => {
    await server.callFunction(admin, "deleteTeam", { team_id: "south" });

    expect(await server.getRecord("teams", "south")).toBeNull();
  });

  test.each([
    ["a member", () => server.createUser({ team_id: "south" })],
    ["a past order", () => insertOrder("delivered")],
  ])("refuses a team with %s", async (_, insertRecord) => {
    await insertRecord();

    await expect(server.callFunction(admin, "deleteTeam", { team_id: "south" })).rejects.toMatchObject({
      reason: "team_in_use",
    });
  });
});
