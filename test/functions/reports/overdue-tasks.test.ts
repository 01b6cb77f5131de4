import { range } from "es-toolkit";
import { fetchOverdueTaskCounts } from "@/hooks/reports/fetch-report";
import { setUpServerWithoutTriggers } from "../../support/jest-server";
import { buildProfile, buildTask } from "../../support/records";
import { buildExportOptions } from "../../support/reports";

const NOW = Date.parse("2027-01-15T12:00:00Z");
const JANUARY = { from: "2027-01-01", to: "2027-01-31" };

const server = setUpServerWithoutTriggers();

async function countOverdueTasks(profiles, tasks) {
  await server.insertRecords("profiles", profiles);
  await server.insertRecords("tasks", tasks);
  const { reader, request } = await buildExportOptions(
    server,
    buildProfile({ role: "manager" }),
    JANUARY,
    NOW,
  );
  const spies = {
    countRecords: jest.spyOn(reader, "countRecords"),
    fetchRecords: jest.spyOn(reader, "fetchRecords"),
  };
  return { counts: await fetchOverdueTaskCounts(reader, request), ...spies };
}

test("counts the unfinished tasks that fell due in the range", async () => {
  const rep = buildProfile();
  const { counts } = await countOverdueTasks(
    [rep],
    [
      buildTask(rep, { due_at: NOW - 1 }),
      buildTask(rep, { due_at: NOW - 1, status: "in_progress" }),
      buildTask(rep, { due_at: NOW - 1, status: "cancelled" }),
      buildTask(rep, { due_at: NOW }),
      buildTask(rep, { due_at: Date.parse("2026-12-31T23:59:59Z") }),
    ],
  );

  expect(counts).toEqual({ [rep.id]: 2 });
});

test("a few overdue tasks among 200 reps take two requests", async () => {
  const reps = range(200).map(() => buildProfile());
  const { counts, countRecords, fetchRecords } = await countOverdueTasks(reps, [
    buildTask(reps[0], { due_at: NOW - 1 }),
  ]);

  expect(counts).toEqual({ [reps[0].id]: 1 });
  expect(countRecords).toHaveBeenCalledTimes(1);
  expect(fetchRecords).toHaveBeenCalledTimes(1);
});

test("an inactive rep's backlog is counted without being fetched", async () => {
  const rep = buildProfile({ active: false });
  const { counts, fetchRecords } = await countOverdueTasks(
    [rep],
    range(50).map(() => buildTask(rep, { due_at: NOW - 1 })),
  );

  expect(counts).toEqual({ [rep.id]: 50 });
  expect(fetchRecords).not.toHaveBeenCalled();
});
