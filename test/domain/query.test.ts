import { matchesQuery, mergeRecords } from "@domain";
import { buildCustomer, buildProfile, buildTask } from "../support/records";

const rep = buildProfile();

test.each([
  [["search_keys", "array-contains", "pana"], true],
  [["search_keys", "array-contains", "luna"], false],
  [["type", "in", ["retailer", "other"]], true],
  [["deleted_at", "==", null], true],
  [["last_visit_at", "<", 1], false],
  [["created_at", ">=", 5], true],
  [["created_at", ">", 5], false],
])("matchesQuery with filter %j is %s", (filter, expected) => {
  const customer = buildCustomer(rep, { name: "Panadería", created_at: 5 });

  expect(matchesQuery(customer, { collection: "customers", filters: [filter] })).toBe(expected);
});

describe("mergeRecords", () => {
  const query = { collection: "tasks", filters: [["status", "==", "open"]], sort: ["due_at", "desc"] };
  const tasks = [buildTask(rep, { id: "c", due_at: 3 }), buildTask(rep, { id: "a", due_at: 1 })];

  test.each([
    ["inserts a new record in order", "b", { due_at: 2 }, ["c", "b", "a"]],
    ["breaks a tie by id, in the direction of the sort", "d", { due_at: 3 }, ["d", "c", "a"]],
    ["removes a record that no longer matches", "c", { status: "done" }, ["a"]],
    ["removes a deleted record", "a", null, ["c"]],
  ])("%s", (_, id, fields, expectedIds) => {
    const updates = new Map([[id, fields && buildTask(rep, { id, ...fields })]]);

    expect(mergeRecords(tasks, updates, query).map((task) => task.id)).toEqual(expectedIds);
  });

  test("returns the same array when no update concerns it", () => {
    expect(mergeRecords(tasks, new Map([["other", null]]), query)).toBe(tasks);
  });
});
