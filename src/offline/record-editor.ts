import { compact, isEqual, pickBy, uniq } from "es-toolkit";
import {
  applyChange,
  getReferences,
  pickEditableFields,
  type Change,
  type ChangeEnvironment,
  type Collection,
  type EditableCollection,
  type EditableFields,
  type Records,
} from "@domain";
import type { Outbox } from "./outbox";
import { appendToEntry, getPendingUpdates } from "./outbox-entry";
import type { RecordCache } from "./record-cache";
import { createSerialQueue } from "./serial-queue";

type Fields<C extends EditableCollection> = Partial<EditableFields[C]>;
type Edit<C extends EditableCollection> = Pick<
  Change<C>,
  "collection" | "record_id" | "operation" | "fields"
>;

interface EditorOptions {
  outbox: Outbox;
  cache: RecordCache;
  getEnvironment: () => ChangeEnvironment;
  generateId: () => string;
}

/**
 * The write path of every offline-capable record. A method resolves once the change is on the phone's
 * disk, and rejects with `RefusalError` or `StorageError` when it was not saved.
 */
export class RecordEditor {
  private readonly options: EditorOptions;
  private readonly enqueueEdit = createSerialQueue();
  /** The last change made here to each record, which is no conflict even if a screen holds an older version. */
  private readonly lastChangeIds = new Map<string, string>();

  constructor(options: EditorOptions) {
    this.options = options;
  }

  /** The latest version on this phone, with unsent changes applied. */
  findRecord<C extends Collection>(collection: C, id: string): Records[C] | null {
    const { outbox, cache } = this.options;
    const pendingRecord = getPendingUpdates(outbox.getEntries(), collection).get(id);
    return pendingRecord === undefined ? (cache.findRecord(collection, id) ?? null) : pendingRecord;
  }

  createRecord<C extends EditableCollection>(collection: C, fields: Fields<C>): Promise<Records[C]> {
    return this.saveEdit(
      { collection, record_id: this.options.generateId(), operation: "create", fields },
      null,
    );
  }

  /** `seenRecord` is the version that the user edited. */
  updateRecord<C extends EditableCollection>(
    collection: C,
    seenRecord: Records[C],
    fields: Fields<C>,
  ): Promise<Records[C]> {
    return this.saveEdit({ collection, record_id: seenRecord.id, operation: "update", fields }, seenRecord);
  }

  /** Saves a form: creates the record, or updates only the `fields` that differ from `seenRecord`. */
  async saveRecord<C extends EditableCollection>(
    collection: C,
    seenRecord: Records[C] | null,
    fields: Fields<C>,
  ): Promise<Records[C]> {
    if (!seenRecord) return this.createRecord(collection, fields);

    const seenFields: Record<PropertyKey, unknown> = pickEditableFields(collection, seenRecord);
    const changedFields = pickBy(fields, (value, name) => !isEqual(value, seenFields[name]));
    return Object.keys(changedFields).length === 0
      ? seenRecord
      : this.updateRecord(collection, seenRecord, changedFields);
  }

  async deleteRecord<C extends EditableCollection>(collection: C, seenRecord: Records[C]): Promise<void> {
    await this.saveEdit(
      { collection, record_id: seenRecord.id, operation: "delete", fields: {} },
      seenRecord,
    );
  }

  private saveEdit<C extends EditableCollection>(
    edit: Edit<C>,
    seenRecord: Records[C] | null,
  ): Promise<Records[C]> {
    const { outbox, getEnvironment, generateId } = this.options;
    const environment = getEnvironment();

    return this.enqueueEdit(async () => {
      const change: Change<C> = {
        ...edit,
        id: generateId(),
        known_revisions: uniq(compact([seenRecord?.revision, this.lastChangeIds.get(edit.record_id)])),
        first_edited_at: environment.now,
        edited_at: environment.now,
      };
      const record = this.previewChange(change, seenRecord, environment);
      await outbox.writeEntry(record.id, (entry) => ({
        collection: edit.collection,
        record,
        changes: appendToEntry(entry, change),
        refusal: null,
      }));
      this.lastChangeIds.set(record.id, change.id);
      return record;
    });
  }

  /** For a deletion, returns the record's last version. */
  private previewChange<C extends EditableCollection>(
    change: Change<C>,
    seenRecord: Records[C] | null,
    environment: ChangeEnvironment,
  ): Records[C] {
    const { actor } = environment;
    const { customerId, ownerId } = getReferences(change);
    const current = this.findRecord(change.collection, change.record_id) ?? seenRecord;
    const customer = customerId ? this.findRecord("customers", customerId) : null;
    const owner =
      ownerId && ownerId !== actor.id ? this.findRecord("profiles", ownerId) : { ...actor, active: true };

    const record =
      applyChange<C>(change, { ...environment, current, hasTombstone: false, customer, owner }).record ??
      current;
    if (!record) throw new Error(`Operation "${change.operation}" on ${change.record_id} produced no record`);
    return record;
  }
}
