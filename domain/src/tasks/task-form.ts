import { isEqual, pick } from "es-toolkit";
import { z } from "zod";
import { MINUTE_MS, type Instant } from "../calendar";
import { dayKeySchema } from "../fields";
import { taskFieldsSchema, type TaskFields } from "../records/task";
import { getWallTime, resolveWallTime } from "../wall-time";

const MAX_DEFAULT_LEAD_TIME_MS = 90 * MINUTE_MS;

export const taskFormSchema = taskFieldsSchema.omit({ due_at: true, status: true }).extend({
  due_day: dayKeySchema.regex(/^2\d{3}-/, "date_invalid"),
  due_time: z.iso.time({ precision: -1, error: "invalid" }),
});
export type TaskFormValues = z.infer<typeof taskFormSchema>;
export type TaskDetails = Omit<TaskFields, "status">;

/** The first full hour that is more than 30 minutes after `now`. */
export function getDefaultDueTime(now: Instant, timeZone: string): Instant {
  const latestMinute = Math.floor((now + MAX_DEFAULT_LEAD_TIME_MS) / MINUTE_MS) * MINUTE_MS;
  const minutesPastHour = Number(getWallTime(latestMinute, timeZone).time.slice(-2));
  return latestMinute - minutesPastHour * MINUTE_MS;
}

export function buildTaskFormValues(details: TaskDetails, timeZone: string): TaskFormValues {
  const { day, time } = getWallTime(details.due_at, timeZone);
  return { ...pick(details, ["title", "notes", "assignee_id", "customer_id"]), due_day: day, due_time: time };
}

/** An unedited date and time keep `initialDueAt`, since the form cannot express seconds or a repeated hour. */
export function readTaskForm(
  { due_day, due_time, ...fields }: TaskFormValues,
  initialDueAt: Instant,
  timeZone: string,
): TaskDetails {
  const wallTime = { day: due_day, time: due_time };
  const isUnedited = isEqual(wallTime, getWallTime(initialDueAt, timeZone));
  return { ...fields, due_at: isUnedited ? initialDueAt : resolveWallTime(wallTime, timeZone) };
}
