import { delay } from "es-toolkit";
import { submitDraft } from "@/hooks/orders/submit-draft";
import { ConnectionError, StorageError } from "@/lib/errors";
import { buildUpdateChange } from "../support/changes";
import { setUpPhones } from "../support/jest-phones";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildLine, buildOrder, buildProduct } from "../support/records";
import { waitUntil } from "../support/wait-until";

const server = setUpTestServer();
const openPhone = setUpPhones(server);
const product = buildProduct();
let rep, customer;

beforeEach(async () => {
  rep = await server.createUser();
  customer = await server.insertRecord("customers", buildCustomer(rep));
  await server.insertRecord("products", product);
});

function createDraft(phone, customerId = customer.id) {
  return phone.editor.createRecord("orders", { customer_id: customerId, lines: [buildLine(product)] });
}

function startVisit(phone) {
  const fields = { customer_id: customer.id, rep_id: rep.id, check_in_at: phone.workspace.clock.getNow() };
  return phone.editor.createRecord("visits", fields);
}

function endVisit(phone, visit) {
  return phone.editor.updateRecord("visits", visit, {
    check_out_at: phone.workspace.clock.getNow(),
    outcome: "closed",
  });
}

test("an owner's change is written without a callable", async () => {
  const phone = await openPhone(rep);
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  await createDraft(phone);
  await phone.waitForEmptyOutbox();

  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test("a lost reply does not double the record", async () => {
  const phone = await openPhone(rep);
  const { sendChange } = phone.backend;
  jest.spyOn(phone.backend, "sendChange").mockImplementationOnce(async (...parameters) => {
    await sendChange(...parameters);
    throw new ConnectionError("The reply was lost");
  });

  await createDraft(phone);
  await phone.waitForEmptyOutbox();

  expect(await server.listRecords("orders")).toHaveLength(1);
});

test("an edit followed at once by submit on a slow link submits the edited lines", async () => {
  const phone = await openPhone(rep);
  const { sendChange } = phone.backend;
  phone.backend.sendChange = (...parameters) => delay(400).then(() => sendChange(...parameters));

  const draft = await createDraft(phone);
  const editedDraft = await phone.editor.updateRecord("orders", draft, { lines: [buildLine(product, 5)] });
  const result = await submitDraft(phone.workspace, editedDraft);

  expect(result).toMatchObject({ outcome: "submitted", order: { total: 50_000 } });
});

test("a late edit leaves a submitted order unchanged and stays in the outbox", async () => {
  const draft = await server.insertRecord(
    "orders",
    buildOrder(rep, customer, { lines: [buildLine(product)] }),
  );
  const phone = await openPhone(rep);
  phone.network.setStatus("offline");
  await phone.editor.updateRecord("orders", draft, { lines: [buildLine(product, 5)] });
  await server.callFunction(rep, "submitOrder", {
    order_id: draft.id,
    revision: draft.revision,
    total: draft.total,
  });

  phone.network.setStatus("online");

  await waitUntil(() => expect(phone.outboxEntries).toMatchObject([{ refusal: "order_locked" }]));
  expect(await server.getRecord("orders", draft.id)).toMatchObject({ total: 10_000 });
});

test("an open visit waits for the previous visit's checkout", async () => {
  const phone = await openPhone(rep);
  const firstVisit = await startVisit(phone);
  await phone.waitForEmptyOutbox();
  phone.network.setStatus("offline");
  await endVisit(phone, firstVisit);
  const secondVisit = await startVisit(phone);

  phone.network.setStatus("online");
  await phone.waitForEmptyOutbox();

  expect(await server.listRecords("visits", ["status", "==", "in_progress"])).toMatchObject([
    { id: secondVisit.id },
  ]);
});

test("a visit started on a second phone is refused while open, and stored once it has ended", async () => {
  const [firstPhone, secondPhone] = [await openPhone(rep), await openPhone(rep)];
  secondPhone.network.setStatus("offline");
  const secondVisit = await startVisit(secondPhone);
  const firstVisit = await startVisit(firstPhone);
  await firstPhone.waitForEmptyOutbox();

  secondPhone.network.setStatus("online");
  await waitUntil(() => expect(secondPhone.outboxEntries).toMatchObject([{ refusal: "visit_in_progress" }]));

  await endVisit(secondPhone, secondVisit);
  await secondPhone.waitForEmptyOutbox();
  expect(await server.getRecord("visits", secondVisit.id)).toMatchObject({ status: "completed" });
  expect(await server.getRecord("visitLocks", rep.id)).toMatchObject({ visit_id: firstVisit.id });
});

describe("a full disk", () => {
  test("evicts the cache to store a change", async () => {
    const phone = await openPhone(rep);
    await waitUntil(() => expect(phone.storage.rows.has(`cache/${rep.id}/products`)).toBe(true));
    phone.network.setStatus("offline");
    phone.storage.capacityBytes = phone.storage.getUsedBytes();

    const draft = await createDraft(phone);
    await phone.startApp();

    expect(phone.outboxEntries).toMatchObject([{ record: { id: draft.id } }]);
  });

  test("rejects a change that cannot be stored", async () => {
    const phone = await openPhone(rep);
    phone.storage.capacityBytes = 0;

    await expect(createDraft(phone)).rejects.toThrow(StorageError);

    expect(phone.outboxEntries).toEqual([]);
  });
});

test("the server drops a change that arrives after its sender has given up", async () => {
  const change = {
    ...buildUpdateChange("customers", customer, { notes: "Late" }),
    expires_at: Date.now() - 1,
  };

  await expect(server.callFunction(rep, "commitChange", change)).rejects.toThrow("DEADLINE_EXCEEDED");

  expect(await server.getRecord("customers", customer.id)).toMatchObject({ notes: "" });
});
