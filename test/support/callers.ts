import { mapValues, zipObject } from "es-toolkit";
import type { Profile } from "@domain";
import { buildProfile } from "./records";
import type { TestServer } from "./test-server";

/** The columns of the access tables, named by their relation to a record that `owner` owns. */
const CALLER_PROFILES = {
  noProfile: { role: "admin" },
  deactivated: { role: "admin", active: false },
  staleClaims: { role: "admin" },
  owner: {},
  teammate: {},
  ownManager: { role: "manager" },
  otherManager: { role: "manager", team_id: "south" },
  admin: { role: "admin" },
} satisfies Record<string, Partial<Profile>>;

/** Each caller's role and team are those of their token. */
export type Callers = Record<keyof typeof CALLER_PROFILES, Profile> & { signedOut: null };
export type CallerName = keyof Callers;

export const ALL_STAFF: CallerName[] = ["owner", "teammate", "ownManager", "otherManager", "admin"];
export const OWNER_AND_SUPERVISORS: CallerName[] = ["owner", "ownManager", "admin"];

/** The three invalid callers hold an admin's claims, so only the profile check can stop them. */
export async function insertCallers(server: TestServer): Promise<Callers> {
  const { noProfile, staleClaims, ...others } = mapValues(CALLER_PROFILES, (fields) => buildProfile(fields));
  const demotedProfile: Profile = { ...staleClaims, role: "rep", team_id: "north" };
  await server.insertRecords("profiles", [demotedProfile, ...Object.values(others)]);
  return { signedOut: null, noProfile, staleClaims, ...others };
}

/** Runs `getOutcome` for one caller at a time. */
export async function collectOutcomes<Outcome>(
  callers: Callers,
  getOutcome: (caller: Profile | null) => Promise<Outcome>,
): Promise<Record<CallerName, Outcome>> {
  const outcomes = [];
  for (const caller of Object.values(callers)) outcomes.push(await getOutcome(caller));
  return zipObject(Object.keys(callers) as CallerName[], outcomes);
}

export function listAllowedCallers(outcomes: Record<CallerName, string>): CallerName[] {
  return (Object.keys(outcomes) as CallerName[]).filter((name) => outcomes[name] === "allowed");
}
