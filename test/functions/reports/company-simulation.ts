import type { DocumentSnapshot } from "firebase-admin/firestore";
import { addDays, COMPANY_ID, getDayKey, HOUR_MS, MINUTE_MS, VISIT_OUTCOMES, type Profile } from "@domain";
import { handOverCustomers } from "../../../functions/src/accounts/handover";
import { updateUser } from "../../../functions/src/accounts/users";
import type { CountedCollection } from "../../../functions/src/figures/counting";
import { updateFigures } from "../../../functions/src/figures/update-figures";
import type { RecordWrite } from "../../../functions/src/lib/record-write";
import { decodeSnapshot } from "../../../functions/src/lib/records";
import { orderHandlers } from "../../../functions/src/orders/handlers";
import { sessionHandlers } from "../../../functions/src/session/handlers";
import { closeStaleVisits, markMissedVisits } from "../../../functions/src/visits/sweeps";
import { buildCallContext } from "../../support/callable-table";
import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "../../support/changes";
import { buildCustomer, buildLine, buildProduct, buildProfile } from "../../support/records";
import type { TestServer } from "../../support/test-server";

export const TIME_ZONE = "Asia/Bangkok";
const COUNTED_COLLECTIONS = ["orders", "visits", "tasks"] as const;
const PRODUCTS = [buildProduct({ unit_price: 2_105 }), buildProduct({ unit_price: 26_500 })];

/** Random input is a natural number, which selects among whatever exists at that moment. */
function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/** Drives the real handlers, and holds back their triggers so that a test decides when and how often each runs. */
export class CompanySimulation {
  readonly admin = buildProfile({ role: "admin" });
  now = Date.parse("2027-01-30T09:00:00+07:00");
  private readonly server: TestServer;
  private readonly writes: RecordWrite<CountedCollection>[] = [];
  private readonly pendingWrites = new Set<RecordWrite<CountedCollection>>();
  private readonly snapshots = new Map<string, Map<string, DocumentSnapshot>>();
  private recordCount = 0;

  constructor(server: TestServer) {
    this.server = server;
  }

  async setUpCompany() {
    const { server } = this;
    await server.insertRecord("settings", {
      id: COMPANY_ID,
      name: "Test",
      currency: "USD",
      time_zone: TIME_ZONE,
    });
    await server.insertRecord("profiles", this.admin);
    await server.insertRecords("products", PRODUCTS);
    for (const [id, team_id] of Object.entries({ ana: "north", ben: "north", cleo: "south" })) {
      const rep = await server.createUser({ id, full_name: id, team_id });
      await server.insertRecords(
        "customers",
        [1, 2].map((index) => buildCustomer(rep, { id: `${id}-${index}` })),
      );
    }
  }

  /** An action that has no record to act on does nothing. */
  readonly actions = {
    submitOrder: async (choice, value) => {
      const { customer, rep } = await this.pickCustomer(choice);
      const lines = PRODUCTS.slice(value % 2).map((product) =>
        buildLine(product, 1 + (value % 50), value % 21),
      );
      const { id, revision, total } = await this.createRecord(rep, "orders", {
        customer_id: customer.id,
        lines,
      });
      await orderHandlers.submitOrder({ order_id: id, revision, total }, this.buildContext(rep));
    },
    decideOrder: async (choice, value) => {
      const order = await this.pickRecord("orders", ["submitted", "approved"], choice);
      if (!order) return;
      const input = { order_id: order.id, seen_mistake_note: null, reason: "Wrong price" };
      const decide = value % 3 === 0 ? orderHandlers.rejectOrder : orderHandlers.approveOrder;
      await (order.status === "approved" ? orderHandlers.deliverOrder : decide)(input, this.buildContext());
    },
    planVisit: async (choice, value) => {
      const { customer, rep } = await this.pickCustomer(choice);
      await this.createRecord(rep, "visits", {
        customer_id: customer.id,
        rep_id: rep.id,
        planned_for: this.getDay(value % 2),
      });
    },
    editPlan: async (choice, value) => {
      const plan = await this.pickRecord("visits", ["planned", "missed"], choice);
      if (!plan) return;
      if (value % 2 === 0) await this.commitChange(this.admin, buildDeleteChange("visits", plan, this.now));
      else await this.updateRecord(this.admin, "visits", plan, { planned_for: this.getDay(value % 3) });
    },
    startVisit: async (choice, value) => {
      const { customer, rep } = await this.pickCustomer(choice);
      const visits = await this.server.listRecords("visits", ["rep_id", "==", rep.id]);
      if (visits.some(({ status }) => status === "in_progress")) return;
      const position = {
        check_in_lat: 13.7,
        check_in_lng: 100.5,
        check_in_accuracy: 100,
        check_in_distance: value % 800,
      };
      const checkIn = { check_in_at: this.now, ...(value % 4 === 0 ? {} : position) };
      const plan = visits.find(({ status }) => status === "planned");
      if (plan) await this.updateRecord(rep, "visits", plan, checkIn);
      else await this.createRecord(rep, "visits", { customer_id: customer.id, rep_id: rep.id, ...checkIn });
    },
    endVisit: async (choice, value) => {
      const visit = await this.pickRecord("visits", ["in_progress"], choice);
      if (!visit) return;
      const rep = await this.server.getRecord("profiles", visit.rep_id);
      const isUndo = value % 5 === 0;
      if (isUndo) await this.commitChange(rep, buildDeleteChange("visits", visit, this.now));
      else
        await this.updateRecord(rep, "visits", visit, {
          check_out_at: this.now,
          outcome: pickItem(VISIT_OUTCOMES, value),
        });
    },
    addTask: async (choice, value) => {
      const { customer, rep } = await this.pickCustomer(choice);
      const dueAt = this.now + (value % 48) * HOUR_MS;
      await this.createRecord(rep, "tasks", {
        title: "Call",
        assignee_id: rep.id,
        customer_id: customer.id,
        due_at: dueAt,
      });
    },
    finishTask: async (choice, value) => {
      const task = await this.pickRecord("tasks", ["open"], choice);
      if (!task) return;
      const rep = await this.server.getRecord("profiles", task.assignee_id);
      const startedTask = await this.updateRecord(rep, "tasks", task, { status: "in_progress" });
      await this.updateRecord(rep, "tasks", startedTask, { status: value % 4 === 0 ? "cancelled" : "done" });
    },
    handOverCustomer: async (choice, value) => {
      const { customer, rep } = await this.pickCustomer(choice);
      const recipient = pickItem(
        (await this.listReps()).filter(({ id }) => id !== rep.id),
        value,
      );
      await handOverCustomers(
        { owner_id: rep.id, recipient_id: recipient.id, customer_ids: [customer.id] },
        this.buildContext(),
      );
    },
    changeTeam: async (choice) => {
      const { id, full_name, role, team_id } = pickItem(await this.listReps(), choice);
      await updateUser(
        { user_id: id, full_name, role, team_id: team_id === "north" ? "south" : "north" },
        this.buildContext(),
      );
    },
    advanceClock: async (_, value) => {
      this.now += (6 + (value % 18)) * HOUR_MS;
      await closeStaleVisits(this.server, this.now);
      await markMissedVisits(this.server, this.now);
    },
  } satisfies Record<string, (choice: number, value: number) => Promise<void>>;

  async runAction(name: string, choice: number, value: number) {
    this.now += 7 * MINUTE_MS;
    await this.actions[name](choice, value);
    const writes = await Promise.all(COUNTED_COLLECTIONS.map((collection) => this.detectWrites(collection)));
    for (const write of writes.flat()) {
      this.writes.push(write);
      this.pendingWrites.add(write);
    }
  }

  /** Runs the triggers of any earlier writes concurrently, whether or not they have run before. */
  runChosenTriggers(choices: number[]) {
    return this.runTriggers(choices.flatMap((choice) => pickItem(this.writes, choice) ?? []));
  }

  runPendingTriggers() {
    return this.runTriggers([...this.pendingWrites].reverse());
  }

  private async runTriggers(writes: RecordWrite<CountedCollection>[]) {
    await Promise.all(writes.map((write) => updateFigures(this.server.database, write)));
    for (const write of writes) this.pendingWrites.delete(write);
  }

  private async detectWrites(collection: CountedCollection): Promise<RecordWrite<CountedCollection>[]> {
    const previous = this.snapshots.get(collection) ?? new Map<string, DocumentSnapshot>();
    const { docs } = await this.server.database.collection(collection).get();
    const current = new Map(docs.map((document) => [document.id, document]));
    this.snapshots.set(collection, current);

    return [...new Set([...previous.keys(), ...current.keys()])]
      .map((id) => ({ id, before: previous.get(id), after: current.get(id) }))
      .filter(({ before, after }) => before?.updateTime.valueOf() !== after?.updateTime.valueOf())
      .map(({ id, before, after }) => ({
        collection,
        id,
        before: before ? decodeSnapshot<CountedCollection>(before) : null,
        after: after ? decodeSnapshot<CountedCollection>(after) : null,
        commitTime: after?.updateTime ?? null,
      }));
  }

  private getDay(dayOffset: number) {
    return addDays(getDayKey(this.now, TIME_ZONE), dayOffset);
  }

  private buildContext(actor: Profile = this.admin) {
    return buildCallContext(this.server, actor, this.now);
  }

  private listReps() {
    return this.server.listRecords("profiles", ["role", "==", "rep"]);
  }

  private async pickCustomer(choice: number) {
    const customer = pickItem(await this.server.listRecords("customers"), choice);
    return { customer, rep: await this.server.getRecord("profiles", customer.owner_id) };
  }

  private async pickRecord<C extends CountedCollection>(collection: C, statuses: string[], choice: number) {
    const records = await this.server.listRecords(collection);
    return pickItem(
      records.filter(({ status }) => statuses.includes(status)),
      choice,
    );
  }

  private async commitChange(actor: Profile, change) {
    await sessionHandlers.commitChange(change, this.buildContext(actor));
    return this.server.getRecord(change.collection, change.record_id);
  }

  /** Sequential ids keep the order of query results, and so every choice, reproducible. */
  private createRecord(actor: Profile, collection: CountedCollection, fields) {
    const change = buildCreateChange(collection, fields, this.now);
    return this.commitChange(actor, { ...change, record_id: `record-${++this.recordCount}` });
  }

  private updateRecord(actor: Profile, collection: CountedCollection, record, fields) {
    return this.commitChange(actor, buildUpdateChange(collection, record, fields, this.now));
  }
}
