import fc from "fast-check";
import { findRefusedEntry, isFixable } from "@/offline/outbox-entry";
import { HOUR_MS, TASK_MOVES } from "@domain";
import { buildLine, buildProduct } from "../support/records";
import { OutboxSimulation } from "./outbox-simulation";

const SEED = 20270108;
const product = buildProduct();

/** Makes changes as a rep would, and records the fields that each record should end up with. */
class SimulatedUser {
  /** A null `fields` marks a deleted record. */
  readonly savedRecords = new Map<string, { collection; fields }>();
  readonly simulation: OutboxSimulation;

  constructor(simulation) {
    this.simulation = simulation;
  }

  isEditable(id) {
    const entry = this.simulation.outbox.findEntry(id);
    return !entry || isFixable(entry);
  }

  pickRecord(collection, index, predicate = (_record) => true) {
    const records = [...this.savedRecords]
      .filter(([, saved]) => saved.collection === collection && saved.fields !== null)
      .filter(([id]) => this.isEditable(id))
      .map(([id]) => this.simulation.editor.findRecord(collection, id))
      .filter((record) => record && !record.deleted_at && predicate(record));
    return records[index % records.length];
  }

  async createRecord(collection, fields) {
    const { id } = await this.simulation.editor.createRecord(collection, fields);
    this.savedRecords.set(id, { collection, fields });
  }

  async updateRecord(collection, record, fields) {
    if (!record) return;
    await this.simulation.editor.updateRecord(collection, record, fields);
    this.savedRecords.set(record.id, {
      collection,
      fields: { ...this.savedRecords.get(record.id).fields, ...fields },
    });
  }

  async deleteRecord(collection, record) {
    if (!record) return;
    await this.simulation.editor.deleteRecord(collection, record);
    this.savedRecords.set(record.id, { collection, fields: null });
  }
}

const isOpenVisit = ({ status }) => status === "in_progress";

const STEPS: Record<string, (user: SimulatedUser, value: number) => unknown> = {
  addCustomer: (user, value) =>
    user.createRecord("customers", { name: `Shop ${value}`, phone: "0205550100", owner_id: "rep" }),
  editCustomer: (user, value) =>
    user.updateRecord("customers", user.pickRecord("customers", value), { notes: `Note ${value}` }),
  addDraft(user, value) {
    const customer = user.pickRecord("customers", value);
    const visitId = user.pickRecord("visits", 0, isOpenVisit)?.id ?? null;
    return (
      customer &&
      user.createRecord("orders", {
        customer_id: customer.id,
        visit_id: visitId,
        lines: [buildLine(product)],
      })
    );
  },
  editDraft: (user, value) =>
    user.updateRecord("orders", user.pickRecord("orders", value), { lines: [buildLine(product, value + 1)] }),
  deleteDraft: (user, value) => user.deleteRecord("orders", user.pickRecord("orders", value)),
  addTask: (user, value) =>
    user.createRecord("tasks", { title: `Task ${value}`, due_at: 0, assignee_id: "rep" }),
  advanceTask(user, value) {
    const task = user.pickRecord("tasks", value, ({ status }) => status !== "done");
    return task && user.updateRecord("tasks", task, { status: TASK_MOVES[task.status][0] });
  },
  async moveToNextVisit(user, value) {
    const customer = user.pickRecord("customers", value);
    await user.updateRecord("visits", user.pickRecord("visits", 0, isOpenVisit), {
      check_out_at: Date.now(),
      outcome: "closed",
    });
    return (
      customer &&
      user.createRecord("visits", { customer_id: customer.id, rep_id: "rep", check_in_at: Date.now() })
    );
  },
  undoVisit: (user) => user.deleteRecord("visits", user.pickRecord("visits", 0, isOpenVisit)),
  restartApp: (user) => user.simulation.restartApp(),
  goOffline: (user) => user.simulation.sender.stop(),
  goOnline: (user) => user.simulation.sender.start(),
  async deleteCustomerOnServer(user, value) {
    const { server } = user.simulation;
    const customer = await server.getRecord("customers", user.pickRecord("customers", value)?.id);
    return customer && server.setRecord("customers", { ...customer, deleted_at: Date.now() });
  },
};

function generateScenario(stepNames: string[]) {
  const step = fc.record({
    name: fc.constantFrom(...stepNames),
    value: fc.nat(999),
    pauseMs: fc.integer({ min: 1, max: 1_500 }),
  });
  const fault = fc.record({
    outcome: fc.constantFrom("delivered", "request_dropped", "reply_lost"),
    latencyMs: fc.nat(2_000),
  });
  return fc.record({
    steps: fc.array(step, { maxLength: 50, size: "max" }),
    faults: fc.array(fault, { maxLength: 50, size: "max" }),
  });
}

async function runScenario({ steps, faults }) {
  const user = new SimulatedUser(new OutboxSimulation(faults));
  await user.simulation.restartApp();
  await STEPS.addCustomer(user, 0);
  for (const { name, value, pauseMs } of steps) {
    await jest.advanceTimersByTimeAsync(pauseMs);
    await STEPS[name](user, value);
  }
  user.simulation.sender.start();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return user;
}

async function expectSentRecordsOnServer({ savedRecords, simulation: { outbox, server } }: SimulatedUser) {
  for (const [id, { collection, fields }] of savedRecords) {
    if (!outbox.findEntry(id))
      expect({ record: await server.getRecord(collection, id) }).toMatchObject({ record: fields });
  }
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) }));
afterEach(() => jest.useRealTimers());

test("despite dropped requests, lost replies and restarts, every saved change reaches the server", () => {
  const stepNames = Object.keys(STEPS).filter((name) => name !== "deleteCustomerOnServer");
  const property = fc.asyncProperty(generateScenario(stepNames), async (scenario) => {
    const user = await runScenario(scenario);

    expect(user.simulation.outbox.getEntries()).toEqual([]);
    expect(user.simulation.conflicts).toEqual([]);
    await expectSentRecordsOnServer(user);
  });
  return fc.assert(property, { seed: SEED, numRuns: 200 });
});

test("with refusals, every saved change reaches the server or stays in the outbox with a reason", () => {
  const property = fc.asyncProperty(generateScenario(Object.keys(STEPS)), async (scenario) => {
    const user = await runScenario(scenario);

    const entries = user.simulation.outbox.getEntries();
    expect(entries.filter((entry) => !findRefusedEntry(entry, entries))).toEqual([]);
    await expectSentRecordsOnServer(user);
  });
  return fc.assert(property, { seed: SEED, numRuns: 200 });
});
