import { isEqual, mapValues } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import {
  createRedactor,
  type Collection,
  type FieldName,
  type Filter,
  type Profile,
  type Records,
} from "@domain";
import { updateRecords, type BulkUpdate } from "../lib/bulk-update";
import { updateAccount, type AccountStores } from "./profiles";

type TextFields<C extends Collection> = Omit<BulkUpdate<C>, "buildFields">;

/**
 * The free text in which anybody may have named a colleague. A customer's name, contact person and address
 * are not included: they describe the customer, so a match there is a namesake.
 */
const FREE_TEXT_FIELDS: { [C in Collection]: TextFields<C> }[Collection][] = [
  { collection: "activityEvents", filters: [["kind", "==", "task_done"]], fieldMask: ["entity_label"] },
  { collection: "customers", filters: [], fieldMask: ["notes"] },
  { collection: "deletionRequests", filters: [], fieldMask: ["note"] },
  { collection: "messages", filters: [], fieldMask: ["body"] },
  { collection: "orders", filters: [], fieldMask: ["mistake_note", "reject_reason"] },
  { collection: "syncEvents", filters: [["status", "==", "error"]], fieldMask: ["message"] },
  { collection: "tasks", filters: [], fieldMask: ["title", "notes"] },
  { collection: "teams", filters: [], fieldMask: ["name"] },
  { collection: "visits", filters: [], fieldMask: ["notes"] },
];

async function redactFreeText(database: Firestore, profile: Profile): Promise<void> {
  const redactText = createRedactor(profile);
  function buildFields(texts: object): object | null {
    const redactedTexts = mapValues(texts, (text: string | null) => text && redactText(text));
    return isEqual(redactedTexts, texts) ? null : redactedTexts;
  }
  await Promise.all(
    FREE_TEXT_FIELDS.map((fields) =>
      updateRecords(database, { ...(fields as TextFields<Collection>), buildFields }),
    ),
  );
}

function clearFields<C extends Collection>(
  database: Firestore,
  collection: C,
  filter: Filter<C>,
  emptyFields: Partial<Records[C]>,
): Promise<number> {
  return updateRecords(database, {
    collection,
    filters: [filter],
    fieldMask: Object.keys(emptyFields) as FieldName<C>[],
    buildFields: (fields) => (isEqual(fields, emptyFields) ? null : emptyFields),
  });
}

/**
 * Removes a user's Auth user, name, e-mail address, positions and message texts. Their records keep the
 * user's id, so orders and figures are unchanged, and customers and open work can still be handed over.
 */
export async function anonymizeUser(stores: AccountStores, userId: string): Promise<void> {
  const { database } = stores;
  // First, so that the user's phone cannot add data behind the scans.
  const profile = await updateAccount(stores, userId, { active: false });
  if (profile.anonymized) return;

  await clearFields(database, "messages", ["sender_id", "==", userId], { body: "" });
  await clearFields(database, "visits", ["rep_id", "==", userId], {
    check_in_lat: null,
    check_in_lng: null,
    check_out_lat: null,
    check_out_lng: null,
  });
  await redactFreeText(database, profile);
  await clearFields(database, "activityEvents", ["user_id", "==", userId], { lat: null, lng: null });

  // Last, because a repeat after a failure needs the name and the address to search for.
  await updateAccount(stores, userId, {
    full_name: "",
    email: "",
    locale: null,
    active: false,
    anonymized: true,
  });
}
