import {
  appendChange,
  commitChange,
  type Actor,
  type Change,
  type Collection,
  type EditableCollection,
  type Instant,
  type Records,
  type RecordTransaction,
} from "@domain";

/** Runs the domain's `commitChange` on records in memory, for tests of rules that need no database. */
export class MemoryStore implements RecordTransaction {
  private readonly recordsByPath = new Map();
  private readonly now: Instant;

  constructor(now: Instant) {
    this.now = now;
  }

  async getRecord<C extends Collection>(collection: C, id: string): Promise<Records[C] | null> {
    return this.recordsByPath.get(`${collection}/${id}`) ?? null;
  }

  setRecord<C extends Collection>(collection: C, record: Records[C]): Records[C] {
    this.recordsByPath.set(`${collection}/${record.id}`, record);
    return record;
  }

  deleteRecord(collection: Collection, id: string): void {
    this.recordsByPath.delete(`${collection}/${id}`);
  }

  commitChange<C extends EditableCollection>(actor: Actor, change: Change<C>, timeZone = "UTC") {
    return commitChange(this, change, { actor, now: this.now, timeZone });
  }

  /** Merges one record's `changes` as the outbox does, commits them in order and returns the last result. */
  async commitQueue<C extends EditableCollection>(actor: Actor, changes: Change<C>[]) {
    const results = [];
    for (const change of changes.reduce<Change<C>[]>(appendChange, [])) {
      results.push(await this.commitChange(actor, change));
    }
    return results.at(-1);
  }
}
