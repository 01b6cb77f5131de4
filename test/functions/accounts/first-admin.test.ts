import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { COMPANY_ID } from "@domain";
import { createFirstAdmin } from "../../../functions/src/accounts/first-admin";
import { clearEmulators } from "../../emulator/admin";
import { PROJECT_ID } from "../../emulator/suite";
import { setUpTestServer } from "../../support/jest-server";
import { buildProfile } from "../../support/records";

const server = setUpTestServer();

const COMPANY = { name: "Northwind", currency: "EUR", time_zone: "Europe/Madrid" };
const ADMIN = { full_name: "Ada Admin", email: "ada@example.com" };

function runCommand(overrides) {
  const options = {
    project: PROJECT_ID,
    name: ADMIN.full_name,
    email: ADMIN.email,
    company: COMPANY.name,
    currency: COMPANY.currency,
    "time-zone": COMPANY.time_zone,
    ...overrides,
  };
  const commandArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  // Jest's copy of the environment holds the emulator addresses.
  return promisify(execFile)("npm", ["run", "create-first-admin", "--", ...commandArguments], {
    env: process.env,
  });
}

beforeEach(() => clearEmulators(server.ports));

describe("npm run create-first-admin", () => {
  test("creates the company and the admin, and prints a password link", async () => {
    const { stdout } = await runCommand();

    expect(await server.getRecord("settings", COMPANY_ID)).toMatchObject(COMPANY);
    expect(await server.listRecords("profiles")).toMatchObject([{ ...ADMIN, role: "admin", active: true }]);
    expect((await server.auth.getUserByEmail(ADMIN.email)).customClaims).toEqual({
      role: "admin",
      team_id: null,
    });
    expect(stdout).toContain("oobCode=");
  });

  test("names the invalid options", async () => {
    await expect(runCommand({ currency: "EUE", "time-zone": "Madrid" })).rejects.toMatchObject({
      stderr: expect.stringContaining("Missing or invalid: --currency, --time-zone"),
    });
  });
});

describe("createFirstAdmin", () => {
  test("refuses once an admin exists, and changes nothing", async () => {
    await createFirstAdmin(server, COMPANY, ADMIN);

    await expect(createFirstAdmin(server, { ...COMPANY, name: "Other" }, ADMIN)).rejects.toThrow(
      "already has an admin",
    );
    expect(await server.getRecord("settings", COMPANY_ID)).toMatchObject(COMPANY);
  });

  test("completes a call that was interrupted before the claims were set", async () => {
    await server.insertRecord("profiles", buildProfile({ ...ADMIN, role: "admin", invitation: "unsent" }));

    await createFirstAdmin(server, COMPANY, ADMIN);

    expect((await server.auth.getUserByEmail(ADMIN.email)).customClaims).toMatchObject({ role: "admin" });
  });
});
