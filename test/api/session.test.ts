import { range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { DAY_MS } from "@domain";
import { buildUpdateChange } from "../support/changes";
import { setUpPhones } from "../support/jest-phones";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildVisit } from "../support/records";
import { waitUntil } from "../support/wait-until";

const server = setUpTestServer();
const openPhone = setUpPhones(server);

async function openPhoneWithUnsentCustomer(rep) {
  const phone = await openPhone(rep);
  phone.network.setStatus("offline");
  await phone.editor.createRecord("customers", {
    name: "Unsent Shop",
    phone: "0205550100",
    owner_id: rep.id,
  });
  return phone;
}

describe("a second user on the same phone", () => {
  test("gets none of the first user's cache or outbox", async () => {
    const firstRep = await server.createUser();
    const customer = await server.insertRecord("customers", buildCustomer(firstRep));
    const phone = await openPhoneWithUnsentCustomer(firstRep);
    await phone.session.signOut();
    phone.network.setStatus("online");

    await phone.signIn(await server.createUser());

    expect(phone.outboxEntries).toEqual([]);
    expect(phone.editor.findRecord("customers", customer.id)).toBeNull();
    expect([...phone.storage.rows.values()].join()).not.toContain(customer.name);
  });

  test("does not send a change of the first user that was still in flight", async () => {
    const firstRep = await server.createUser();
    const customer = await server.insertRecord("customers", buildCustomer(firstRep));
    const phone = await openPhone(await server.createUser({ role: "manager" }));
    const change = buildUpdateChange("customers", customer, { notes: "By the first user" });

    const request = phone.backend.sendChange(change, firstRep.id, {
      actor: firstRep,
      now: Date.now(),
      timeZone: "UTC",
    });

    await expect(request).rejects.toMatchObject({ reason: "stale_token" });
  });

  test("leaves the first user's unsent work for their return", async () => {
    const firstRep = await server.createUser();
    const phone = await openPhoneWithUnsentCustomer(firstRep);
    await phone.session.signOut();
    phone.network.setStatus("online");
    await phone.signIn(await server.createUser());
    await phone.session.signOut();
    await phone.startApp();

    await phone.signIn(firstRep);
    await phone.waitForEmptyOutbox();

    expect(await server.listRecords("customers")).toMatchObject([
      { name: "Unsent Shop", owner_id: firstRep.id },
    ]);
  });
});

test("deactivation ends the session and reports the unsent changes", async () => {
  const rep = await server.createUser();
  const phone = await openPhoneWithUnsentCustomer(rep);

  await server.callFunction(await server.createUser({ role: "admin" }), "setUserActive", {
    user_id: rep.id,
    active: false,
  });

  await waitUntil(() =>
    expect(phone.session.store.getState()).toEqual({
      status: "signed_out",
      end: { reason: "deactivated", unsentCount: 1 },
    }),
  );
});

describe("the working set after a restart", () => {
  let rep, customers, phone;

  beforeEach(async () => {
    rep = await server.createUser();
    customers = range(5).map(() => buildCustomer(rep));
    await server.insertRecords("customers", customers);
    const synced_at = Timestamp.fromMillis(Date.now() - DAY_MS);
    await Promise.all(
      customers.map(({ id }) => server.database.doc(`customers/${id}`).update({ synced_at })),
    );

    phone = await openPhone(rep);
    await waitUntil(() => expect(phone.storage.rows.has(`cache/${rep.id}/customers`)).toBe(true));
    await phone.session.close();
  });

  test("fetches only the records that changed", async () => {
    await server.insertRecord("customers", { ...customers[0], notes: "Changed overnight" });
    const fetchSpy = jest.spyOn(phone.backend, "fetchRecords");

    await phone.startApp();
    await phone.waitForWorkingSet();

    expect(phone.editor.findRecord("customers", customers[0].id)).toMatchObject({
      notes: "Changed overnight",
    });
    expect(fetchSpy).not.toHaveBeenCalledWith(expect.objectContaining({ collection: "customers" }));
  });

  test("drops a customer that was handed over, even when another one joined", async () => {
    await server.insertRecord("customers", { ...customers[0], owner_id: "other-rep" });
    const newCustomer = await server.insertRecord("customers", buildCustomer(rep));

    await phone.startApp();

    await waitUntil(() => expect(phone.editor.findRecord("customers", customers[0].id)).toBeNull());
    expect(phone.editor.findRecord("customers", newCustomer.id)).toEqual(newCustomer);
  });
});

test("a plan for today that somebody else removes leaves a connected phone", async () => {
  const rep = await server.createUser();
  const plan = await server.insertRecord("visits", buildVisit(rep, buildCustomer(rep)));
  const phone = await openPhone(rep);

  await server.database.doc(`visits/${plan.id}`).delete();

  await waitUntil(() => expect(phone.editor.findRecord("visits", plan.id)).toBeNull());
});
