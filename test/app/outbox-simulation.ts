import { delay } from "es-toolkit";
import { ConnectionError } from "@/lib/errors";
import { Outbox } from "@/offline/outbox";
import { OutboxSender } from "@/offline/outbox-sender";
import { getResultKey, RecordCache } from "@/offline/record-cache";
import { RecordEditor } from "@/offline/record-editor";
import { createSerialQueue } from "@/offline/serial-queue";
import { commitChange } from "@domain";
import { AndroidStorage } from "../support/device";
import { MemoryStore } from "../support/memory-store";
import { buildProfile } from "../support/records";

interface RequestFault {
  outcome: "delivered" | "request_dropped" | "reply_lost";
  latencyMs: number;
}

/** The real editor, outbox and sender against an in-memory server, over a link with scripted faults. */
export class OutboxSimulation {
  readonly rep = buildProfile({ id: "rep" });
  readonly server = new MemoryStore(0);
  readonly conflicts = [];
  readonly cache = new RecordCache();
  outbox: Outbox;
  editor: RecordEditor;
  sender: OutboxSender;

  private storage = new AndroidStorage();
  private idCount = 0;
  private readonly runServerTransaction = createSerialQueue();
  private readonly faults: RequestFault[];

  /** Each request consumes one of `faults`. After the last one, the link is perfect. */
  constructor(faults: RequestFault[] = []) {
    this.faults = [...faults];
    for (const collection of ["customers", "orders", "tasks", "visits"] as const) {
      this.cache.setResult(getResultKey("viewed", collection), {
        query: { collection, filters: [] },
        records: [],
      });
    }
  }

  /** Requests of the previous process can still reach the server, but no longer change the disk. */
  async restartApp() {
    this.sender?.stop();
    this.storage = this.storage.clone();
    this.outbox = await Outbox.load(this.storage, this.rep.id);

    const { outbox, cache } = this;
    this.editor = new RecordEditor({
      outbox,
      cache,
      getEnvironment: () => this.getEnvironment(),
      generateId: () => `id-${++this.idCount}`,
    });
    this.sender = new OutboxSender({
      outbox,
      prepareToSend: () => Promise.resolve(),
      sendChange: (change) => this.sendChange(change),
      onSent: (entry, { record, conflict }) => {
        if (outbox !== this.outbox) return;
        cache.storeRecord(entry.collection, entry.record.id, record);
        if (conflict) this.conflicts.push(entry.record.id);
      },
    });
    this.sender.start();
  }

  private getEnvironment() {
    return { actor: this.rep, now: Date.now(), timeZone: "UTC" };
  }

  private async sendChange(change) {
    const { outcome, latencyMs } = this.faults.shift() ?? { outcome: "delivered", latencyMs: 10 };
    await delay(latencyMs);
    if (outcome === "request_dropped") throw new ConnectionError(outcome);

    const reply = this.runServerTransaction(() => commitChange(this.server, change, this.getEnvironment()));
    await Promise.allSettled([reply, delay(latencyMs)]);
    if (outcome === "reply_lost") throw new ConnectionError(outcome);
    return reply;
  }
}
