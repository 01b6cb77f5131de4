import { groupBy, sortBy, uniq } from "es-toolkit";
import {
  customerFieldsSchema,
  DAY_MS,
  ORDER_STATUSES,
  orderFieldsSchema,
  productFieldsSchema,
  TASK_STATUSES,
  taskFieldsSchema,
  VISIT_STATUSES,
  visitFieldsSchema,
} from "@domain";
import { getDemoOptions } from "../../dev/demo";
import { generateCompany } from "../../dev/demo/generate-company";

function listStatuses(records) {
  return new Set(records.map((record) => record.status));
}

test("equal options generate equal records", () => {
  const options = { ...getDemoOptions(), pastDayCount: 3 };
  expect(generateCompany(options)).toEqual(generateCompany(options));
});

test("a company of 200 reps has unique e-mails, customer codes and SKUs", () => {
  const { profiles, customers, products } = generateCompany({
    ...getDemoOptions(),
    teamCount: 20,
    repsPerTeam: 10,
    customersPerRep: 5,
    productCount: 2_000,
    pastDayCount: 0,
    futureDayCount: 0,
  });

  expect(uniq(profiles.map((profile) => profile.email))).toHaveLength(222);
  expect(uniq(customers.map((customer) => customer.code).filter(Boolean))).toHaveLength(800);
  expect(uniq(products.map((product) => product.sku))).toHaveLength(2_000);
});

describe.each([
  ["a weekday afternoon", "2027-01-07T15:00Z", "UTC"],
  ["a Sunday", "2027-03-14T20:00Z", "America/Vancouver"],
  ["the first minute of a month", "2027-01-31T17:00:30Z", "Asia/Bangkok"],
])("the demo company on %s", (_, time, timeZone) => {
  const now = Date.parse(time);
  const company = generateCompany({ ...getDemoOptions(), now, timeZone });

  test.each([
    ["customers", customerFieldsSchema],
    ["orders", orderFieldsSchema],
    ["products", productFieldsSchema],
    ["tasks", taskFieldsSchema],
    ["visits", visitFieldsSchema],
  ])("has valid %s", (collection, schema) => {
    expect(company[collection].filter((record) => !schema.safeParse(record).success)).toEqual([]);
  });

  test("has records in every status", () => {
    expect(listStatuses(company.orders)).toEqual(new Set(ORDER_STATUSES));
    expect(listStatuses(company.tasks)).toEqual(new Set(TASK_STATUSES));
    expect(listStatuses(company.visits)).toEqual(new Set(VISIT_STATUSES));
  });

  test("numbers each month's orders by submission time, without gaps", () => {
    const orders = sortBy(
      company.orders.filter((order) => order.number),
      ["submitted_at"],
    );
    for (const monthOrders of Object.values(groupBy(orders, (order) => order.number.split("-")[1]))) {
      const sequences = monthOrders.map((order) => Number(order.number.split("-")[2]));
      expect(sequences).toEqual(monthOrders.map((_, index) => index + 1));
    }
  });

  test("has no event in the future", () => {
    expect([...company.activityEvents, ...company.syncEvents].filter((event) => event.at > now)).toEqual([]);
  });

  test("has customers who last ordered over 30 days ago", () => {
    const quietCustomers = company.customers.filter(
      ({ last_order }) => last_order && last_order.submitted_at < now - 30 * DAY_MS,
    );
    expect(quietCustomers.length).toBeGreaterThan(8);
  });
});
