import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildOpenVisit, buildProfile } from "../support/records";
import { setUpRulesClients } from "../support/rules-client";

const server = setUpTestServer();
const connectAs = setUpRulesClients(server);

let rep, client, customer, visit;

beforeEach(async () => {
  rep = await server.insertRecord("profiles", buildProfile());
  customer = await server.insertRecord("customers", buildCustomer(rep));
  client = connectAs(rep);
  visit = buildOpenVisit(rep, customer);
});

function buildLockWrite(visitId, repId = rep.id) {
  return ["visitLocks", { id: repId, visit_id: visitId }];
}

describe("with no visit in progress", () => {
  test("a visit opens together with the lock", async () => {
    expect(await client.tryBatch([["visits", visit], buildLockWrite(visit.id)])).toBe("allowed");
  });

  test("a visit cannot open without the lock", async () => {
    expect(await client.trySet("visits", visit)).toBe("denied");
  });

  test("the lock cannot be acquired without an open visit", async () => {
    expect(await client.tryBatch([buildLockWrite(visit.id)])).toBe("denied");
  });

  test("another rep's lock cannot be acquired", async () => {
    const writes = [["visits", visit], buildLockWrite(visit.id), buildLockWrite(visit.id, "other")];

    expect(await client.tryBatch(writes)).toBe("denied");
  });
});

describe("with a visit in progress", () => {
  beforeEach(() => client.tryBatch([["visits", visit], buildLockWrite(visit.id)]));

  function buildCheckOutWrite(openVisit) {
    return ["visits", { ...openVisit, status: "completed", check_out_at: Date.now(), outcome: "closed" }];
  }

  test("a second visit cannot take the lock", async () => {
    const secondVisit = buildOpenVisit(rep, customer);

    expect(await client.tryBatch([["visits", secondVisit], buildLockWrite(secondVisit.id)])).toBe("denied");
  });

  test("the visit ends together with the lock's release", async () => {
    expect(await client.tryBatch([buildCheckOutWrite(visit), buildLockWrite(null)])).toBe("allowed");
  });

  test("the visit cannot end and keep the lock", async () => {
    expect(await client.tryBatch([buildCheckOutWrite(visit)])).toBe("denied");
  });

  test("a visit that arrives finished needs no lock", async () => {
    expect(await client.tryBatch([buildCheckOutWrite(buildOpenVisit(rep, customer))])).toBe("allowed");
  });

  test("another visit cannot release the lock", async () => {
    const writes = [buildCheckOutWrite(buildOpenVisit(rep, customer)), buildLockWrite(null)];

    expect(await client.tryBatch(writes)).toBe("denied");
  });
});
