import { range } from "es-toolkit";
import {
  EXPORT_KINDS,
  ExportAbortedError,
  exportCsv,
  ExportTooLargeError,
  MAX_EXPORT_ROW_COUNT,
} from "@/hooks/reports/export-csv";
import { EXPORT_PAGE_SIZE } from "@/hooks/reports/fetch-pages";
import { buildFlaggedVisitsQuery } from "@/hooks/reports/queries";
import { ConnectionError } from "@/lib/errors";
import { REPORT_FLAGS, type ActivityEvent } from "@domain";
import { buildSignInEvent } from "../../functions/src/activity/events";
import { setUpPhones } from "../support/jest-phones";
import { setUpTestServer } from "../support/jest-server";
import { buildCompletedVisit, buildCustomer, buildSubmittedOrder, buildVisit } from "../support/records";
import { buildExportOptions, parseCsv } from "../support/reports";

const NOON = Date.parse("2026-01-15T12:00:00Z");
const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

const server = setUpTestServer();
const openPhone = setUpPhones(server);

async function signInForExport(role) {
  const user = await server.createUser({ role });
  const phone = await openPhone(user);
  return { ...(await buildExportOptions(server, user, JANUARY)), reader: { ...phone.backend } };
}

describe("an export longer than one page", () => {
  // Equal times put the page boundary between records that only their ids can order.
  const events = range(EXPORT_PAGE_SIZE + 3).map((index): ActivityEvent => ({
    id: `task_done_${index}`,
    user_id: "rep",
    team_id: "north",
    kind: "task_done",
    entity_id: String(index),
    entity_label: `Task ${index}`,
    decision: null,
    at: NOON,
    lat: null,
    lng: null,
  }));
  let options;

  beforeEach(async () => {
    await server.insertRecords("activityEvents", events);
    options = await signInForExport("manager");
  });

  test("holds every record once, and reports its progress", async () => {
    const onProgress = jest.fn();

    const rows = parseCsv(await exportCsv("activity", { ...options, onProgress }));

    expect(rows.map((row) => row.subject).sort()).toEqual(events.map((event) => event.entity_label).sort());
    expect(onProgress.mock.calls.flat()).toEqual([
      { loadedCount: EXPORT_PAGE_SIZE, totalCount: events.length },
      { loadedCount: events.length, totalCount: events.length },
    ]);
  });

  test("rejects when a later page fails", async () => {
    const onProgress = () =>
      jest.spyOn(options.reader, "fetchRecords").mockRejectedValue(new ConnectionError());

    await expect(exportCsv("activity", { ...options, onProgress })).rejects.toThrow(ConnectionError);
  });

  test("rejects when it is cancelled", async () => {
    const controller = new AbortController();

    const result = exportCsv("activity", {
      ...options,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(ExportAbortedError);
  });
});

test("an export over the row limit is refused before any page is fetched", async () => {
  const options = await buildExportOptions(server, await server.createUser({ role: "admin" }), JANUARY);
  const reader = {
    countRecords: jest.fn().mockResolvedValue(MAX_EXPORT_ROW_COUNT + 1),
    fetchRecords: jest.fn(),
  };

  await expect(exportCsv("visits", { ...options, reader })).rejects.toThrow(ExportTooLargeError);
  expect(reader.fetchRecords).not.toHaveBeenCalled();
});

describe.each([
  { role: "manager", scopes: [{}, { ownerId: "nora" }] },
  { role: "admin", scopes: [{}, { ownerId: "nora" }, { teamId: "north", ownerId: "nora" }] },
])("in every scope of the role $role", ({ role, scopes }) => {
  let scopedOptions;

  beforeEach(async () => {
    const rep = await server.createUser({ id: "nora", full_name: "Nora" });
    const customer = buildCustomer(rep);
    const visitFields = { check_in_at: NOON };
    await server.insertRecord("orders", buildSubmittedOrder(rep, customer, { submitted_at: NOON }));
    await server.insertRecord("activityEvents", buildSignInEvent(rep, "first", NOON));
    await server.insertRecords("visits", [
      buildCompletedVisit(rep, customer, { ...visitFields, id: "no_location", location_missing: true }),
      buildCompletedVisit(rep, customer, { ...visitFields, id: "distant", check_in_distance: 301 }),
      buildCompletedVisit(rep, customer, { ...visitFields, id: "auto_closed", auto_closed: true }),
      buildVisit(rep, customer, { id: "missed", status: "missed", planned_for: JANUARY.to }),
    ]);
    const options = await signInForExport(role);
    scopedOptions = scopes.map((scope) => ({
      ...options,
      request: { ...options.request, filter: { ...JANUARY, ...scope } },
    }));
  });

  test("each file holds the rep's records", async () => {
    for (const options of scopedOptions) {
      for (const kind of EXPORT_KINDS) expect(await exportCsv(kind, options)).toContain("Nora");
    }
  });

  test("each flag selects its own visits", async () => {
    for (const { reader, request } of scopedOptions) {
      for (const flag of REPORT_FLAGS) {
        const { records } = await reader.fetchRecords(buildFlaggedVisitsQuery(request, flag));
        expect(records).toMatchObject([{ id: flag }]);
      }
    }
  });
});
