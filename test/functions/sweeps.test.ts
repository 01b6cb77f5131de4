import { range } from "es-toolkit";
import { COMPANY_ID, DAY_MS, HOUR_MS } from "@domain";
import { sessionHandlers } from "../../functions/src/session/handlers";
import { closeStaleVisits, markMissedVisits } from "../../functions/src/visits/sweeps";
import { buildCallContext } from "../support/callable-table";
import { buildCreateChange, buildUpdateChange } from "../support/changes";
import { setUpServerWithoutTriggers } from "../support/jest-server";
import {
  buildCompletedVisit,
  buildCustomer,
  buildOpenVisit,
  buildProfile,
  buildVisit,
} from "../support/records";

const server = setUpServerWithoutTriggers();

const CHECK_IN_AT = Date.parse("2027-01-07T09:00Z");
const DEADLINE = CHECK_IN_AT + 12 * HOUR_MS;

const rep = buildProfile();
const customer = buildCustomer(rep);

beforeEach(() => server.insertRecord("customers", customer));

async function commitChange(change, now) {
  return (await sessionHandlers.commitChange(change, buildCallContext(server, rep, now))).record;
}

function startVisit(now) {
  const fields = { customer_id: customer.id, rep_id: rep.id, check_in_at: now };
  return commitChange(buildCreateChange("visits", fields, now), now);
}

async function getVisitStatus({ id }) {
  return (await server.getRecord("visits", id)).status;
}

describe("closeStaleVisits", () => {
  test("leaves a visit open until 12 hours have passed", async () => {
    const visit = await startVisit(CHECK_IN_AT);

    await closeStaleVisits(server, DEADLINE - 1);

    expect(await getVisitStatus(visit)).toBe("in_progress");
  });

  test.each([0, DAY_MS])(
    "run %d ms after the deadline, sets the checkout to the deadline",
    async (delayMs) => {
      const visit = await startVisit(CHECK_IN_AT);

      await closeStaleVisits(server, DEADLINE + delayMs);

      expect(await server.getRecord("visits", visit.id)).toEqual({
        ...visit,
        status: "completed",
        check_out_at: DEADLINE,
        auto_closed: true,
      });
    },
  );

  test("frees the rep for the next visit, which a repeated run leaves alone", async () => {
    await startVisit(CHECK_IN_AT);
    await closeStaleVisits(server, DEADLINE);

    const nextVisit = await startVisit(DEADLINE);
    await closeStaleVisits(server, DEADLINE);

    expect(await server.getRecord("visitLocks", rep.id)).toMatchObject({ visit_id: nextVisit.id });
  });

  describe("followed by a checkout that was made in time", () => {
    let visit, nextVisit;

    beforeEach(async () => {
      visit = await startVisit(CHECK_IN_AT);
      await closeStaleVisits(server, DEADLINE);
      nextVisit = await startVisit(DEADLINE);
      const fields = { check_out_at: CHECK_IN_AT + HOUR_MS, outcome: "follow_up" };
      await commitChange(buildUpdateChange("visits", visit, fields, fields.check_out_at), DEADLINE + HOUR_MS);
    });

    test("gives way to the checkout", async () => {
      expect(await server.getRecord("visits", visit.id)).toMatchObject({
        check_out_at: CHECK_IN_AT + HOUR_MS,
        auto_closed: false,
        outcome: "follow_up",
      });
    });

    test("leaves the lock with the next visit", async () => {
      expect(await server.getRecord("visitLocks", rep.id)).toMatchObject({ visit_id: nextVisit.id });
    });
  });

  test("closes more visits than one page holds", async () => {
    await server.insertRecords(
      "visits",
      range(120).map(() => buildOpenVisit(buildProfile(), customer, { check_in_at: CHECK_IN_AT })),
    );

    await closeStaleVisits(server, DEADLINE);

    expect(await server.listRecords("visits", ["auto_closed", "==", true])).toHaveLength(120);
  });
});

describe("markMissedVisits", () => {
  test.each([
    ["west of UTC", "America/Vancouver", "2025-01-07", "2025-01-08T08:00Z"],
    ["east of UTC", "Asia/Kathmandu", "2027-01-07", "2027-01-07T18:15Z"],
    ["on a 23-hour day", "Europe/Madrid", "2027-03-28", "2027-03-28T22:00Z"],
    ["on a 25-hour day", "Europe/Madrid", "2027-10-31", "2027-10-31T23:00Z"],
  ])("waits for the company's midnight %s", async (_, timeZone, day, midnight) => {
    await server.database.collection("settings").doc(COMPANY_ID).update({ time_zone: timeZone });
    const plan = await server.insertRecord("visits", buildVisit(rep, customer, { planned_for: day }));

    await markMissedVisits(server, Date.parse(midnight) - 1);
    expect(await getVisitStatus(plan)).toBe("planned");

    await markMissedVisits(server, Date.parse(midnight));
    expect(await server.getRecord("visits", plan.id)).toEqual({ ...plan, status: "missed" });
  });

  test("leaves started visits alone", async () => {
    const visits = [buildOpenVisit, buildCompletedVisit].map((build) =>
      build(rep, customer, { check_in_at: CHECK_IN_AT }),
    );
    await server.insertRecords("visits", visits);

    await markMissedVisits(server, CHECK_IN_AT + DAY_MS);

    expect(await Promise.all(visits.map(getVisitStatus))).toEqual(["in_progress", "completed"]);
  });

  test("gives way to a visit that was made in time and synced late", async () => {
    const plan = await server.insertRecord(
      "visits",
      buildVisit(rep, customer, { planned_for: "2027-01-07" }),
    );
    await markMissedVisits(server, CHECK_IN_AT + DAY_MS);
    const fields = { check_in_at: CHECK_IN_AT, check_out_at: CHECK_IN_AT + HOUR_MS, outcome: "closed" };

    await commitChange(buildUpdateChange("visits", plan, fields, fields.check_out_at), CHECK_IN_AT + DAY_MS);

    expect(await server.getRecord("visits", plan.id)).toMatchObject({
      status: "completed",
      day: "2027-01-07",
    });
  });

  test("marks 2,000 due visits, also when two runs overlap", async () => {
    await server.insertRecords(
      "visits",
      range(2_000).map(() => buildVisit(rep, customer, { planned_for: "2027-01-06" })),
    );

    await Promise.all([markMissedVisits(server, CHECK_IN_AT), markMissedVisits(server, CHECK_IN_AT)]);

    expect(await server.listRecords("visits", ["status", "==", "missed"])).toHaveLength(2_000);
  }, 180_000);
});
