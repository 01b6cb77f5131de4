import { z } from "zod";
import type { Instant } from "../calendar";
import type { Records } from "../collections";
import { idSchema, instantSchema } from "../fields";
import type { Actor } from "../permissions";
import type { Customer, CustomerFields } from "../records/customer";
import type { EditableRecord } from "../records/editable-record";
import type { OrderFields } from "../records/order";
import type { Profile } from "../records/profile";
import type { TaskFields } from "../records/task";
import type { VisitFields } from "../records/visit";

/** The fields that people edit, for each collection that can be edited offline. */
export interface EditableFields {
  customers: CustomerFields;
  orders: OrderFields;
  tasks: TaskFields;
  visits: VisitFields;
}
export type EditableCollection = keyof EditableFields;

export const changeSchema = z.object({
  /** Becomes the record's `revision`, which makes a replay recognizable. */
  id: idSchema,
  collection: z.enum(["customers", "orders", "tasks", "visits"]),
  record_id: idSchema,
  operation: z.enum(["create", "update", "delete"]),
  fields: z.record(z.string(), z.unknown()),
  /** The revisions that the author has seen or made. Any other stored revision is a conflict. */
  known_revisions: z.array(idSchema),
  /** Earlier than `edited_at` when several edits were merged. */
  first_edited_at: instantSchema,
  edited_at: instantSchema,
});

export interface Change<C extends EditableCollection = EditableCollection> extends Omit<
  z.infer<typeof changeSchema>,
  "collection" | "fields"
> {
  collection: C;
  /** Only the edited fields. */
  fields: Partial<EditableFields[C]>;
}

export interface ChangeEnvironment {
  actor: Actor;
  now: Instant;
  timeZone: string;
}

export type Owner = Pick<Profile, "id" | "team_id" | "active">;

export interface ChangeContext<C extends EditableCollection> extends ChangeEnvironment {
  current: Records[C] | null;
  hasTombstone: boolean;
  /** The records that `getReferences` names; null when the change names none or the record is missing. */
  customer: Customer | null;
  owner: Owner | null;
}

export interface ChangeResult<C extends EditableCollection = EditableCollection> {
  /** The record after the change; null when it is deleted or the actor may no longer read it. */
  record: Records[C] | null;
  /** Set when somebody else edited the record meanwhile: whether this change won or lost. */
  conflict: "won" | "lost" | null;
}

/** Everything that is particular to one editable collection. The methods throw `RefusalError`. */
export interface ChangePolicy<C extends EditableCollection> {
  fieldsSchema: z.ZodObject & z.ZodType<EditableFields[C]>;
  /** Values for the fields that a "create" may omit. */
  defaultFields: Partial<EditableFields[C]>;
  /** Fields that hold a reading of the phone's clock. */
  clockFields?: readonly (keyof EditableFields[C])[];
  getLabel(record: Records[C]): string;
  /** Adapts a queued change to what has happened to the record since. Null when it has become obsolete. */
  rebaseChange?(change: Change<C>, context: ChangeContext<C>): Change<C> | null;
  /** Builds the record from its complete, validated `fields` and its updated `metadata`. */
  buildRecord(fields: EditableFields[C], metadata: EditableRecord, context: ChangeContext<C>): Records[C];
  /** Absent when a change cannot delete these records. */
  assertDeletable?(current: Records[C], change: Change<C>, actor: Actor): void;
  /** True when the change records work that was done, which a later edit must not overrule. */
  recordsWork?(change: Change<C>, current: Records[C] | null): boolean;
  canMerge?(earlier: Change<C>, later: Change<C>): boolean;
  /** True when `change` must be sent after `earlier`, a change to another record of this collection. */
  mustFollow?(change: Change<C>, earlier: Change<C>): boolean;
}
