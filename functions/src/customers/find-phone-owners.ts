import { uniq } from "es-toolkit";
import { canAccess, getPhoneKey, RefusalError } from "@domain";
import type { CallableHandler } from "../lib/context";
import { getRecord, queryRecords } from "../lib/records";

export const findPhoneOwners: CallableHandler<"findPhoneOwners"> = async (
  { phone, owner_id, customer_id },
  { database, actor },
) => {
  const owner = owner_id === actor.id ? actor : await getRecord(database, "profiles", owner_id);
  if (owner === null || !canAccess(actor, { ownerId: owner.id, teamId: owner.team_id })) {
    throw new RefusalError("owner_unavailable");
  }

  const customers = await queryRecords(database, {
    collection: "customers",
    filters: [
      owner.team_id === null ? ["owner_id", "==", owner.id] : ["team_id", "==", owner.team_id],
      ["phone_key", "==", getPhoneKey(phone)],
      ["deleted_at", "==", null],
    ],
  });
  return uniq(customers.filter(({ id }) => id !== customer_id).map((customer) => customer.owner_id));
};
