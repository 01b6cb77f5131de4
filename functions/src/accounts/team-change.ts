import { getDayKey, getMonthKey, getOpenWorkQuery, type Profile } from "@domain";
import { updateRecords } from "../lib/bulk-update";
import type { CallContext } from "../lib/context";
import { getCompany } from "../lib/records";
import { propagateProfile } from "./profiles";

type TeamField = Pick<Profile, "team_id">;

async function moveWorkToTeam({ database, now }: CallContext, user: Profile): Promise<void> {
  const { team_id } = user;
  // The work of an admin without a team stays in its team, where a manager can still read it.
  if (team_id === null) return;

  const buildTeamField = (record: TeamField): TeamField | null =>
    record.team_id === team_id ? null : { team_id };

  const ownCustomerIds = new Set<string>();
  await updateRecords(database, {
    ...getOpenWorkQuery("customers", user, user.id),
    fieldMask: ["id", "team_id"],
    buildFields(customer) {
      ownCustomerIds.add(customer.id);
      return buildTeamField(customer);
    },
  });

  // An order belongs to its customer's team, so a draft for a former colleague's customer stays behind.
  await updateRecords(database, {
    ...getOpenWorkQuery("orders", user, user.id),
    fieldMask: ["customer_id", "team_id"],
    buildFields: (draft) => (ownCustomerIds.has(draft.customer_id) ? buildTeamField(draft) : null),
  });

  for (const collection of ["visits", "tasks"] as const) {
    await updateRecords(database, {
      ...getOpenWorkQuery(collection, user, user.id),
      fieldMask: ["team_id"],
      buildFields: buildTeamField,
    });
  }

  const { time_zone: timeZone } = await getCompany(database);
  const currentMonth = getMonthKey(getDayKey(now, timeZone));
  await updateRecords(database, {
    collection: "targets",
    filters: [["rep_id", "==", user.id]],
    fieldMask: ["month", "team_id"],
    buildFields: (target) => (target.month >= currentMonth ? buildTeamField(target) : null),
  });
}

/** Moves a user's customers, open work, and current and future targets to the team in their profile. */
export function syncWorkTeam(context: CallContext, userId: string): Promise<void> {
  return propagateProfile(context.database, userId, (profile) => moveWorkToTeam(context, profile));
}
