import { union } from "es-toolkit";
import { DAY_MS, type Instant } from "../calendar";
import { getOwnership, OWNER_FIELDS, type Records } from "../collections";
import { canAccess } from "../permissions";
import type { Customer } from "../records/customer";
import type { EditableRecord } from "../records/editable-record";
import { RefusalError } from "../refusal";
import type { ChangeContext, ChangeEnvironment, EditableCollection, Owner } from "./change";

const HANDOVER_GRACE_PERIOD_MS = 30 * DAY_MS;

/** The fields to store, beside the new owner and team, whenever a record changes owner. */
export function buildHandoverFields<C extends EditableCollection>(
  collection: C,
  record: Records[C],
  now: Instant,
): Pick<EditableRecord, "former_owner_ids" | "handed_over_at"> {
  const { ownerId } = getOwnership(collection, record);
  return { former_owner_ids: union(record.former_owner_ids, [ownerId]), handed_over_at: now };
}

/** Gives open work to its customer's owner, if the customer was handed over while the change was queued. */
export function followCustomer<C extends EditableCollection>(
  collection: C,
  record: Records[C],
  { actor, customer, now }: ChangeContext<C>,
): Records[C] {
  if (customer === null || canAccess(actor, getOwnership("customers", customer))) return record;
  return {
    ...record,
    ...buildHandoverFields(collection, record, now),
    [OWNER_FIELDS[collection]]: customer.owner_id,
    team_id: customer.team_id,
  };
}

/** Includes a recent former owner, whose phone may have been offline since before the handover. */
export function canEdit<C extends EditableCollection>(
  collection: C,
  record: Records[C],
  { actor, now }: ChangeEnvironment,
): boolean {
  if (canAccess(actor, getOwnership(collection, record))) return true;
  const isInGracePeriod = now < (record.handed_over_at ?? 0) + HANDOVER_GRACE_PERIOD_MS;
  return isInGracePeriod && record.former_owner_ids.includes(actor.id);
}

/** The customer that the change names, provided that it is live and the actor may work for it. */
export function requireCustomer(context: ChangeContext<EditableCollection>): Customer {
  const { customer } = context;
  if (customer === null || customer.deleted_at !== null || !canEdit("customers", customer, context)) {
    throw new RefusalError("customer_unavailable");
  }
  return customer;
}

/** The owner that the change names, provided that they are active and the actor may assign to them. */
export function requireOwner({ actor, owner }: ChangeContext<EditableCollection>): Owner {
  if (!owner?.active || !canAccess(actor, { ownerId: owner.id, teamId: owner.team_id })) {
    throw new RefusalError("owner_unavailable");
  }
  return owner;
}
