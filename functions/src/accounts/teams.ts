import { compact, uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { foldText, OWNER_FIELDS, RefusalError, type OwnedCollection, type Profile } from "@domain";
import type { CallableHandler } from "../lib/context";
import { queryRecords, updateRecord } from "../lib/records";
import { runTransaction, type ServerTransaction } from "../lib/transaction";

const TEAM_COLLECTIONS = ["profiles", ...(Object.keys(OWNER_FIELDS) as OwnedCollection[])] as const;

export async function assertTeamExists(transaction: ServerTransaction, teamId: string | null): Promise<void> {
  if (teamId !== null && !(await transaction.getRecord("teams", teamId))) {
    throw new RefusalError("team_unavailable");
  }
}

/** Recomputes `manager_id` for each team that one of `profiles` manages. */
export async function syncTeamManagers(database: Firestore, profiles: readonly Profile[]): Promise<void> {
  const teamIds = profiles.filter(({ role }) => role === "manager").map(({ team_id }) => team_id);
  for (const teamId of uniq(compact(teamIds))) {
    const [manager] = await queryRecords(database, {
      collection: "profiles",
      filters: [
        ["team_id", "==", teamId],
        ["role", "==", "manager"],
        ["active", "==", true],
      ],
      limit: 1,
    });
    await updateRecord(database, "teams", teamId, { manager_id: manager?.id ?? null });
  }
}

export const saveTeam: CallableHandler<"saveTeam"> = ({ team_id, name }, { database }) =>
  runTransaction(database, async (transaction) => {
    const teams = await transaction.queryRecords({ collection: "teams", filters: [] });
    if (teams.some((other) => other.id !== team_id && foldText(other.name) === foldText(name))) {
      throw new RefusalError("team_name_taken");
    }
    const team = { id: team_id, manager_id: null, ...teams.find(({ id }) => id === team_id), name };
    transaction.setRecord("teams", team);
    return team;
  });

/** Only a team that no record names can be deleted, because reports look its name up. */
export const deleteTeam: CallableHandler<"deleteTeam"> = ({ team_id }, { database }) =>
  runTransaction(database, async (transaction) => {
    for (const collection of TEAM_COLLECTIONS) {
      const records = await transaction.queryRecords({
        collection,
        filters: [["team_id", "==", team_id]],
        limit: 1,
      });
      if (records.length > 0) throw new RefusalError("team_in_use");
    }
    transaction.deleteRecord("teams", team_id);
  });
