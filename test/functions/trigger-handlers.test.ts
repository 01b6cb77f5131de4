import { DAY_MS } from "@domain";
import { recordCustomerAdded, syncEvents } from "../../functions/src/activity/record-events";
import { updateLastVisit } from "../../functions/src/customers/last-visit";
import { setUpServerWithoutTriggers } from "../support/jest-server";
import { captureWrite } from "../support/record-writes";
import {
  buildCompletedVisit,
  buildCustomer,
  buildOpenVisit,
  buildProfile,
  buildVisit,
} from "../support/records";

const server = setUpServerWithoutTriggers();

const rep = buildProfile();
const customer = buildCustomer(rep);

function writeVisit(visit) {
  return captureWrite(server, "visits", visit.id, visit);
}

async function runTriggers(handleWrite, writes) {
  for (const write of writes) await handleWrite(server.database, write);
}

describe("activity events", () => {
  test("a repeated trigger stores each event once", async () => {
    const write = await writeVisit(buildCompletedVisit(rep, customer));

    await runTriggers(syncEvents, [write, write]);

    expect(await server.listRecords("activityEvents")).toMatchObject([
      { kind: "visit_end" },
      { kind: "visit_start" },
    ]);
  });

  test("a check-in's trigger that is repeated after the undo leaves no event", async () => {
    const visit = buildOpenVisit(rep, customer);
    const checkIn = await writeVisit(visit);
    await runTriggers(syncEvents, [checkIn]);
    const undo = await writeVisit(buildVisit(rep, customer, { id: visit.id }));

    await runTriggers(syncEvents, [undo, checkIn]);

    expect(await server.listRecords("activityEvents")).toEqual([]);
  });

  test("a late trigger does not restore an erased position", async () => {
    const visit = buildOpenVisit(rep, customer);
    const checkIn = await writeVisit(visit);
    await writeVisit({ ...visit, check_in_lat: null, check_in_lng: null });

    await runTriggers(syncEvents, [checkIn]);

    expect(await server.listRecords("activityEvents")).toMatchObject([{ lat: null, lng: null }]);
  });

  test("an automatic close is no checkout", async () => {
    await runTriggers(syncEvents, [
      await writeVisit(buildCompletedVisit(rep, customer, { auto_closed: true })),
    ]);

    expect(await server.listRecords("activityEvents")).toMatchObject([{ kind: "visit_start" }]);
  });

  test("an imported customer has none", async () => {
    await recordCustomerAdded(server.database, { ...customer, created_by: null });

    expect(await server.listRecords("activityEvents")).toEqual([]);
  });
});

describe("the customer's last visit", () => {
  const visit = buildOpenVisit(rep, customer);
  const earlierVisit = buildCompletedVisit(rep, customer, { check_in_at: visit.check_in_at - DAY_MS });

  test("is not replaced by an earlier visit that syncs later", async () => {
    await server.insertRecord("customers", customer);

    await runTriggers(updateLastVisit, [await writeVisit(visit), await writeVisit(earlierVisit)]);

    expect(await server.getRecord("customers", customer.id)).toEqual({
      ...customer,
      last_visit_at: visit.check_in_at,
    });
  });

  test("returns to the previous visit after an undo", async () => {
    await server.insertRecord("customers", { ...customer, last_visit_at: visit.check_in_at });
    await server.insertRecords("visits", [earlierVisit, visit, buildVisit(rep, customer)]);

    await runTriggers(updateLastVisit, [await captureWrite(server, "visits", visit.id, null)]);

    expect(await server.getRecord("customers", customer.id)).toMatchObject({
      last_visit_at: earlierVisit.check_in_at,
    });
  });

  test("does not recreate a deleted customer", async () => {
    await runTriggers(updateLastVisit, [await writeVisit(visit)]);

    expect(await server.listRecords("customers")).toEqual([]);
  });
});
