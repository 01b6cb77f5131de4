import {
  DAY_MS,
  HOUR_MS,
  type Customer,
  type DayKey,
  type Profile,
  type Task,
  type TaskStatus,
} from "@domain";
import { buildTask } from "../../test/support/records";
import { generateMetadata, getInstant, type GeneratorContext } from "./context";
import { getCyclicItem } from "./random";

const TASK_TEXTS: [title: string, notes: string][] = [
  ["Collect signed price list", "Both pages need a signature."],
  ["Drop off samples", "Cold brew and the new granola."],
  ["Check the shelf display", "Count the facings and replace damaged price tags."],
  ["Chase the overdue invoice", "Accounts sent a reminder last week."],
  ["Confirm the delivery window", ""],
  ["Quote for a standing order", "Weekly, coffee and oat drink."],
  ["Pick up returned crates", ""],
  ["Book a tasting", "Saturday mornings are busiest."],
  ["Update the contact details", ""],
];

/** `index` is the task's position in its day. The previous workday's first task is overdue. */
function chooseStatus({ random, today, workdays }: GeneratorContext, day: DayKey, index: number): TaskStatus {
  const age = workdays.indexOf(today) - workdays.indexOf(day);
  if (age === 0 && index === 0) return "in_progress";
  if (age <= 0 || (age === 1 && index === 0)) return "open";
  return random.nextBoolean(0.08) ? "cancelled" : "done";
}

export function generateTasks(
  context: GeneratorContext,
  rep: Profile,
  manager: Profile,
  customers: Customer[],
): Task[] {
  const { random, now, tasksPerDay, workdays } = context;
  let textIndex = random.nextInteger(0, TASK_TEXTS.length);

  function generateTask(day: DayKey, customer: Customer, index: number): Task {
    const [title, notes] = getCyclicItem(TASK_TEXTS, textIndex++);
    const dueAt = getInstant(context, day, random.nextInteger(9, 18));
    const task = buildTask(rep, {
      ...generateMetadata(context, Math.min(dueAt, now) - 2 * DAY_MS),
      created_by: random.pickItem([rep, manager]).id,
      title,
      notes,
      due_at: dueAt,
      customer_id: customer.id,
      customer_name: customer.name,
      status: chooseStatus(context, day, index),
    });
    if (task.status !== "done") return task;

    const completedAt = dueAt - random.nextInteger(0, HOUR_MS);
    return { ...task, completed_at: completedAt, updated_at: completedAt, day };
  }

  return workdays.flatMap((day) =>
    random.pickItems(customers, tasksPerDay).map((customer, index) => generateTask(day, customer, index)),
  );
}
