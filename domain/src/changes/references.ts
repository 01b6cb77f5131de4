import { pickBy } from "es-toolkit";
import { OWNER_FIELDS } from "../collections";
import { idSchema } from "../fields";
import type { Change, EditableCollection } from "./change";

interface References {
  customerId: string | undefined;
  ownerId: string | undefined;
}

/** The ids of the other records that the edited fields name. */
export function getReferences(change: Change): References {
  const fields: Record<string, unknown> = change.fields;
  return {
    customerId: idSchema.safeParse(fields.customer_id).data,
    ownerId: idSchema.safeParse(fields[OWNER_FIELDS[change.collection]]).data,
  };
}

/** Returns `change` with the customer and the owner that `correction` names, if it names any. */
export function correctReferences<C extends EditableCollection>(
  change: Change<C>,
  correction: Change<C>,
): Change<C> {
  const fieldNames: PropertyKey[] = ["customer_id", OWNER_FIELDS[change.collection]];
  const references = pickBy(correction.fields, (_value, name) => fieldNames.includes(name));
  return { ...change, fields: { ...change.fields, ...references } };
}
