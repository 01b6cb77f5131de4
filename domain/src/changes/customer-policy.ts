import { customerFieldsSchema } from "../records/customer";
import { RefusalError } from "../refusal";
import { foldText } from "../search";
import type { ChangePolicy } from "./change";
import { requireOwner } from "./ownership";

export const customerPolicy: ChangePolicy<"customers"> = {
  fieldsSchema: customerFieldsSchema,
  defaultFields: {
    type: "retailer",
    contact_person: "",
    area: "",
    address: "",
    lat: null,
    lng: null,
    notes: "",
  },
  getLabel: (customer) => customer.name,

  buildRecord(fields, metadata, context) {
    const { current } = context;
    const editedFields = { ...metadata, ...fields, sort_key: foldText(fields.name) };
    if (current === null) {
      const { team_id } = requireOwner(context);
      return {
        ...editedFields,
        team_id,
        code: null,
        last_visit_at: null,
        last_order: null,
        deleted_at: null,
      };
    }
    if (current.deleted_at !== null) throw new RefusalError("record_deleted");
    // Only a handover changes the owner, because the customer's open work has to move too.
    return { ...current, ...editedFields, owner_id: current.owner_id };
  },
};
