import type { Profile } from "@domain";
import { clearEmulators } from "../../test/emulator/admin";
import { runWithoutTriggers } from "../../test/emulator/triggers";
import type { TestServer } from "../../test/support/test-server";
import type { Login } from "../settings";
import { createContext, type CompanyOptions } from "./context";
import { generateCompany, type CompanyRecords } from "./generate-company";
import { generateStaff } from "./staff";
import { storeCompany } from "./store-company";

export const DEMO_PASSWORD = "roundbook-demo";

export function getDemoOptions(): CompanyOptions {
  return {
    seed: 1,
    now: Date.now(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    teamCount: 2,
    repsPerTeam: 4,
    customersPerRep: 36,
    productCount: 40,
    pastDayCount: 42,
    futureDayCount: 5,
    visitsPerDay: 6,
    ordersPerDay: 3,
    tasksPerDay: 2,
  };
}

/** Replaces all data of a running suite with the demo company. */
export async function seedDemoCompany(server: TestServer, password: string): Promise<CompanyRecords> {
  const company = generateCompany(getDemoOptions());
  await runWithoutTriggers(server, async () => {
    await clearEmulators(server.ports);
    await storeCompany(server, company, password);
  });
  return company;
}

function buildLogin({ full_name, email }: Profile, description: string): Login {
  return { name: full_name, description, email, password: DEMO_PASSWORD };
}

export function listDemoLogins(): Login[] {
  const { admin, teams, newRep } = generateStaff(createContext(getDemoOptions()));
  const teamLogins = teams.flatMap(({ team, manager, reps }) => [
    buildLogin(manager, `Manager, ${team.name}`),
    ...reps.map((rep) => buildLogin(rep, `Rep, ${team.name}`)),
    ...(newRep.team_id === team.id ? [buildLogin(newRep, `New rep, ${team.name}`)] : []),
  ]);
  return [buildLogin(admin, "Admin"), ...teamLogins];
}
