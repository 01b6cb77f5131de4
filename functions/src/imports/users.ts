import {
  foldText,
  type ImportDefaults,
  type ImportRow,
  type NewUser,
  type Profile,
  type Team,
} from "@domain";
import { createAccount } from "../accounts/create-account";
import { updateUser } from "../accounts/users";
import type { CallContext } from "../lib/context";
import { queryRecords } from "../lib/records";
import { planRows, requireValue, RowError, type Importer, type ImportPolicy, type RowPlan } from "./plan";
import { queryByValues } from "./query-by-values";

/** A new user's `id` is empty until the account is created. */
type ImportedUser = NewUser & Pick<Profile, "id" | "active">;

function buildPolicy(actor: Profile, teams: Team[], defaults: ImportDefaults): ImportPolicy<ImportedUser> {
  function resolveTeamId(row: ImportRow, current: ImportedUser | null): string | null {
    const { team: value } = row;
    if (value === undefined) {
      return current ? current.team_id : (teams.find(({ id }) => id === defaults.team_id)?.id ?? null);
    }
    const team = teams.find(({ name }) => foldText(name) === foldText(value));
    if (!team) throw new RowError({ field: "team", value, cause: "team_unknown" });
    return team.id;
  }

  return {
    kind: "users",
    buildRecord(row, current) {
      if (current?.active === false) throw new RowError({ cause: "user_inactive" });
      const role = row.role ?? current?.role ?? defaults.role ?? "rep";
      const teamId = resolveTeamId(row, current);
      // New claims would invalidate the token with which the remaining chunks are sent.
      if (current?.id === actor.id && (role !== actor.role || teamId !== actor.team_id)) {
        throw new RowError({ cause: "own_account" });
      }
      return {
        id: current?.id ?? "",
        active: true,
        email: requireValue("email", row.email),
        full_name: requireValue("full_name", row.full_name ?? current?.full_name),
        role,
        team_id: role === "admin" ? teamId : requireValue("team", teamId),
      };
    },
    getLabel: (user) => user.full_name,
    getValues: ({ full_name, role, team_id }) => ({ full_name, role, team: team_id }),
  };
}

export function createUserImporter(context: CallContext, defaults: ImportDefaults): Importer {
  const { database, actor, now } = context;

  async function previewRows(rows: ImportRow[]): Promise<RowPlan<ImportedUser>[]> {
    const emails = rows.map(({ email }) => email);
    const [teams, profiles] = await Promise.all([
      queryRecords(database, { collection: "teams", filters: [] }),
      queryByValues(database, { collection: "profiles", filters: [] }, "email", emails),
    ]);
    return planRows(buildPolicy(actor, teams, defaults), rows, profiles);
  }

  return {
    previewRows,
    async writeRows(rows) {
      const plans = await previewRows(rows);
      for (const { current, record } of plans) {
        if (record === null) continue;
        const { full_name, role, team_id } = record;
        // Also for an unchanged user, because the row may be the retry of an interrupted change of team.
        if (current) await updateUser({ user_id: current.id, full_name, role, team_id }, context);
        else await createAccount(context, record, now);
      }
      return plans;
    },
  };
}
