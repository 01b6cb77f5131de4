import { pick } from "es-toolkit";
import type { Records } from "../collections";
import type { ChangePolicy, EditableCollection, EditableFields } from "./change";
import { customerPolicy } from "./customer-policy";
import { orderPolicy } from "./order-policy";
import { taskPolicy } from "./task-policy";
import { visitPolicy } from "./visit-policy";

const POLICIES: { [C in EditableCollection]: ChangePolicy<C> } = {
  customers: customerPolicy,
  orders: orderPolicy,
  tasks: taskPolicy,
  visits: visitPolicy,
};

export function getPolicy<C extends EditableCollection>(collection: C): ChangePolicy<C> {
  return POLICIES[collection];
}

export function pickEditableFields<C extends EditableCollection>(
  collection: C,
  record: Records[C],
): EditableFields[C] {
  const fieldNames = Object.keys(getPolicy(collection).fieldsSchema.shape) as (keyof Records[C])[];
  return pick(record, fieldNames) as unknown as EditableFields[C];
}
