import { getMonthKey, type DayKey, type MonthKey } from "@domain";
import { compact, countBy, uniq, without } from "es-toolkit";
import { writeAuthUser } from "../../functions/src/accounts/auth-user";
import { rebuildMonthFigures } from "../../functions/src/figures/rebuild-month";
import { getCounterReference, type OrderCounter } from "../../functions/src/orders/counter";
import type { TestServer } from "../../test/support/test-server";
import type { CompanyRecords, GeneratedCollection } from "./generate-company";

function listCountedMonths(records: { day: DayKey | null }[]): MonthKey[] {
  return compact(records.map((record) => record.day)).map(getMonthKey);
}

/**
 * Writes `company` to empty emulators, with its order counters, its figures and an account for each profile.
 * It needs no triggers, and should run without them: each write would queue one.
 */
export async function storeCompany(
  server: TestServer,
  company: CompanyRecords,
  password: string,
): Promise<void> {
  for (const profile of company.profiles) {
    await server.auth.createUser({ uid: profile.id, email: profile.email, password });
    await writeAuthUser(server.auth, profile);
  }
  for (const collection of without(Object.keys(company) as GeneratedCollection[], "settings")) {
    await server.insertRecords(collection, company[collection]);
  }

  const orderCountsByMonth = countBy(listCountedMonths(company.orders), (month) => month);
  for (const [month, sequence] of Object.entries(orderCountsByMonth)) {
    await getCounterReference(server.database, month).set({ sequence } satisfies OrderCounter);
  }
  for (const month of uniq(listCountedMonths([...company.orders, ...company.visits, ...company.tasks]))) {
    await rebuildMonthFigures(server.database, month);
  }
  // Written last, because its presence tells `npm run dev` that the seed is complete.
  await server.insertRecords("settings", company.settings);
}
