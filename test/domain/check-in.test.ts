import { buildCheckInPosition, checkOutFormSchema, listVisitFlags, suggestCustomerPosition } from "@domain";
import { buildCustomer, buildOpenVisit, buildProfile } from "../support/records";

const rep = buildProfile();
const unlocatedCustomer = buildCustomer(rep);
const locatedCustomer = buildCustomer(rep, { lat: 52.37, lng: 4.9 });

describe("buildCheckInPosition", () => {
  const position = { lat: 52.371, lng: 4.9, accuracy: 8 };

  test("measures the distance to the customer's position", () => {
    expect(buildCheckInPosition(position, locatedCustomer)).toEqual({
      check_in_lat: 52.371,
      check_in_lng: 4.9,
      check_in_accuracy: 8,
      check_in_distance: 111,
    });
  });

  test("has no distance for a customer without a position", () => {
    expect(buildCheckInPosition(position, unlocatedCustomer).check_in_distance).toBeNull();
  });
});

test.each([
  [{}, []],
  [{ check_in_distance: 350, check_in_accuracy: 50 }, []],
  [{ check_in_distance: 351, check_in_accuracy: 50 }, ["distant"]],
  [{ location_missing: true, auto_closed: true }, ["no_location", "auto_closed"]],
])("a visit with %j has the flags %j", (fields, expected) => {
  expect(listVisitFlags(buildOpenVisit(rep, locatedCustomer, fields))).toEqual(expected);
});

describe("suggestCustomerPosition", () => {
  test("returns the check-in's coordinates for a customer without a position", () => {
    const visit = buildOpenVisit(rep, unlocatedCustomer, { check_in_lat: 0, check_in_lng: 9.5 });

    expect(suggestCustomerPosition(unlocatedCustomer, visit)).toEqual({ lat: 0, lng: 9.5 });
  });

  test.each([
    ["the customer has a position", locatedCustomer, {}],
    ["the check-in has no position", unlocatedCustomer, { check_in_lat: null, check_in_lng: null }],
    ["the fix is coarse", unlocatedCustomer, { check_in_accuracy: 301 }],
  ])("returns null when %s", (_, customer, fields) => {
    expect(suggestCustomerPosition(customer, buildOpenVisit(rep, customer, fields))).toBeNull();
  });
});

test("the checkout form requires an outcome", () => {
  const { error } = checkOutFormSchema.safeParse({ outcome: null, notes: "" });

  expect(error?.issues).toMatchObject([{ path: ["outcome"], message: "visits.outcomeRequired" }]);
});
