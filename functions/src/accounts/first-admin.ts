import { COMPANY_ID, type CompanyFields, type NewUser } from "@domain";
import { updateRecord } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { createAccount } from "./create-account";
import { ADMINS_QUERY, type AccountStores } from "./profiles";

/**
 * Creates the company and its first admin, and returns the admin's password link. Throws once an admin
 * exists, unless an interrupted call for the same address left it.
 */
export async function createFirstAdmin(
  stores: AccountStores,
  company: CompanyFields,
  admin: Pick<NewUser, "full_name" | "email">,
): Promise<string> {
  await runTransaction(stores.database, async (transaction) => {
    const admins = await transaction.queryRecords(ADMINS_QUERY);
    if (admins.some(({ email, invitation }) => email !== admin.email || invitation !== "unsent")) {
      throw new Error("The project already has an admin, who can invite more users in the app");
    }
    transaction.setRecord("settings", { id: COMPANY_ID, ...company });
  });

  const { id } = await createAccount(stores, { ...admin, role: "admin", team_id: null }, Date.now());
  const passwordLink = await stores.auth.generatePasswordResetLink(admin.email);
  await updateRecord(stores.database, "profiles", id, { invitation: "sent" });
  return passwordLink;
}
