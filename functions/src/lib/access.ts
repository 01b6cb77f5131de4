import {
  canAccess,
  getOwnership,
  RefusalError,
  type Actor,
  type OwnedCollection,
  type Records,
} from "@domain";

/** Refuses a missing record and a record that `actor` may not read with the same reason, "not_found". */
export function requireAccess<C extends OwnedCollection>(
  actor: Actor,
  collection: C,
  record: Records[C] | null,
): Records[C] {
  if (record === null || !canAccess(actor, getOwnership(collection, record))) {
    throw new RefusalError("not_found");
  }
  return record;
}
