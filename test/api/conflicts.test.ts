import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain";
import { setUpPhones } from "../support/jest-phones";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer } from "../support/records";

const server = setUpTestServer();
const openPhone = setUpPhones(server);

describe.each([
  ["correct", 0],
  ["a day fast", DAY_MS],
  ["a day slow", -DAY_MS],
])("with a phone clock that is %s", (_, clockErrorMs) => {
  test.each([
    { otherEdit: "earlier", offsetMs: -MINUTE_MS, expectedNotes: "From the rep", expectedOutcome: "won" },
    { otherEdit: "later", offsetMs: MINUTE_MS, expectedNotes: "From the manager", expectedOutcome: "lost" },
  ])(
    "a queued edit has $expectedOutcome against an edit made $otherEdit",
    async ({ offsetMs, expectedNotes, expectedOutcome }) => {
      const rep = await server.createUser();
      const customer = await server.insertRecord(
        "customers",
        buildCustomer(rep, { updated_at: Date.now() - HOUR_MS }),
      );
      const phone = await openPhone(rep, { clockErrorMs });
      phone.network.setStatus("offline");
      await phone.editor.updateRecord("customers", customer, { notes: "From the rep" });
      await server.insertRecord("customers", {
        ...customer,
        notes: "From the manager",
        revision: "other",
        updated_at: Date.now() + offsetMs,
      });

      phone.network.setStatus("online");
      await phone.waitForEmptyOutbox();

      expect(await server.getRecord("customers", customer.id)).toMatchObject({ notes: expectedNotes });
      expect(phone.workspace.stores.conflicts.getState().notices).toMatchObject([
        { label: customer.name, outcome: expectedOutcome },
      ]);
    },
  );
});

test("a check-in keeps its true time when the clock was changed while offline", async () => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const phone = await openPhone(rep);
  phone.network.setStatus("offline");
  phone.clockErrorMs = -DAY_MS;
  const visit = await phone.editor.createRecord("visits", {
    customer_id: customer.id,
    rep_id: rep.id,
    check_in_at: phone.workspace.clock.getNow(),
  });

  phone.network.setStatus("online");
  await phone.waitForEmptyOutbox();

  const { check_in_at } = await server.getRecord("visits", visit.id);
  expect(Math.abs(check_in_at - Date.now())).toBeLessThan(HOUR_MS);
});

test("consecutive edits on one phone are no conflict", async () => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const phone = await openPhone(rep);

  for (const notes of ["First", "Second"]) {
    await phone.editor.updateRecord("customers", customer, { notes });
    await phone.waitForEmptyOutbox();
  }

  expect(phone.workspace.stores.conflicts.getState().notices).toEqual([]);
});
