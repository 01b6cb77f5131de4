import { differenceBy, sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { addDays, type DayKey } from "../calendar";
import { getOwnership } from "../collections";
import { dayKeySchema, idSchema } from "../fields";
import { canAccess, type Actor } from "../permissions";
import type { Customer } from "../records/customer";
import type { Visit } from "../records/visit";

export const DAYS_PER_WEEK = 7;

interface PlanRequest {
  customer_id: string;
  rep_id: string;
  day: DayKey;
}

interface PlanSlot {
  planned_for: DayKey;
  plan_index: number;
}

export interface ScheduledPlan<Request extends PlanRequest = PlanRequest> {
  request: Request;
  slot: PlanSlot;
}

function getRoundKey({ rep_id, day }: PlanRequest): string {
  return `${rep_id}/${day}`;
}

function getPlanKey(request: PlanRequest): string {
  return `${getRoundKey(request)}/${request.customer_id}`;
}

/** A visit can be moved or removed until it is started. */
export function isPlanEditable({ check_in_at }: Visit): boolean {
  return check_in_at === null;
}

export function canVisitCustomer(rep: Actor, customer: Customer): boolean {
  return customer.deleted_at === null && canAccess(rep, getOwnership("customers", customer));
}

/**
 * Appends `requests`, in order, to the rounds that `existingVisits` form. A request is dropped when its
 * customer is already due on that round. A completed visit does not prevent a second one.
 */
export function schedulePlans<Request extends PlanRequest>(
  requests: readonly Request[],
  existingVisits: readonly Visit[],
): ScheduledPlan<Request>[] {
  const lastIndexes = new Map(
    sortBy(existingVisits, ["plan_index"]).map((visit) => [getRoundKey(visit), visit.plan_index]),
  );
  const dueVisits = existingVisits.filter(({ status }) => status !== "completed");

  return differenceBy(uniqBy(requests, getPlanKey), dueVisits, getPlanKey).map((request) => {
    const planIndex = (lastIndexes.get(getRoundKey(request)) ?? -1) + 1;
    lastIndexes.set(getRoundKey(request), planIndex);
    return { request, slot: { planned_for: request.day, plan_index: planIndex } };
  });
}

interface WeekCopyInput {
  lastWeekVisits: readonly Visit[];
  targetWeekVisits: readonly Visit[];
  /** The people and customers that may be planned for. */
  reps: readonly Actor[];
  customers: readonly Customer[];
  today: DayKey;
}

/** Repeats last week's plans on the same weekdays, from `today` on. Copying twice adds nothing. */
export function scheduleWeekCopy({
  lastWeekVisits,
  targetWeekVisits,
  reps,
  customers,
  today,
}: WeekCopyInput): ScheduledPlan[] {
  const repsById = new Map(reps.map((rep) => [rep.id, rep]));
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));

  function isPossible({ customer_id, rep_id, day }: PlanRequest): boolean {
    const [rep, customer] = [repsById.get(rep_id), customersById.get(customer_id)];
    return day >= today && rep !== undefined && customer !== undefined && canVisitCustomer(rep, customer);
  }

  const requests = sortBy(lastWeekVisits, ["day", "plan_index", "created_at"])
    .filter(({ planned_for }) => planned_for !== null)
    .map(({ customer_id, rep_id, day }) => ({ customer_id, rep_id, day: addDays(day, DAYS_PER_WEEK) }))
    .filter(isPossible);
  return schedulePlans(differenceBy(requests, targetWeekVisits, getPlanKey), targetWeekVisits);
}

export interface PlanFormValues {
  rep_id: string;
  day: DayKey;
  /** In calling order. */
  customers: Customer[];
}

export function createPlanDaySchema(today: DayKey): z.ZodType<DayKey, DayKey> {
  return dayKeySchema.refine((day) => day >= today, "plans.dayPassed");
}

export function createPlanFormSchema(
  today: DayKey,
  reps: readonly Actor[],
): z.ZodType<PlanFormValues, PlanFormValues> {
  function canVisitAll({ rep_id, customers }: PlanFormValues): boolean {
    const rep = reps.find(({ id }) => id === rep_id);
    return !rep || customers.every((customer) => canVisitCustomer(rep, customer));
  }
  return z
    .object({
      rep_id: idSchema,
      day: createPlanDaySchema(today),
      customers: z.array(z.custom<Customer>()).min(1, "plans.customersRequired"),
    })
    .refine(canVisitAll, { path: ["customers"], message: "plans.customersUnavailable" });
}
