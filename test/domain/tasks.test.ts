import {
  buildTaskFormValues,
  buildTaskListQuery,
  getDefaultDueTime,
  getRangeInterval,
  getTimeOfDay,
  groupDueTasks,
  matchesQuery,
  readTaskForm,
  resolveWallTime,
  TASK_COMPLETION_MOVES,
  TASK_LISTS,
  TASK_MOVES,
  taskFormSchema,
  UNFINISHED_TASK_STATUSES,
} from "@domain";
import { buildProfile, buildTask } from "../support/records";

const MADRID = "Europe/Madrid";
const rep = buildProfile();

describe("getTimeOfDay on an iPhone with a 12-hour clock", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["12:05 am", "00:05"],
    ["9:30 am", "09:30"],
    ["12:00 pm", "12:00"],
    ["02:30\u202fPM", "14:30"],
  ])("converts %s to %s", (formattedTime, expected) => {
    jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => formattedTime);
    expect(getTimeOfDay(0, "UTC")).toBe(expected);
  });
});

describe("resolveWallTime", () => {
  test.each([
    ["winter time", MADRID, "2027-03-27", "09:00", "2027-03-27T08:00Z"],
    ["the morning after clocks go forward", MADRID, "2027-03-28", "09:00", "2027-03-28T07:00Z"],
    ["the last minute before the gap", MADRID, "2027-03-28", "01:59", "2027-03-28T00:59Z"],
    ["a skipped time", MADRID, "2027-03-28", "02:30", "2027-03-28T01:30Z"],
    ["a repeated time", MADRID, "2027-10-31", "02:30", "2027-10-31T00:30Z"],
    ["the morning after clocks go back", "America/New_York", "2027-11-07", "09:00", "2027-11-07T14:00Z"],
    ["a skipped midnight", "America/Santiago", "2024-09-08", "00:00", "2024-09-08T04:00Z"],
    ["a half-hour change", "Australia/Lord_Howe", "2027-10-03", "09:00", "2027-10-02T22:00Z"],
    ["a 45-minute offset", "Asia/Kathmandu", "2027-01-07", "00:00", "2027-01-06T18:15Z"],
  ])("resolves %s", (_, timeZone, day, time, expected) => {
    expect(resolveWallTime({ day, time }, timeZone)).toBe(Date.parse(expected));
  });
});

describe("task form", () => {
  const task = buildTask(rep, { due_at: Date.parse("2027-10-31T01:30:20Z") });
  const values = buildTaskFormValues(task, MADRID);

  test.each([
    ["2027-01-07T09:10:30Z", MADRID, "2027-01-07T10:00Z"],
    ["2027-01-07T09:58Z", MADRID, "2027-01-07T11:00Z"],
    ["2027-01-07T09:10Z", "Asia/Kolkata", "2027-01-07T10:30Z"],
    ["2027-10-31T00:10Z", MADRID, "2027-10-31T01:00Z"],
  ])("at %s in %s the default due time is %s", (now, timeZone, expected) => {
    expect(getDefaultDueTime(Date.parse(now), timeZone)).toBe(Date.parse(expected));
  });

  test("shows the due time in the company's time zone", () => {
    expect(values).toMatchObject({ due_day: "2027-10-31", due_time: "02:30" });
  });

  test("keeps an unedited due time in the second occurrence of a repeated hour", () => {
    expect(readTaskForm(values, task.due_at, MADRID).due_at).toBe(task.due_at);
  });

  test("keeps the time of day when the date moves across a daylight-saving change", () => {
    const { due_at } = readTaskForm({ ...values, due_day: "2027-10-30" }, task.due_at, MADRID);
    expect(due_at).toBe(Date.parse("2027-10-30T00:30Z"));
  });

  test.each([
    [{ title: "  " }, "required"],
    [{ due_day: "1927-01-07" }, "date_invalid"],
    [{ due_time: "24:00" }, "invalid"],
  ])("rejects %j", (fields, expectedMessage) => {
    expect(taskFormSchema.safeParse({ ...values, ...fields }).error?.issues[0]?.message).toBe(
      expectedMessage,
    );
  });
});

describe("task lists on a 23-hour day", () => {
  const today = getRangeInterval({ from: "2027-03-28", to: "2027-03-28" }, MADRID);

  test.each([
    ["open", "2027-03-27T22:59Z", ["overdue"]],
    ["open", "2027-03-27T23:00Z", ["today", "overdue"]],
    ["in_progress", "2027-03-28T21:59Z", ["today", "overdue"]],
    ["open", "2027-03-28T22:00Z", ["upcoming"]],
    ["done", "2027-03-28T10:00Z", ["done"]],
    ["cancelled", "2027-03-20T10:00Z", ["done"]],
  ] as const)("a task that is %s and due at %s matches the queries %j", (status, dueAt, expectedLists) => {
    const task = buildTask(rep, { status, due_at: Date.parse(dueAt) });
    const lists = TASK_LISTS.filter((listName) =>
      matchesQuery(task, buildTaskListQuery(listName, [], today)),
    );
    expect(lists).toEqual(expectedLists);
  });

  test("groups due tasks at the day's boundaries", () => {
    const tasks = [today.start - 1, today.start, today.end].map((due_at) => buildTask(rep, { due_at }));
    expect(groupDueTasks(tasks, today)).toEqual({ dueEarlier: [tasks[0]], dueToday: [tasks[1]] });
  });
});

test.each(UNFINISHED_TASK_STATUSES)("a task that is %s reaches done by permitted moves", (initialStatus) => {
  let status = initialStatus;
  for (const nextStatus of TASK_COMPLETION_MOVES[initialStatus]) {
    expect(TASK_MOVES[status]).toContain(nextStatus);
    status = nextStatus;
  }
  expect(status).toBe("done");
});
