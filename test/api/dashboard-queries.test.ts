import { buildFigureOrdersQuery, buildFigureVisitsQuery } from "@/hooks/figures/figure-records";
import { getMonthRange } from "@domain";
import { setUpPhones } from "../support/jest-phones";
import { setUpTestServer } from "../support/jest-server";
import { buildCompletedVisit, buildCustomer, buildProfile, buildSubmittedOrder } from "../support/records";

const server = setUpTestServer();
const openPhone = setUpPhones(server);
const REPS = [
  buildProfile({ id: "ana" }),
  buildProfile({ id: "ben" }),
  buildProfile({ id: "cai", team_id: "south" }),
];
const LAST_SECOND = Date.parse("2026-01-31T23:59:59Z");
const NEXT_MONTH_START = Date.parse("2026-02-01T00:00:00Z");

beforeEach(async () => {
  for (const rep of REPS) {
    const customer = buildCustomer(rep);
    await server.insertRecords("orders", [
      buildSubmittedOrder(rep, customer, { submitted_at: LAST_SECOND }),
      buildSubmittedOrder(rep, customer, { submitted_at: LAST_SECOND, status: "rejected" }),
      buildSubmittedOrder(rep, customer, { submitted_at: NEXT_MONTH_START, status: "approved" }),
    ]);
    await server.insertRecord(
      "visits",
      buildCompletedVisit(rep, customer, { check_in_at: LAST_SECOND, outcome: "order_taken" }),
    );
  }
});

test.each([
  ["admin", {}, ["ana", "ben", "cai"]],
  ["admin", { ownerId: "cai" }, ["cai"]],
  ["manager", { teamId: "south" }, ["ana", "ben"]],
  ["manager", { ownerId: "ben" }, ["ben"]],
] as const)(
  "for the role %s and the scope %j, figures open the records of %j",
  async (role, scope, expected) => {
    const actor = await server.createUser({ role });
    const { backend } = await openPhone(actor);
    const params = { ...getMonthRange("2026-01"), ...scope };

    const results = await Promise.all([
      backend.fetchRecords(buildFigureOrdersQuery(actor, params, "UTC")),
      backend.fetchRecords(buildFigureVisitsQuery(actor, params)),
      backend.fetchRecords(buildFigureVisitsQuery(actor, { ...params, outcome: "order_taken" })),
    ]);

    for (const { records } of results) expect(records.map(({ rep_id }) => rep_id).sort()).toEqual(expected);
  },
);
