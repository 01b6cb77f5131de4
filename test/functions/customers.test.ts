import { buildCreateChange } from "../support/changes";
import { setUpTestServer } from "../support/jest-server";
import {
  buildCompletedVisit,
  buildCustomer,
  buildProfile,
  buildSubmittedOrder,
  buildVisit,
} from "../support/records";

const server = setUpTestServer();

let rep, customer;

beforeEach(async () => {
  rep = await server.createUser();
  customer = await server.insertRecord("customers", buildCustomer(rep));
});

describe("deleteCustomer", () => {
  function deleteCustomer(id = customer.id) {
    return server.callFunction(rep, "deleteCustomer", { customer_id: id });
  }

  test("deletes a customer without orders outright, and is safe to repeat", async () => {
    await deleteCustomer();
    await deleteCustomer();

    expect(await server.getRecord("customers", customer.id)).toBeNull();
  });

  test("soft-deletes a customer whose only order the caller cannot read", async () => {
    await server.insertRecord("orders", buildSubmittedOrder(buildProfile(), customer));

    await deleteCustomer();

    expect(await server.getRecord("customers", customer.id)).toEqual({
      ...customer,
      deleted_at: expect.any(Number),
    });
  });

  test("removes everybody's planned visits and keeps past ones", async () => {
    const plans = [buildVisit(rep, customer), buildVisit(buildProfile(), customer)];
    const pastVisits = [buildCompletedVisit(rep, customer), buildVisit(rep, customer, { status: "missed" })];
    await server.insertRecords("visits", [...plans, ...pastVisits]);

    await deleteCustomer();

    expect(new Set(await server.listRecords("visits"))).toEqual(new Set(pastVisits));
  });

  test("is not undone by a replay of the customer's creation", async () => {
    const change = buildCreateChange("customers", { name: "Kiosk", phone: "5550199", owner_id: rep.id });
    await server.callFunction(rep, "commitChange", change);
    await deleteCustomer(change.record_id);

    await expect(server.callFunction(rep, "commitChange", change)).rejects.toMatchObject({
      reason: "record_deleted",
    });
  });
});

describe("findPhoneOwners", () => {
  function findPhoneOwners(phone, customerId = null, caller = rep) {
    return server.callFunction(caller, "findPhoneOwners", {
      phone,
      owner_id: caller.id,
      customer_id: customerId,
    });
  }

  test("names a teammate once, and treats 0033 and +33 as the same prefix", async () => {
    const teammate = buildProfile();
    const fields = { phone: "+33123456789" };
    await server.insertRecords("customers", [
      buildCustomer(teammate, fields),
      buildCustomer(teammate, fields),
    ]);

    expect(await findPhoneOwners("0033 1 23 45 67 89")).toEqual([teammate.id]);
  });

  test("ignores the edited customer, deleted customers and other teams", async () => {
    await server.insertRecords("customers", [
      buildCustomer(rep, { deleted_at: 1 }),
      buildCustomer(buildProfile({ team_id: "south" })),
    ]);

    expect(await findPhoneOwners(customer.phone, customer.id)).toEqual([]);
  });

  test("covers only the own customers of an owner without a team", async () => {
    const admin = await server.createUser({ role: "admin" });
    await server.insertRecords("customers", [
      buildCustomer(admin),
      buildCustomer(buildProfile({ role: "admin" })),
    ]);

    expect(await findPhoneOwners(customer.phone, null, admin)).toEqual([admin.id]);
  });
});

describe("setCustomerCode", () => {
  let manager;

  beforeEach(async () => {
    manager = await server.createUser({ role: "manager" });
  });

  function setCode(code, id = customer.id) {
    return server.callFunction(manager, "setCustomerCode", { customer_id: id, code });
  }

  test("stores the trimmed code, and is safe to repeat", async () => {
    await setCode(" 007 ");
    await setCode(" 007 ");

    expect(await server.getRecord("customers", customer.id)).toEqual({ ...customer, code: "007" });
  });

  test("refuses a code that another team's customer has in another case", async () => {
    await server.insertRecord(
      "customers",
      buildCustomer(buildProfile({ team_id: "south" }), { code: "ALF" }),
    );

    await expect(setCode("alf")).rejects.toMatchObject({ reason: "code_taken" });
  });

  test("reuses the code of a deleted customer", async () => {
    await server.insertRecord("customers", buildCustomer(rep, { code: "ALF", deleted_at: 1 }));

    expect(await setCode("ALF")).toMatchObject({ code: "ALF" });
  });

  test("gives a code to only one of two concurrent requests", async () => {
    const otherCustomer = await server.insertRecord("customers", buildCustomer(rep));

    await Promise.allSettled([setCode("ALF"), setCode("ALF", otherCustomer.id)]);

    expect(await server.listRecords("customers", ["code", "==", "ALF"])).toHaveLength(1);
  });
});
