import { OWNER_FIELDS } from "../collections";
import { idSchema } from "../fields";
import type { Change } from "./change";

export interface References {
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
