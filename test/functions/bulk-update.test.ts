import { range } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import { updateRecords } from "../../functions/src/lib/bulk-update";
import { setUpServerWithoutTriggers } from "../support/jest-server";
import { buildCustomer, buildProfile } from "../support/records";

const server = setUpServerWithoutTriggers();
const rep = buildProfile();
const customers = range(10, 70).map((index) => buildCustomer(rep, { id: `customer-${index}` }));

beforeEach(() => server.insertRecords("customers", customers));
afterEach(() => jest.restoreAllMocks());

function moveCustomersSouth() {
  return updateRecords(server.database, {
    collection: "customers",
    filters: [],
    fieldMask: ["team_id"],
    buildFields: ({ team_id }) => (team_id === "south" ? null : { team_id: "south" }),
  });
}

// The emulator does not count index entries towards the size limit of a commit.
test("60 customers are written in three commits", async () => {
  const commitSpy = jest.spyOn(WriteBatch.prototype, "commit");

  await moveCustomersSouth();

  expect(commitSpy).toHaveBeenCalledTimes(3);
});

test("a conflict after a page's first commit counts each record once", async () => {
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, "commit").mockImplementationOnce(async function () {
    await server.insertRecord("customers", { ...customers.at(-1), notes: "Closed on Mondays" });
    return commit.call(this);
  });

  expect(await moveCustomersSouth()).toBe(60);
  expect(await server.listRecords("customers", ["team_id", "==", "north"])).toEqual([]);
});
