import { getSearchKey } from "@domain";
import { importFile, previewFile } from "../support/imports";
import { setUpTestServer } from "../support/jest-server";
import { buildCustomer, buildVisit } from "../support/records";

const server = setUpTestServer();
const NEW_CUSTOMER_CSV = "Code,Name,Phone\nC1,Corner Shop,020 555 0142";

let admin;
let rep;
beforeEach(async () => {
  admin = await server.createUser({ role: "admin" });
  rep = await server.createUser({ full_name: "Inés Roca" });
});

const buildFile = (text) => ({ kind: "customers", text, defaults: { owner_id: rep.id } });
const importCustomers = (text) => importFile(server, admin, buildFile(text));
const insertCustomer = (fields, owner = rep) =>
  server.insertRecord("customers", buildCustomer(owner, fields));

describe("a new customer", () => {
  test("has the default owner's team and no creator", async () => {
    await importCustomers(NEW_CUSTOMER_CSV);

    expect(await server.listRecords("customers")).toMatchObject([
      {
        code: "C1",
        phone: "0205550142",
        type: "retailer",
        owner_id: rep.id,
        team_id: "north",
        created_by: null,
      },
    ]);
  });

  test.each(["shop", "5550142"])("is found by the search key of '%s'", async (query) => {
    await importCustomers(NEW_CUSTOMER_CSV);

    const customers = await server.listRecords("customers", [
      "search_keys",
      "array-contains",
      getSearchKey(query),
    ]);
    expect(customers).toHaveLength(1);
  });

  test("is added once by overlapping runs, with or without a code", async () => {
    const { run } = await previewFile(server, admin, buildFile(`${NEW_CUSTOMER_CSV}\n,Kiosk,0205550199`));

    await Promise.all([run(), run()]);

    expect(await server.listRecords("customers")).toHaveLength(2);
  });
});

describe("matching", () => {
  test("by code changes only the values that the file has", async () => {
    const otherRep = await server.createUser({ team_id: "south" });
    const customer = await insertCustomer({ code: "C1", notes: "Side gate", lat: 1, lng: 2 }, otherRep);

    await importCustomers("Code,Area,Notes\nc1,Docklands,");

    expect(await server.listRecords("customers")).toEqual([{ ...customer, area: "Docklands" }]);
  });

  test("by phone and name keeps the customer's code", async () => {
    const customer = await insertCustomer({ code: "C1" });

    await importCustomers("Name,Phone,Area\nCorner Shop,(020) 555-0142,Docklands");

    expect(await server.listRecords("customers")).toEqual([{ ...customer, area: "Docklands" }]);
  });

  test("gives a customer without a code to the first of two rows with its phone and name", async () => {
    const customer = await insertCustomer({});

    const preview = await importCustomers(`${NEW_CUSTOMER_CSV}\nC2,Corner Shop,0205550142`);

    expect(preview).toMatchObject([{ status: "changed" }, { status: "added" }]);
    expect(await server.getRecord("customers", customer.id)).toEqual({ ...customer, code: "C1" });
  });

  test.each([
    ["has another code", { code: "C2" }],
    ["has another name", { name: "Kiosk" }],
    ["is deleted", { code: "C1", deleted_at: 1 }],
  ])("passes over a customer that %s", async (_, fields) => {
    const customer = await insertCustomer(fields);

    expect(await importCustomers(NEW_CUSTOMER_CSV)).toMatchObject([{ status: "added" }]);
    expect(await server.getRecord("customers", customer.id)).toEqual(customer);
  });

  test("finds a code that was set after the preview", async () => {
    const customer = await insertCustomer({ name: "Kiosk" });
    const { run } = await previewFile(server, admin, buildFile(NEW_CUSTOMER_CSV));
    await server.callFunction(admin, "setCustomerCode", { customer_id: customer.id, code: "C1" });

    await run();

    expect(await server.listRecords("customers")).toMatchObject([{ id: customer.id, code: "C1" }]);
  });

  test("skips a row that fits two customers", async () => {
    await Promise.all([insertCustomer({}), insertCustomer({})]);

    expect(await importCustomers(NEW_CUSTOMER_CSV)).toMatchObject([{ cause: "match_ambiguous" }]);
  });
});

describe("the owner column", () => {
  const importWithOwner = (owner) =>
    importCustomers(`Code,Name,Phone,Owner\nC1,Corner Shop,0205550142,${owner}`);

  test.each(["email", "full_name"])("takes an employee's %s in any case", async (field) => {
    const owner = await server.createUser({ full_name: "Ben Okafor", team_id: "south" });

    await importWithOwner(owner[field].toUpperCase());

    expect(await server.listRecords("customers")).toMatchObject([{ owner_id: owner.id, team_id: "south" }]);
  });

  test("refuses a deactivated employee", async () => {
    const inactiveUser = await server.createUser({ active: false });

    expect(await importWithOwner(inactiveUser.email)).toMatchObject([
      { cause: "owner_unknown", value: inactiveUser.email },
    ]);
  });

  test("refuses a name that two employees have", async () => {
    await server.createUser({ full_name: "Ines Roca" });

    expect(await importWithOwner("Inés Roca")).toMatchObject([{ cause: "owner_ambiguous" }]);
  });

  test("is required when there is no default owner", async () => {
    const preview = await importFile(server, admin, { kind: "customers", text: NEW_CUSTOMER_CSV });

    expect(preview).toMatchObject([{ field: "owner", cause: "required" }]);
  });

  test("hands an existing customer over with its planned visits", async () => {
    const recipient = await server.createUser({ team_id: "south" });
    const customer = await insertCustomer({ code: "C1" });
    const visit = await server.insertRecord("visits", buildVisit(rep, customer));

    await importWithOwner(recipient.email);

    const movedFields = { team_id: "south", former_owner_ids: [rep.id] };
    expect(await server.getRecord("customers", customer.id)).toMatchObject({
      ...movedFields,
      owner_id: recipient.id,
    });
    expect(await server.getRecord("visits", visit.id)).toMatchObject({
      ...movedFields,
      rep_id: recipient.id,
    });
  });

  test("refuses a handover to an admin without a team", async () => {
    await insertCustomer({ code: "C1" });

    expect(await importWithOwner(admin.email)).toMatchObject([{ cause: "owner_without_team" }]);
  });
});
