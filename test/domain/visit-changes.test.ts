import {
  buildHandoverFields,
  correctChangeTimes,
  DAY_MS,
  EMPTY_VISIT_LOG,
  HOUR_MS,
  MINUTE_MS,
} from "@domain";
import { buildCreateChange, buildDeleteChange, buildNextChange, buildUpdateChange } from "../support/changes";
import { MemoryStore } from "../support/memory-store";
import { buildCustomer, buildProfile, buildVisit } from "../support/records";

const TODAY = "2027-01-07";
const TOMORROW = "2027-01-08";

function parseTime(time) {
  return Date.parse(`${TODAY}T${time}Z`);
}

const NOW = parseTime("23:30");
const rep = buildProfile();
const teammate = buildProfile();
const manager = buildProfile({ role: "manager" });
const customer = buildCustomer(rep);
const plan = buildVisit(rep, customer, { planned_for: TODAY, updated_at: parseTime("08:00") });

const CHECK_IN = {
  customer_id: customer.id,
  rep_id: rep.id,
  check_in_at: parseTime("10:00"),
  check_in_lat: 52.37,
  check_in_lng: 4.9,
  check_in_accuracy: 8,
};
const CHECK_OUT = { check_out_at: parseTime("10:20"), outcome: "follow_up", notes: "Back on Friday" };
const plannedCheckIn = buildUpdateChange(
  "visits",
  plan,
  { ...CHECK_IN, planned_for: TODAY },
  CHECK_IN.check_in_at,
);
const unplannedCheckIn = buildCreateChange("visits", CHECK_IN, CHECK_IN.check_in_at);
const plannedUndo = buildNextChange(plannedCheckIn, EMPTY_VISIT_LOG);
const unplannedUndo = { ...buildNextChange(unplannedCheckIn, {}), operation: "delete" };

let store;

beforeEach(() => {
  store = new MemoryStore(NOW);
  store.setRecord("profiles", teammate);
  store.setRecord("customers", customer);
  store.setRecord("visits", plan);
});

function buildCheckOut(checkIn, fields = {}) {
  return buildNextChange(checkIn, { ...CHECK_OUT, ...fields }, CHECK_OUT.check_out_at);
}

async function syncChanges(...changes) {
  return (await store.commitQueue(rep, changes)).record;
}

/** Null removes the plan. */
function editPlanAsManager(fields, time = "15:00") {
  const change = fields
    ? buildUpdateChange("visits", plan, fields, parseTime(time))
    : buildDeleteChange("visits", plan, parseTime(time));
  return store.commitChange(manager, change);
}

async function getLockHolderId() {
  return (await store.getRecord("visitLocks", rep.id))?.visit_id ?? null;
}

describe("check-in and checkout", () => {
  test("a check-in without a position is flagged", async () => {
    const checkIn = buildUpdateChange("visits", plan, { check_in_at: NOW });

    expect(await syncChanges(checkIn)).toMatchObject({ status: "in_progress", location_missing: true });
  });

  test("a visit counts on its check-in day in the company's time zone", async () => {
    const { record } = await store.commitChange(rep, plannedCheckIn, "Pacific/Kiritimati");

    expect(record).toMatchObject({ planned_for: TODAY, day: TOMORROW });
  });

  test("a check-in from a clock that is a day fast is stored near the current time", async () => {
    const visit = await syncChanges(buildUpdateChange("visits", plan, { check_in_at: NOW + DAY_MS }));

    expect(visit.check_in_at).toBe(NOW + 5 * MINUTE_MS);
  });

  test("a checkout needs an outcome", async () => {
    const sync = syncChanges(plannedCheckIn, buildCheckOut(plannedCheckIn, { outcome: null }));

    await expect(sync).rejects.toMatchObject({ reason: "invalid_input" });
  });

  test.each([
    ["09:00", "10:00", false],
    ["22:00", "22:00", false],
    ["23:00", "22:00", true],
  ])("a checkout at %s is stored as %s, with auto_closed %s", async (tapTime, storedTime, autoClosed) => {
    const checkOut = buildCheckOut(plannedCheckIn, { check_out_at: parseTime(tapTime) });

    expect(await syncChanges(plannedCheckIn, checkOut)).toMatchObject({
      check_out_at: parseTime(storedTime),
      auto_closed: autoClosed,
    });
  });

  test("a check-in whose reply was lost is accepted again with another clock correction", async () => {
    await syncChanges(unplannedCheckIn);
    const resentCheckIn = correctChangeTimes(unplannedCheckIn, (time) => time + 40);

    expect(await syncChanges(resentCheckIn, buildCheckOut(resentCheckIn))).toMatchObject({
      ...CHECK_IN,
      ...CHECK_OUT,
    });
  });
});

describe("one rep on two phones", () => {
  beforeEach(() => syncChanges(plannedCheckIn));

  test("cannot open a second visit", async () => {
    await expect(syncChanges(unplannedCheckIn)).rejects.toMatchObject({ reason: "visit_in_progress" });
  });

  test("sends the second visit once it is finished, and the first keeps the lock", async () => {
    expect(await syncChanges(unplannedCheckIn, buildCheckOut(unplannedCheckIn))).toMatchObject({
      status: "completed",
    });
    expect(await getLockHolderId()).toBe(plan.id);
  });

  test("opens the second visit after the first has ended", async () => {
    await syncChanges(buildCheckOut(plannedCheckIn));

    await syncChanges(unplannedCheckIn);

    expect(await getLockHolderId()).toBe(unplannedCheckIn.record_id);
  });

  const secondCheckIn = buildUpdateChange(
    "visits",
    plan,
    { ...CHECK_IN, check_in_at: parseTime("11:00") },
    parseTime("11:00"),
  );

  test("cannot replace the first phone's check-in", async () => {
    await expect(syncChanges(secondCheckIn)).rejects.toMatchObject({ reason: "visit_already_started" });
  });

  test("does not undo the first phone's check-in by undoing the second's", async () => {
    expect(await syncChanges(secondCheckIn, buildNextChange(secondCheckIn, EMPTY_VISIT_LOG))).toMatchObject(
      CHECK_IN,
    );
  });
});

describe.each([
  ["moved", { planned_for: TOMORROW }],
  ["reassigned", { rep_id: teammate.id }],
  ["removed", null],
])("a plan that the manager %s", (_, planFields) => {
  test("at 15:00 is stored whole as the visit that the rep made offline at 10:00", async () => {
    await editPlanAsManager(planFields);

    expect(await syncChanges(plannedCheckIn, buildCheckOut(plannedCheckIn))).toMatchObject({
      ...CHECK_IN,
      ...CHECK_OUT,
      status: "completed",
      day: TODAY,
      team_id: "north",
    });
  });

  test.each(["09:00", "15:00"])("at %s is unaffected by a check-in that was undone offline", async (time) => {
    const { record: expected } = await editPlanAsManager(planFields, time);

    await syncChanges(plannedCheckIn, plannedUndo);

    expect(await store.getRecord("visits", plan.id)).toEqual(expected);
  });

  test("after the check-in arrived is refused", async () => {
    await syncChanges(plannedCheckIn);

    await expect(editPlanAsManager(planFields)).rejects.toMatchObject({ reason: "visit_already_started" });
  });
});

describe("a reassigned plan that the new rep has started", () => {
  const separateVisitId = `${plan.id}_${rep.id}`;
  let teammateVisit;

  beforeEach(async () => {
    const { record } = await editPlanAsManager({ rep_id: teammate.id });
    const checkIn = buildUpdateChange("visits", record, { check_in_at: parseTime("16:00") }, NOW);
    teammateVisit = (await store.commitChange(teammate, checkIn)).record;
    await syncChanges(plannedCheckIn);
  });

  test("stays the new rep's, and the first rep's offline visit is stored beside it", async () => {
    await syncChanges(buildCheckOut(plannedCheckIn));

    expect(await store.getRecord("visits", plan.id)).toEqual(teammateVisit);
    expect(await store.getRecord("visits", separateVisitId)).toMatchObject({ ...CHECK_IN, ...CHECK_OUT });
  });

  test("is all that remains after the first rep's undo", async () => {
    await syncChanges(plannedUndo);

    expect(await store.getRecord("visits", plan.id)).toEqual(teammateVisit);
    expect(await store.getRecord("visits", separateVisitId)).toBeNull();
  });
});

describe("undoing a check-in", () => {
  test("restores the plan and releases the lock", async () => {
    await syncChanges(plannedCheckIn);

    expect(await syncChanges(plannedUndo)).toEqual({
      ...plan,
      revision: plannedUndo.id,
      updated_at: plannedUndo.edited_at,
    });
    expect(await getLockHolderId()).toBeNull();
  });

  test("deletes an unplanned visit, which a delayed duplicate does not restore", async () => {
    await syncChanges(unplannedCheckIn);
    await syncChanges(unplannedUndo);

    expect(await syncChanges(unplannedCheckIn)).toBeNull();
    expect(await getLockHolderId()).toBeNull();
  });

  test.each([
    ["moved", { planned_for: TOMORROW }, expect.objectContaining({ status: "planned", day: TOMORROW })],
    ["removed", null, null],
  ])("leaves a plan %s that was so before the check-in arrived", async (_, planFields, expected) => {
    await editPlanAsManager(planFields);
    await syncChanges(plannedCheckIn);

    expect(await syncChanges(plannedUndo)).toEqual(expected);
    expect(await getLockHolderId()).toBeNull();
  });

  test("and checking in again after a lost reply stores the second time", async () => {
    await syncChanges(plannedCheckIn);
    const secondCheckIn = buildNextChange(plannedUndo, { ...CHECK_IN, check_in_at: parseTime("11:00") });

    expect(await syncChanges(plannedCheckIn, plannedUndo, secondCheckIn)).toMatchObject(secondCheckIn.fields);
  });

  test.each([
    [
      "planned",
      plannedCheckIn,
      plannedUndo,
      expect.objectContaining({ status: "planned", auto_closed: false }),
    ],
    ["unplanned", unplannedCheckIn, unplannedUndo, null],
  ])("replaces a later automatic close of the %s visit", async (_, checkIn, undo, expected) => {
    const visit = await syncChanges(checkIn);
    store.setRecord("visits", {
      ...visit,
      status: "completed",
      auto_closed: true,
      check_out_at: visit.check_in_at + 12 * HOUR_MS,
    });

    expect(await syncChanges(undo)).toEqual(expected);
  });

  test("is refused after the checkout", async () => {
    const visit = await syncChanges(plannedCheckIn, buildCheckOut(plannedCheckIn));

    await expect(syncChanges(buildUpdateChange("visits", visit, EMPTY_VISIT_LOG))).rejects.toMatchObject({
      reason: "visit_already_started",
    });
  });
});

describe("for a customer who was handed over meanwhile", () => {
  const planCreation = buildCreateChange(
    "visits",
    { customer_id: customer.id, rep_id: rep.id, planned_for: TODAY },
    parseTime("08:00"),
  );

  beforeEach(() => {
    store.setRecord("customers", {
      ...customer,
      ...buildHandoverFields("customers", customer, NOW),
      owner_id: "other",
      team_id: "south",
    });
  });

  test("a visit counts for the rep who made it", async () => {
    expect(await syncChanges(unplannedCheckIn)).toMatchObject({ rep_id: rep.id, team_id: "north" });
  });

  test("a plan goes to the new owner", async () => {
    await syncChanges(planCreation);

    expect(await store.getRecord("visits", planCreation.record_id)).toMatchObject({
      rep_id: "other",
      team_id: "south",
    });
  });

  test("a check-in that is sent after its plan counts for the rep who made it", async () => {
    const visit = await syncChanges(planCreation, buildNextChange(planCreation, CHECK_IN));

    expect(visit).toMatchObject({ rep_id: rep.id, team_id: "north", status: "in_progress" });
  });
});

test("a visit to a deleted customer is refused", async () => {
  store.setRecord("customers", { ...customer, deleted_at: NOW });

  await expect(syncChanges(unplannedCheckIn)).rejects.toMatchObject({ reason: "customer_unavailable" });
});
