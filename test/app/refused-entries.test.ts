import { MINUTE_MS } from "@domain";
import { buildCustomer, buildTask } from "../support/records";
import { OutboxSimulation } from "./outbox-simulation";

let simulation: OutboxSimulation;

beforeEach(async () => {
  jest.useFakeTimers();
  simulation = new OutboxSimulation();
  await simulation.restartApp();
});
afterEach(() => jest.useRealTimers());

test("choosing another customer fixes a refused task that has a status move queued behind it", async () => {
  const { editor, outbox, rep, server } = simulation;
  const customer = server.setRecord("customers", buildCustomer(rep));
  const otherCustomer = server.setRecord("customers", buildCustomer(rep));
  for (const record of [customer, otherCustomer])
    simulation.cache.storeRecord("customers", record.id, record);
  server.deleteRecord("customers", customer.id);
  const fields = { title: "Call back", due_at: 0, assignee_id: rep.id, customer_id: customer.id };
  const task = await editor.updateRecord("tasks", await editor.createRecord("tasks", fields), {
    status: "in_progress",
  });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  await editor.updateRecord("tasks", task, { customer_id: otherCustomer.id });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(outbox.getEntries()).toEqual([]);
  expect(simulation.conflicts).toEqual([]);
  expect(await server.getRecord("tasks", task.id)).toMatchObject({
    customer_id: otherCustomer.id,
    status: "in_progress",
  });
});

test("an edit behind a change that cannot be fixed is rejected, and the refused content is kept", async () => {
  const { editor, outbox, rep, server } = simulation;
  const task = buildTask(rep);
  const cancelledTask = server.setRecord("tasks", { ...task, status: "cancelled" });
  await editor.updateRecord("tasks", task, { status: "in_progress" });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  const edit = editor.updateRecord("tasks", cancelledTask, { notes: "Later edit" });

  await expect(edit).rejects.toMatchObject({ reason: "earlier_change_refused" });
  expect(outbox.getEntries()).toMatchObject([
    { refusal: "invalid_status_move", record: { status: "in_progress" } },
  ]);
});
