import { OWNER_FIELDS } from "@domain";
import indexFile from "../../firestore.indexes.json";
import { isDeclared } from "../emulator/index-coverage";

// The server and Chromium tests fail when they run a query that has no index. They do not run every query
// as every role, so this test requires each index in all the scopes that `getScopeFilters` can produce.

/** The indexes of queries that the server runs, or that the app runs in one scope only. */
const FIXED_SCOPE_INDEXES = [
  "activityEvents: user_id, at",
  "customers: owner_id, deleted_at, synced_at",
  "customers: code_key, phone_key",
  "customers: owner_id, deleted_at, phone_key",
  "orders: rep_id, status, decided_at",
  "orders: customer_id, status, submitted_at",
  "orders: status, sync_state, next_attempt_at, decided_at",
  "visits: customer_id, check_in_at",
  "visits: status, check_in_at",
  "visits: status, day",
  "visits: rep_id, day, synced_at",
  "visits: day, rep_id",
  "visits: team_id, day, rep_id",
];

function describeIndex({ collectionGroup, fields }) {
  return `${collectionGroup}: ${fields.map(({ fieldPath }) => fieldPath).join(", ")}`;
}

function listScopeVariants({ collectionGroup, fields }) {
  const ownerField = OWNER_FIELDS[collectionGroup];
  const otherFields = fields.filter(({ fieldPath }) => fieldPath !== "team_id" && fieldPath !== ownerField);
  return [[], ["team_id"], [ownerField], ["team_id", ownerField]].map((scopeFields) => ({
    collectionGroup,
    fields: [...scopeFields.map((fieldPath) => ({ fieldPath, order: "ASCENDING" })), ...otherFields],
  }));
}

test("each index of a scoped query is declared for every scope", () => {
  const missingVariants = indexFile.indexes
    .filter(
      (index) => index.collectionGroup in OWNER_FIELDS && !FIXED_SCOPE_INDEXES.includes(describeIndex(index)),
    )
    .flatMap(listScopeVariants)
    .filter((variant) => variant.fields.length > 1 && !isDeclared(variant));

  expect(missingVariants.map(describeIndex)).toEqual([]);
});
